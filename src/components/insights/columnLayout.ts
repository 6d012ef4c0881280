export interface ColumnLayoutInput {
  headings: readonly string[];
  /** The width of the whole grid, including the name column. */
  gridWidth: number;
  minColumnWidth: number;
  fontScale: number;
}

export interface ColumnLayout {
  columnsPerPage: number;
  columnWidth: number;
}

/** Holds the two paging buttons. */
const MIN_NAME_WIDTH = 88;
const PREFERRED_NAME_WIDTH = 130;
const MAX_COLUMN_WIDTH = 96;
/** Approximate character widths in the `micro` text variant. */
const CHARACTER_WIDTHS = { narrow: 3.8, regular: 7, wide: 10 };
const NARROW_CHARACTERS = "fijlrtI'.,اأإل";
const WIDE_CHARACTERS = 'mwMWسشصض';
const HEADING_MARGIN = 2;

/** A single word may overhang its column. Wrapped lines would then touch the next heading. */
export function getHeadingMargin(heading: string): number {
  return /\s/.test(heading) ? HEADING_MARGIN : -HEADING_MARGIN;
}

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return CHARACTER_WIDTHS.narrow;
  return WIDE_CHARACTERS.includes(character) ? CHARACTER_WIDTHS.wide : CHARACTER_WIDTHS.regular;
}

function estimateWordWidth(word: string): number {
  return [...word].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function estimateMinWidth(heading: string, fontScale: number): number {
  // The overhang does not grow with the text, so enlarged headings cannot count on it.
  const margin = fontScale > 1 ? HEADING_MARGIN : getHeadingMargin(heading);
  return Math.max(...heading.split(/\s/).map(estimateWordWidth)) + 2 * margin;
}

/** Fits as many equal columns as possible without breaking a word of a heading. */
export function calculateColumnLayout({
  headings,
  gridWidth,
  minColumnWidth,
  fontScale,
}: ColumnLayoutInput): ColumnLayout {
  const minWidth = Math.max(
    minColumnWidth,
    ...headings.map((heading) => estimateMinWidth(heading, fontScale)),
  );
  const maxWidth = MAX_COLUMN_WIDTH * fontScale;
  const requiredWidth = Math.min(minWidth * fontScale, maxWidth);
  const fittingCount = Math.floor(
    (gridWidth - MIN_NAME_WIDTH * Math.max(fontScale, 1)) / requiredWidth,
  );
  const columnsPerPage = Math.max(1, Math.min(fittingCount, headings.length));
  const preferredWidth = Math.min(
    (gridWidth - PREFERRED_NAME_WIDTH * fontScale) / columnsPerPage,
    maxWidth,
  );
  const columnWidth = Math.min(Math.max(requiredWidth, preferredWidth), gridWidth - MIN_NAME_WIDTH);
  return { columnsPerPage, columnWidth };
}
