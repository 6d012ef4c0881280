import { cpSync } from 'node:fs';
import path from 'node:path';
import { FONT_FAMILIES, UNICODE_RANGES } from '../../src/theme/typography';

/** Each is about a seventh of the gzipped size of the whole font. */
const SUBSET_MODULES_BY_FAMILY = {
  [FONT_FAMILIES.latin.regular]: '@fontsource/inter/files/inter-latin-400-normal.woff2',
  [FONT_FAMILIES.latin.semibold]: '@fontsource/inter/files/inter-latin-600-normal.woff2',
  [FONT_FAMILIES.latin.bold]: '@fontsource/inter/files/inter-latin-700-normal.woff2',
  [FONT_FAMILIES.italic]:
    '@fontsource/playfair-display/files/playfair-display-latin-600-italic.woff2',
};

function getUrlPath(family: string): string {
  return `/fonts/${family}.woff2`;
}

function renderFontTags(family: string): string {
  const url = getUrlPath(family);
  return `<link rel="preload" href="${url}" as="font" type="font/woff2" crossorigin />
    <style>@font-face { font-family: ${family}; src: url(${url}); unicode-range: ${UNICODE_RANGES.latin}; }</style>`;
}

/** Downloads the subsets alongside the JavaScript, so that the first screen has its text. */
export const LATIN_FONT_TAGS = Object.keys(SUBSET_MODULES_BY_FAMILY)
  .map(renderFontTags)
  .join('\n    ');

export function copyLatinFonts(outputDirectory: string): void {
  for (const [family, moduleName] of Object.entries(SUBSET_MODULES_BY_FAMILY)) {
    cpSync(require.resolve(moduleName), path.join(outputDirectory, getUrlPath(family)));
  }
}
