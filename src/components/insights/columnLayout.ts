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
/** The mean advance of a character in the `micro` text variant. */
const CHARACTER_WIDTH = 6.3;
/** How far a heading may extend past each side of its column. */
export const HEADING_OVERHANG = 2;

/** Fits as many equal columns as possible without breaking a word of a heading. */
export function calculateColumnLayout({
  headings,
  gridWidth,
  minColumnWidth,
  fontScale,
}: ColumnLayoutInput): ColumnLayout {
  const maxWordLength = headings
    .flatMap((heading) => heading.split(/\s/))
    .reduce((maxLength, word) => Math.max(maxLength, word.length), 0);
  const maxWordWidth = maxWordLength * CHARACTER_WIDTH - 2 * HEADING_OVERHANG;
  const maxWidth = MAX_COLUMN_WIDTH * fontScale;
  const requiredWidth = Math.min(Math.max(maxWordWidth, minColumnWidth) * fontScale, maxWidth);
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
