import { scaleImage, toGrayImage, toSharp, type GrayImage } from './grayImage';

const MAX_PAPER_INK = 30;
const CELL_SIZE = 40;
/** In cells. */
const WINDOW_SIZE = 3;
/** Small print covers about a third of the paper around it. */
const MAX_TEXT_COVERAGE = 0.55;

/** Erases, in place, the areas with too little clean paper to be text, such as a carpet or a cloth. */
export async function eraseTexture(ink: GrayImage): Promise<void> {
  if (Math.min(ink.width, ink.height) < WINDOW_SIZE * CELL_SIZE) return;
  const inkMask = await toGrayImage(toSharp(ink).threshold(MAX_PAPER_INK));
  const coverage = await toGrayImage(
    toSharp(await scaleImage(inkMask, 1 / CELL_SIZE)).median(WINDOW_SIZE),
  );
  const [cellWidth, cellHeight] = [ink.width / coverage.width, ink.height / coverage.height];
  coverage.pixels.forEach((cellCoverage, index) => {
    if (cellCoverage <= 255 * MAX_TEXT_COVERAGE) return;
    const [column, row] = [index % coverage.width, Math.floor(index / coverage.width)];
    // The adjacent cells are included, because those on the paper's edge are only partly textured.
    const left = Math.max(0, (column - 1) * cellWidth);
    const right = Math.min(ink.width, (column + 2) * cellWidth);
    for (let y = Math.max(0, Math.floor((row - 1) * cellHeight)); y < (row + 2) * cellHeight; y++) {
      ink.pixels.fill(0, y * ink.width + left, y * ink.width + right);
    }
  });
}
