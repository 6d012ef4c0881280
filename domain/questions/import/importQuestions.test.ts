import { describe, expect, it } from 'vitest';
import { MAX_PARSED_QUESTION_COUNT } from '../parsing/parseResult';
import { importQuestions, MAX_IMPORT_BYTES } from './importQuestions';

const EXPECTED = {
  type: 'mcq',
  prompt: 'How long?',
  options: ['Two', 'Four'],
  answerKeys: ['Four'],
};

function readKeys(text) {
  return importQuestions(text).questions.map((question) => question.answerKeys);
}

describe('tables', () => {
  it.each([
    ['a letter key', 'Question,A,B,Answer\nHow long?,Two,Four,B'],
    ['a text key', 'question,option_1,option_2,correctAnswer\nHow long?,Two,Four,four'],
    [
      'semicolons and a byte order mark',
      '\uFEFFsep=;\r\nQuestion;A;B;Answer\r\nHow long?;Two;Four;b\r\n',
    ],
    ['tabs', 'Question\tChoice 1\tChoice 2\tKey\nHow long?\tTwo\tFour\t2'],
    [
      'a Markdown table',
      '| Question | A | B | Answer |\n|-|-|-|-|\n| How long? | Two | Four | B |',
    ],
    [
      'Arabic headers',
      'م,السؤال,الخيار الأول,الخيار الثاني,الإجابة الصحيحة\n1,How long?,Two,Four,٢',
    ],
    ['reversed columns', 'Answer,B,A,Question\nB,Four,Two,How long?'],
    [
      'title and empty rows',
      'Year 3 questions,,,\n\nQuestion,A,B,Answer\n,,,\nHow long?,Two,Four,B',
    ],
    ['spaces before quotes', '"Question", "A", "B", "Answer"\n"How long?", "Two", "Four", "B"'],
    ['options in one cell', 'Question,Options,Answer\nHow long?,Two | Four,Four'],
    ['labels inside the cells', 'Question,Option 1,Option 2,Answer\nHow long?,A) Two,B) Four,B'],
    ['repeated headers', 'Question,Answer,Answer,Correct\nHow long?,Two,Four,2'],
    ['no header', 'How long?,Two,Four,B'],
    [
      'the Kahoot template',
      ',Quiz template,,,,\n,Question - max 120 characters,Answer 1 - max 75 characters,Answer 2 - max 75 characters,"Time limit (sec) – 5, 10, 20",Correct answer(s) - choose at least one\n1,How long?,Two,Four,20,2\n2,,,,,',
    ],
    [
      'the Blooket template',
      '"Blooket\nImport Template",,,,,,\nQuestion #,Question Text,Answer 1,Answer 2,"Answer 3\n(Optional)","Time Limit (sec)\n(Max: 300 seconds)","Correct Answer(s)\n(Only include Answer #)"\n1,How long?,Two,Four,,20,2',
    ],
    [
      'the Quizizz template',
      'Question Text,Question Type,Option 1,Option 2,Correct Answer,Time in seconds\n"Text of the question\n(required)",Question Type,Text for option 1,Text for option 2,The correct option,Time\nHow long?,Multiple Choice,Two,Four,2,30',
    ],
    [
      'a Google Forms sheet',
      'Question Title,Type,Required,Points,Option 1,Option 2,Correct Answer\nHow long?,MULTIPLE_CHOICE,TRUE,1,Two,Four,Four',
    ],
  ])('reads %s', (_, text) => {
    expect(importQuestions(text)).toMatchObject({ questions: [EXPECTED], skipped: [] });
  });

  it.each([
    ['Checkbox,Qaf,Seen,Kha,"1,3"', { type: 'multi', answerKeys: ['Qaf', 'Kha'] }],
    ['Fill-in-the-Blank,Qaf,ق,,', { type: 'short', answerKeys: ['Qaf', 'ق'] }],
    ['Open-Ended,,,,', { type: 'short', answerKeys: [] }],
    ['Multiple Choice,TRUE,FALSE,,2', { type: 'truefalse', answerKeys: ['false'] }],
  ])('reads the row %s', (row, expected) => {
    const text = `Question,Type,Option 1,Option 2,Option 3,Correct\nWhich is heavy?,${row}`;
    expect(importQuestions(text).questions).toMatchObject([expected]);
  });

  it('makes options of a correct answer and incorrect answers', () => {
    const [question] = importQuestions(
      'Question,Correct Answer,Incorrect Answer 1\nHow long?,2,1',
    ).questions;
    expect(question).toMatchObject({
      options: expect.arrayContaining(['1', '2']),
      answerKeys: ['2'],
    });
  });

  it.each([
    ['an unclosed quote', '"Which,Two,Four,B'],
    ['an unquoted separator', 'Well, which?,Two,Four,B'],
  ])('skips only the row with %s', (_, row) => {
    expect(
      importQuestions(`Question,A,B,Answer\n"How\nlong?",Two,Four,B\n${row}\nHow long?,Two,Four,B`),
    ).toMatchObject({
      questions: [EXPECTED, EXPECTED],
      skipped: [{ line: 4, reason: 'invalid_syntax' }],
    });
  });

  describe("a key that is one option's number and another's text", () => {
    const TABLE = 'Question,Option 1,Option 2,Answer\nHow long?,2,4,2';

    it('is ambiguous by itself', () => {
      expect(importQuestions(TABLE)).toMatchObject({
        questions: [{ answerKeys: [] }],
        skipped: [{ line: 2, reason: 'key_ambiguous' }],
      });
    });

    it('is a number if the other keys are', () => {
      expect(readKeys(`${TABLE}\nWhich?,Ba,Ta,1`)).toEqual([['4'], ['Ba']]);
    });

    it('is text if the other keys are', () => {
      expect(readKeys(`${TABLE}\nWhich?,Ba,Ta,Ba`)).toEqual([['2'], ['Ba']]);
    });
  });
});

describe('GIFT', () => {
  it.each([
    [
      '// comment\n$CATEGORY: madd\n::Q1:: How long? {\n~Two\n\n=Four#Well done\n}',
      { ...EXPECTED, explanation: 'Well done' },
    ],
    ['[html]<p dir="ltr">How&nbsp;<b>long</b>?</p>{~Two ~=Four}', EXPECTED],
    ['How long? {~%50%Two =Four}', EXPECTED],
    [
      'Note: ra is heavy. {false}',
      { type: 'truefalse', prompt: 'Note: ra is heavy.', answerKeys: ['false'] },
    ],
    ['Which? {~%50%Qaf ~%-100%Seen ~%50%Kha}', { type: 'multi', answerKeys: ['Qaf', 'Kha'] }],
    [
      'Madd has {=three =3 =%50%few} letters.',
      { type: 'short', prompt: 'Madd has _____ letters.', answerKeys: ['three', '3'] },
    ],
    ['How many? {#6}', { type: 'short', answerKeys: ['6'] }],
    ['Define madd. {}', { type: 'short', answerKeys: [] }],
  ])('reads %j', (text, expected) => {
    expect(importQuestions(text, 'quiz.gift')).toMatchObject({
      questions: [expected],
      skipped: [],
    });
  });

  it.each([
    ['Match. {=Ba -> Lips =Ha -> Throat}', 'unsupported_type'],
    ['How many? {#4..6}', 'unsupported_type'],
    ['Which? {=Ba ~Ta', 'invalid_syntax'],
  ])('skips only %j', (block, reason) => {
    expect(importQuestions(`${block}\n\nHow long? {~Two =Four}`)).toMatchObject({
      questions: [EXPECTED],
      skipped: [{ line: 1, reason }],
    });
  });

  it('reads questions with no blank line between them', () => {
    expect(readKeys('Ra is heavy. {T}\nHow long? {~Two =Four}')).toEqual([['true'], ['Four']]);
  });

  it('does not take braces around a quotation as GIFT', () => {
    const prompt = 'ما الحكم في {مِنْ بَعْدِ}؟';
    expect(importQuestions(`١- ${prompt}`).questions).toMatchObject([{ prompt, answerKeys: [] }]);
  });
});

describe('typed text', () => {
  it("does not take a word processor's tabs as a table", () => {
    expect(importQuestions('1.\tHow long?\na.\tTwo\nb.\tFour\nAnswer:\tb').questions).toMatchObject(
      [EXPECTED],
    );
  });

  it('reads Aiken with no blank lines', () => {
    expect(
      importQuestions('How long?\rA. Two\rB. Four\rANSWER: B\r'.repeat(2)).questions,
    ).toMatchObject([EXPECTED, EXPECTED]);
  });
});

it.each([
  ['a question of over 20,000 lines', `1. Why?${'\nword'.repeat(20_000)}`, 'file_too_large'],
  ['a line of over 20,000 characters', `1. Why? ${'a) '.repeat(7_000)}`, 'file_too_large'],
  ['text over 1 MB', 'س'.repeat(MAX_IMPORT_BYTES / 2 + 1), 'file_too_large'],
  ['UTF-16', Buffer.from('1. How long?', 'utf16le').toString(), 'not_utf8'],
  ['Windows-1256', Buffer.from([0x31, 0x2d, 0x20, 0xe3, 0xc7, 0xbf]).toString(), 'not_utf8'],
  ['doubly encoded UTF-8', Buffer.from('1- ما المد؟').toString('latin1'), 'not_utf8'],
  ['an Excel workbook', 'PK\u0003\u0004[Content_Types].xml', 'not_text'],
  [
    'a headerless table with unknown columns',
    'What is madd?,Week one,Stretching,3',
    'missing_header',
  ],
])('refuses %s', (_, text, reason) => {
  expect(importQuestions(text, 'quiz.csv')).toEqual({
    questions: [],
    skipped: [{ line: 1, reason }],
  });
});

describe.each([
  ['Aiken', '', 'How long?\nA. Two\nB. Four\nANSWER: B\n', 2001],
  ['CSV', 'Question,A,B,Answer\n', 'How long?,Two,Four,B\n', 502],
  ['GIFT', '', 'How long? {~Two =Four}\n\n', 1001],
])('a long %s file', (_name, header, question, firstUnreadLine) => {
  const longText = header + question.repeat(2 * MAX_PARSED_QUESTION_COUNT);

  it('yields its first questions with their keys', () => {
    expect(importQuestions(longText).questions.map(({ answerKeys }) => answerKeys)).toEqual(
      Array(MAX_PARSED_QUESTION_COUNT).fill(['Four']),
    );
  });

  it('reports the first line that was not read', () => {
    expect(importQuestions(longText).skipped).toEqual([
      { line: firstUnreadLine, reason: 'too_many_questions' },
    ]);
  });

  it('reports nothing if it ends at the limit', () => {
    expect(importQuestions(header + question.repeat(MAX_PARSED_QUESTION_COUNT)).skipped).toEqual(
      [],
    );
  });
});
