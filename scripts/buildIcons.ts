// Draws the app's icons, a shaddah inside an eight-pointed star, and writes them to src/assets.
import sharp from 'sharp';
import { SHADDAH_PATH } from '../src/assets/shaddahPath';
import { createStarPath } from '../src/assets/starPath';
import { runScript } from './support/lifecycle';
import { resolveFromRoot } from './support/paths';

interface Icon {
  fileName: string;
  sizePx: number;
  /** SVG elements in a 1024-unit square whose origin is its centre. */
  elements: string;
  isOpaque?: boolean;
}

const GOLD = '#D4A64A';
const WHITE = '#FFFFFF';
const STAR_PATH = createStarPath({ x: 0, y: 0 }, 400);

function drawLogo(color: string, scale: number, strokeWidth: number = 26): string {
  return `<g transform="scale(${scale})">
    <path d="${STAR_PATH}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
      stroke-linejoin="round"/>
    <path d="${SHADDAH_PATH}" fill="${color}" transform="scale(1.08)"/>
  </g>`;
}

function drawBackground(cornerRadius: number = 0): string {
  return `<radialGradient id="hero" cx="0.85" cy="0.05" r="1.25">
      <stop offset="0" stop-color="#17603F"/>
      <stop offset="0.38" stop-color="#123F2E"/>
      <stop offset="1" stop-color="#04140D"/>
    </radialGradient>
    <rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#hero)"/>`;
}

// Android launchers show only the central 66/108 of an adaptive icon for certain.
const ADAPTIVE_SCALE = 0.66;
// The safe zone of a maskable web icon is a circle of 80% of its width.
const MASKABLE_SCALE = 0.84;

const ICONS: Icon[] = [
  // The App Store rejects an icon with an alpha channel.
  {
    fileName: 'icon.png',
    sizePx: 1024,
    elements: drawBackground() + drawLogo(GOLD, 1),
    isOpaque: true,
  },
  { fileName: 'adaptiveIcon.png', sizePx: 1024, elements: drawLogo(GOLD, ADAPTIVE_SCALE) },
  { fileName: 'splash.png', sizePx: 1024, elements: drawLogo(GOLD, 1.2, 20) },
  // Android keeps only a notification icon's alpha channel.
  { fileName: 'notificationIcon.png', sizePx: 96, elements: drawLogo(WHITE, 1.14, 56) },
  { fileName: 'favicon.png', sizePx: 96, elements: drawBackground(224) + drawLogo(GOLD, 1.08, 48) },
  { fileName: 'web/icon192.png', sizePx: 192, elements: drawBackground(224) + drawLogo(GOLD, 1) },
  { fileName: 'web/icon512.png', sizePx: 512, elements: drawBackground(224) + drawLogo(GOLD, 1) },
  {
    fileName: 'web/maskableIcon512.png',
    sizePx: 512,
    elements: drawBackground() + drawLogo(GOLD, MASKABLE_SCALE),
  },
  {
    fileName: 'web/appleTouchIcon.png',
    sizePx: 180,
    elements: drawBackground() + drawLogo(GOLD, 1),
    isOpaque: true,
  },
];

async function writeIcon({ fileName, sizePx, elements, isOpaque }: Icon): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="-512 -512 1024 1024">${elements}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(resolveFromRoot('src/assets', fileName));
}

runScript(async () => {
  await Promise.all(ICONS.map(writeIcon));
  return 0;
});
