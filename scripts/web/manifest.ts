import { expo } from '../../app.json';

export const MANIFEST_FILE_NAME = 'manifest.webmanifest';
export const ICON_DIRECTORY_NAME = 'icons';

function describeIcon(fileName: string, sizePx: number, purpose: 'any' | 'maskable'): object {
  return {
    src: `/${ICON_DIRECTORY_NAME}/${fileName}`,
    sizes: `${sizePx}x${sizePx}`,
    type: 'image/png',
    purpose,
  };
}

export const WEB_MANIFEST = {
  id: '/',
  name: expo.name,
  short_name: expo.name,
  description: expo.description,
  start_url: '/',
  scope: '/',
  display: 'standalone',
  theme_color: expo.web.themeColor,
  background_color: expo.web.themeColor,
  categories: ['education'],
  icons: [
    describeIcon('icon192.png', 192, 'any'),
    describeIcon('icon512.png', 512, 'any'),
    describeIcon('maskableIcon512.png', 512, 'maskable'),
  ],
};
