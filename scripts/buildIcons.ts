// Draws the app's icons, a shaddah inside an eight-pointed star, and writes them to src/assets.
import sharp from 'sharp';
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
const STAR_POINT_COUNT = 8;
const STAR_RADIUS = 400;
// The inner radius at which the outline is that of two overlapping squares.
const STAR_INNER_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

const SHADDAH_PATH = `
  M -150 -52 C -186 10 -190 128 -98 128 C -50 128 -18 100 0 56 C 16 78 42 88 72 88
  C 170 88 190 -20 160 -122 Q 156 -132 146 -126 L 122 -110 Q 114 -104 117 -94
  C 136 -26 128 26 78 26 C 38 26 26 -14 20 -76 Q 18 -88 8 -84 L -18 -72 Q -26 -68 -26 -58
  C -24 14 -42 66 -90 66 C -134 66 -134 14 -116 -46 Q -114 -60 -126 -60 Q -144 -62 -150 -52 Z`;

function drawStar(radius: number, color: string, strokeWidth: number): string {
  const points = Array.from({ length: STAR_POINT_COUNT * 2 }, (_, index) => {
    const angle = (index * Math.PI) / STAR_POINT_COUNT;
    const distance = index % 2 === 0 ? radius : radius * STAR_INNER_RATIO;
    return `${distance * Math.cos(angle)},${distance * Math.sin(angle)}`;
  });
  return `<polygon points="${points.join(' ')}" fill="none" stroke="${color}"
    stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;
}

function drawLogo(color: string, scale: number, strokeWidth: number = 26): string {
  return `<g transform="scale(${scale})">
    ${drawStar(STAR_RADIUS, color, strokeWidth)}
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
