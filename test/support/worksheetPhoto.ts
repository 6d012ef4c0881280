import { createRequire } from 'node:module';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

export interface WorksheetPhotoOptions {
  /** Leading spaces indent a line, and an empty line separates questions. */
  lines?: readonly string[];
  /** Lines for a second column. */
  secondColumn?: readonly string[];
  isRightToLeft?: boolean;
  /** Clockwise, in degrees. */
  rotation?: number;
}

/** A title, a name line, and four questions with no key. */
const WORKSHEET_LINES = [
  'Week 6 homework',
  '',
  'Name: ______________',
  '',
  '1. Which letter turns a noon sakinah into a meem?',
  '    a) Ta',
  '    b) Ba',
  '    c) Kaf',
  '',
  '2. How many counts is a natural madd?',
  '    a) Two        b) Four        c) Six',
  '',
  '3. Qalqalah has five letters.      True / False',
  '',
  '4. Name the rule that hides the noon.',
];

/** What a scan of `WORKSHEET_LINES` yields. */
export const WORKSHEET_QUESTIONS = [
  {
    type: 'mcq',
    prompt: 'Which letter turns a noon sakinah into a meem?',
    options: ['Ta', 'Ba', 'Kaf'],
  },
  { type: 'mcq', prompt: 'How many counts is a natural madd?', options: ['Two', 'Four', 'Six'] },
  { type: 'truefalse', prompt: 'Qalqalah has five letters.', options: [] },
  { type: 'short', prompt: 'Name the rule that hides the noon.', options: [] },
];

const PAGE = { width: 1300, height: 1800, margin: 100, lineHeight: 50, spaceWidth: 14 };

// Resolved from the working directory, because Playwright and Vitest use different module systems.
const { resolve } = createRequire(path.resolve('package.json'));
const LATIN_FONT = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const ARABIC_FONT = resolve(
  '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
);

const SHADOW = Buffer.from(
  `<svg width="${PAGE.width}" height="${PAGE.height}">
    <linearGradient id="shadow" x2="1" y2="0.5">
      <stop offset="0.3" stop-opacity="0"/><stop offset="0.5" stop-opacity="0.4"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`,
);

async function drawColumn(lines: readonly string[], start: number, isRightToLeft: boolean) {
  const overlays: OverlayOptions[] = [];
  let top = PAGE.margin;
  for (const line of lines) {
    const text = line.trim().replace(/&/g, '&amp;').replace(/</g, '&lt;');
    top += text ? PAGE.lineHeight : PAGE.lineHeight / 2;
    if (!text) continue;
    const font = /[ء-ي]/.test(text)
      ? { font: 'IBM Plex Sans Arabic 30', fontfile: ARABIC_FONT }
      : { font: 'Inter 27', fontfile: LATIN_FONT };
    const { data, info } = await sharp({ text: { text, rgba: true, ...font } })
      .png()
      .toBuffer({ resolveWithObject: true });
    const indent = start + line.search(/\S/) * PAGE.spaceWidth;
    overlays.push({
      input: data,
      top,
      left: isRightToLeft ? PAGE.width - indent - info.width : indent,
    });
  }
  return overlays;
}

/** A JPEG of a printed worksheet that lies askew on a desk, partly in shadow. */
export async function createWorksheetPhoto({
  lines = WORKSHEET_LINES,
  secondColumn = [],
  isRightToLeft = false,
  rotation = 3,
}: WorksheetPhotoOptions = {}): Promise<Buffer> {
  const { width, height, margin } = PAGE;
  const page = await sharp({ create: { width, height, channels: 3, background: '#f0ede4' } })
    .composite([
      ...(await drawColumn(lines, margin, isRightToLeft)),
      ...(await drawColumn(secondColumn, (width + margin) / 2, isRightToLeft)),
      { input: SHADOW },
    ])
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp(page)
    .rotate(rotation, { background: '#6b4a2b' })
    .blur(0.7)
    .jpeg({ quality: 80 })
    .toBuffer();
}
