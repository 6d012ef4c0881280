import { createSeededRandom, shuffleItems } from '../../random';
import { createOption, getLabelIndex, parseOptionLine } from '../parsing/optionSyntax';
import {
  createRawQuestion,
  MAX_PARSED_QUESTION_COUNT,
  type RawOption,
  type RawParseResult,
  type RawQuestion,
  type SkipReason,
} from '../parsing/parseResult';
import { collapseWhitespace, foldText } from '../parsing/textCleanup';
import { parseTypeCell, type ColumnRole } from './tableColumns';
import type { TableLayout } from './tableLayout';
import { parseTableRows, type TableRow } from './tableRows';

interface OptionColumn {
  index: number;
  label: string;
}

const LIST_SEPARATORS = [/\n/, /\|/, /[;؛]/, /[,،]/, / \/ /];
/** The Quizizz template describes its columns in the row below the header. */
const TEMPLATE_HELP_PROMPT = /^text of the question\b/i;

/** Orders the option columns by the labels in their headers, or left to right without labels. */
function getOptionColumns(roles: ColumnRole[], headerCells: string[]): OptionColumn[] {
  const columns = roles.flatMap((role, index) => {
    if (role !== 'option') return [];
    const header = foldText(headerCells[index] ?? '');
    const label = /(?:^|[ _(]|option|choice)([a-hابجدهو])(?:$|[ ).])|(\d+)/.exec(header);
    return { index, label: label?.[1] ?? label?.[2] ?? '' };
  });
  return columns.every((column) => getLabelIndex(column.label) >= 0)
    ? columns.sort((a, b) => getLabelIndex(a.label) - getLabelIndex(b.label))
    : columns.map(({ index }, position) => ({ index, label: String(position + 1) }));
}

function splitOptionList(cells: string[]): RawOption[] {
  const [cell = ''] = cells;
  if (cells.length !== 1) return cells.map((text) => createOption('', text));
  const labelledOptions = parseOptionLine(cell.replace(/\s+/g, ' '));
  if (labelledOptions.length > 1) return labelledOptions;
  const separator = LIST_SEPARATORS.find((pattern) => pattern.test(cell));
  return (separator ? cell.split(separator) : [cell]).map((text) => createOption('', text));
}

/** Removes labels that are repeated inside the cells, as in `A) Izhar`, `B) Ikhfa`. */
function removeCellLabels(options: RawOption[]): RawOption[] {
  const labelledOptions: RawOption[] = [];
  for (const [index, option] of options.entries()) {
    const [parsed, ...others] = parseOptionLine(collapseWhitespace(option.text));
    if (!parsed?.text || others.length > 0 || getLabelIndex(parsed.label) !== index) return options;
    labelledOptions.push({ ...parsed, isMarked: option.isMarked || parsed.isMarked });
  }
  return labelledOptions;
}

/** Returns `null` for a row that belongs to the template, such as an unused numbered row. */
function parseRow(
  { line, cells, hasUnclosedQuote }: TableRow,
  roles: ColumnRole[],
  optionColumns: OptionColumn[],
): RawQuestion | SkipReason | null {
  const getCells = (role: ColumnRole): string[] =>
    cells.filter((cell, index) => roles[index] === role && cell.trim()).map((cell) => cell.trim());
  // An unquoted delimiter shifts every cell after it, the key included.
  const hasExtraCells = cells.slice(roles.length).some((cell) => cell.trim() !== '');
  if (hasUnclosedQuote || hasExtraCells) return 'invalid_syntax';

  const [prompt = ''] = getCells('prompt');
  const keyTexts = getCells('key').slice(0, 1);
  const options = removeCellLabels(
    [
      ...optionColumns.map(({ index, label }) => createOption(label, cells[index] ?? '')),
      ...splitOptionList(getCells('optionList')),
    ].filter((option) => option.text !== ''),
  );
  const isUnused = prompt === '' && options.length === 0 && keyTexts.length === 0;
  if (isUnused || TEMPLATE_HELP_PROMPT.test(prompt)) return null;

  const declaredType = parseTypeCell(getCells('type')[0] ?? '');
  if (declaredType === 'unsupported') return 'unsupported_type';
  const question = createRawQuestion(line, {
    prompt,
    options,
    keyTexts,
    declaredType,
    explanation: getCells('explanation')[0] ?? '',
    // The Kahoot, Quizizz and Blooket templates have a time limit, and give the key as a number.
    isKeyLabel: roles.includes('timeLimit') && options[0]?.label === '1',
  });

  const distractors = getCells('distractor');
  if (distractors.length > 0) {
    // Column order would put the correct option at the same index in every question.
    const choices = [...keyTexts, ...distractors].map((text, index) => ({
      label: '',
      text,
      isMarked: index < keyTexts.length,
    }));
    return {
      ...question,
      options: shuffleItems(choices, createSeededRandom(prompt)),
      keyTexts: [],
    };
  }
  if (declaredType === 'short' && options.length > 0) {
    // Quizizz lists the accepted answers of a blank in the option columns and leaves the key empty.
    const listsAnswers = keyTexts.length === 0 || options.length === 1;
    if (listsAnswers)
      return { ...question, options: [], keyTexts: options.map(({ text }) => text) };
  }
  return options.length > 0
    ? question
    : { ...question, keyTexts: keyTexts.flatMap((keyText) => keyText.split('|')) };
}

/** Reads one question from each row below the header. */
export function parseTable(text: string, layout: TableLayout): RawParseResult {
  const rows = parseTableRows(text, layout.delimiter);
  const headerCells = rows.find((row) => row.line === layout.headerLine)?.cells ?? [];
  const headerText = headerCells.join();
  const optionColumns = getOptionColumns(layout.roles, headerCells);
  const result: RawParseResult = { rawQuestions: [], skipped: [] };
  for (const row of rows) {
    if (row.line <= layout.headerLine || row.cells.join() === headerText) continue;
    const parsed = parseRow(row, layout.roles, optionColumns);
    if (parsed === null) continue;
    if (result.rawQuestions.length + result.skipped.length === MAX_PARSED_QUESTION_COUNT) {
      result.skipped.push({ line: row.line, reason: 'too_many_questions' });
      break;
    }
    if (typeof parsed === 'string') result.skipped.push({ line: row.line, reason: parsed });
    else result.rawQuestions.push(parsed);
  }
  return result;
}
