import { describe, expect, it } from 'vitest';
import { parseQuestionLines } from '../../../../domain/questions/parsing/parseQuestionLines';
import { transcribePage } from './transcribe';

/** In each line, leading spaces are the indent, ` | ` is a wide gap, and `~` marks an uncertain word. */
function parseOcrLines(texts, language = 'en') {
  const lines = texts.map((text) => ({
    indent: text.search(/\S/),
    distanceAbove: 2.2,
    remainingWidth: 20,
    segments: text
      .trim()
      .split(' | ')
      .map((segment) =>
        segment
          .split(' ')
          .map((word) => ({ text: word.replace('~', ''), isUncertain: word.includes('~') })),
      ),
  }));
  return parseQuestionLines(transcribePage(lines, language), { acceptsBareQuestions: false })
    .questions;
}

describe('layout', () => {
  it('takes a misread Arabic number at the margin as the start of a question', () => {
    const questions = parseOcrLines(
      ['-١ عرف الإظهار.', '©- عرف الإدغام.', 'ه) عرف الإخفاء.'],
      'ar',
    );
    expect(questions.map(({ prompt }) => prompt)).toEqual([
      'عرف الإظهار.',
      'عرف الإدغام.',
      'عرف الإخفاء.',
    ]);
  });

  it('keeps an option whose label is misread or lost', () => {
    const [question] = parseOcrLines([
      '1. How many?',
      '   a) Two',
      '   b) Four',
      '   ¢) Five',
      '   Six',
    ]);
    expect(question.options).toEqual(['Two', 'Four', 'Five', 'Six']);
  });

  it('orders a grid of options by label', () => {
    const [question] = parseOcrLines([
      '1. How many?',
      '   A. Two | C. Five',
      '   B. Four | D. Six',
    ]);
    expect(question.options).toEqual(['Two', 'Four', 'Five', 'Six']);
  });

  it('keeps a question whose options are unread or read alike', () => {
    const [question] = parseOcrLines(['1. Which has a kasrah?', '   a) من', '   b) من', '   c)']);
    expect(question.options).toEqual(['من', 'من [?]', '[?]']);
  });

  it.each(['TIF', '(T 1 F)', 'O True | [J False', '( )'])(
    'reads %s as a true/false marker',
    (marker) => {
      expect(parseOcrLines([`1. Ra is heavy. | ${marker}`])).toMatchObject([
        { type: 'truefalse', prompt: 'Ra is heavy.' },
      ]);
    },
  );

  it('applies a lettered true/false heading to the statements below it', () => {
    expect(parseOcrLines(['Name: | ___', 'A. True or False', '1. Ra is heavy.'])).toMatchObject([
      { type: 'truefalse' },
    ]);
  });

  it('joins a centered ayah to the prompt above it', () => {
    const [question] = parseOcrLines(['1. Name the rule.', '            من شر']);
    expect(question.prompt).toBe('Name the rule. من شر');
  });
});

describe('a printed key', () => {
  function readKeys(keyLine) {
    const lines = [
      '1. How many?',
      '   a) Two | b) Four',
      '2. Ra is heavy. | T/F',
      'Answer key:',
      keyLine,
    ];
    return parseOcrLines(lines).map((question) => question.answerKeys);
  }

  it('is applied', () => {
    expect(readKeys('1. B | 2. False')).toEqual([['Four'], ['false']]);
  });

  it('loses an entry that OCR was unsure of', () => {
    expect(readKeys('1. B~ | 2. False')).toEqual([[], ['false']]);
  });

  it('is ignored when an entry is missing', () => {
    expect(readKeys('2. A')).toEqual([[], []]);
  });

  it("is ignored when its numbers differ from the questions'", () => {
    expect(readKeys('3. A | 4. True')).toEqual([[], []]);
  });
});
