import { tokenizeLines } from '../parsing/tokenizeLines';
import { inferColumnRoles, parseHeaderRow, type ColumnRole } from './tableColumns';
import { parseTableRows, type TableRow } from './tableRows';

export interface TableLayout {
  delimiter: string;
  /** Empty if there is no header and the content does not show what the columns are. */
  roles: ColumnRole[];
  /** Line number of the header row, or 0 if there is none. */
  headerLine: number;
}

interface TableSample {
  delimiter: string;
  rows: TableRow[];
}

const DELIMITERS = ['\t', ',', ';', '|', '،', '؛'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;

function findHeaderLayout({ delimiter, rows }: TableSample, minRoleCount: number): TableLayout[] {
  for (const { cells, line } of rows) {
    const roles = parseHeaderRow(cells);
    if (roles && roles.filter((role) => role !== 'ignored').length >= minRoleCount) {
      return [{ delimiter, roles, headerLine: line }];
    }
  }
  return [];
}

/** The share of rows that have the commonest cell count, among counts of two or more. */
function getRegularRowShare({ rows }: TableSample): number {
  const widths = rows.map((row) => row.cells.length).filter((width) => width > 1);
  const counts = widths.map((width) => widths.filter((other) => other === width).length);
  return Math.max(0, ...counts) / Math.max(1, rows.length);
}

/** Word processors also put tabs after list numbers and between inline options. */
function isTypedList({ delimiter, rows }: TableSample): boolean {
  const tokens = tokenizeLines(rows.map((row) => row.cells.join(delimiter)));
  const isNarrow = rows.every((row) => row.cells.length <= 3);
  return tokens.some(
    ({ kind, text }) =>
      kind === 'options' ||
      kind === 'key' ||
      (kind === 'numbered' && (isNarrow || !/^\d+ {2}/.test(text))),
  );
}

function inferHeaderlessLayout(samples: TableSample[], isTableFile: boolean): TableLayout | null {
  const sample = samples.reduce((best, candidate) =>
    getRegularRowShare(candidate) > getRegularRowShare(best) ? candidate : best,
  );
  const share = getRegularRowShare(sample);
  if (share === 0) return null;
  const roles = inferColumnRoles(sample.rows);
  const hasKeyedOptions = roles.includes('option');
  const isTable = isTableFile
    ? share > 0.8 || !isTypedList(sample)
    : share > 0.8 && (sample.delimiter === '\t' || hasKeyedOptions) && !isTypedList(sample);
  return isTable ? { delimiter: sample.delimiter, roles, headerLine: 0 } : null;
}

/** Returns `null` if `text` is not a table. `isTableFile` lowers the evidence that is required. */
export function detectTableLayout(text: string, isTableFile: boolean): TableLayout | null {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseTableRows(text.slice(0, SAMPLE_LENGTH), delimiter).slice(0, SAMPLE_ROW_COUNT),
  }));
  for (const minRoleCount of isTableFile ? [2, 1] : [2]) {
    const [layout] = samples
      .flatMap((sample) => findHeaderLayout(sample, minRoleCount))
      .sort((a, b) => b.roles.length - a.roles.length);
    if (layout) return layout;
  }
  return inferHeaderlessLayout(samples, isTableFile);
}
