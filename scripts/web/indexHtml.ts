import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { ScriptError } from '../support/lifecycle';
import { LATIN_FONT_TAGS } from './latinFonts';
import { ICON_DIRECTORY_NAME, MANIFEST_FILE_NAME } from './manifest';
import { SERVICE_WORKER_FILE_NAME } from './serviceWorker';

/** `load` can fire before the first screen has its fonts, which precaching would compete with. */
const REGISTRATION_DELAY_MS = 3000;

const VIEWPORT_TAG_PATTERN = /<meta name="viewport"[^>]*>/;

const HEAD_TAGS = `<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/${MANIFEST_FILE_NAME}" />
    <link rel="apple-touch-icon" href="/${ICON_DIRECTORY_NAME}/appleTouchIcon.png" />
    ${LATIN_FONT_TAGS}
    <style>
      html { background-color: ${LIGHT_COLORS.background}; overscroll-behavior-y: none; }
      @media (prefers-color-scheme: dark) { html { background-color: ${DARK_COLORS.background}; } }
    </style>
    <script>
      addEventListener('load', () => setTimeout(() => {
        navigator.serviceWorker?.register('/${SERVICE_WORKER_FILE_NAME}').catch((error) => {
          console.warn('Service worker registration failed', error);
        });
      }, ${REGISTRATION_DELAY_MS}));
    </script>`;

/** Replaces the viewport tag of Expo's page with the tags that make it installable. */
export function addInstallationTags(html: string): string {
  if (!VIEWPORT_TAG_PATTERN.test(html)) {
    throw new ScriptError('The exported index.html has no viewport meta tag to replace.');
  }
  return html.replace(VIEWPORT_TAG_PATTERN, HEAD_TAGS);
}
