import Papa from 'papaparse';

export interface TableRow {
  /** One-based number of the line on which the row starts. */
  line: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

function parseSingleLine(text: string, line: number, delimiter: string): TableRow {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return { line, cells: data[0] ?? [], hasUnclosedQuote: false };
  // Paired quotes that do not enclose a whole cell, as in `"Iqlab" means?,…`, are part of the text.
  const quoteCount = text.split('"').length - 1;
  return { line, cells: text.split(delimiter), hasUnclosedQuote: quoteCount % 2 === 1 };
}

/** Parses `text`, whose lines end in `\n`, and omits the rows that have no letter or digit. */
export function parseTableRows(text: string, delimiter: string): TableRow[] {
  // Papa Parse recognizes an opening quote only directly after the delimiter.
  const hasPaddedQuotes = !text.includes(`${delimiter}"`);
  const source = hasPaddedQuotes
    ? text.replace(new RegExp(`[${delimiter}] {1,4}"(?!")`, 'g'), `${delimiter}"`)
    : text;
  const rows: TableRow[] = [];
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const sourceLines = source.slice(offset, meta.cursor).split('\n');
      if (errors.length === 0) {
        rows.push({ line, cells: data, hasUnclosedQuote: false });
      } else {
        // A stray quote merges the rows after it into one cell, so each line is parsed separately.
        sourceLines.forEach((sourceLine, index) =>
          rows.push(parseSingleLine(sourceLine, line + index, delimiter)),
        );
      }
      line += sourceLines.length - 1;
      offset = meta.cursor;
    },
  });
  return rows.filter((row) => row.cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}
