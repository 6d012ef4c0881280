import { describe, expect, it } from 'vitest';
import { parseQuestionLines } from './parseQuestionLines';

function parseText(text) {
  return parseQuestionLines(text.split('\n'), { acceptsBareQuestions: true });
}

function readKeys(text) {
  return parseText(text).questions.map((question) => question.answerKeys);
}

function readPrompts(text) {
  return parseText(text).questions.map((question) => question.prompt);
}

describe('prompts', () => {
  it.each([
    '1.',
    '1)',
    '(1)',
    '1-',
    '1 -',
    '1:',
    '1\t',
    'Q1',
    'Q.1)',
    'Question 1:',
    'Question 1\n',
    '١-',
    '۱.',
    'س١:',
    'السؤال الأول:',
    '1️⃣',
    '**1.**',
    '[12/01/2027, 18:04] Teacher: 1.',
  ])('removes the number %j', (number) => {
    expect(readPrompts(`${number} The throat letters`)).toEqual(['The throat letters']);
  });

  it('joins a wrapped prompt', () => {
    expect(readPrompts('1. Name the letters\nof idgham.\n2. Define madd.')).toEqual([
      'Name the letters of idgham.',
      'Define madd.',
    ]);
  });

  it('keeps the order of Arabic marks', () => {
    const prompt = 'Name the rule in إِن\u0651\u064E.';
    expect(readPrompts(`1. ${prompt}`)).toEqual([prompt]);
  });

  it.each([
    'Name: ________',
    'Week 3 quiz',
    'Write your answers in pencil.',
    'Part A: Madd',
    'الاسم: ........',
    'A. Fill in the blanks',
  ])('ignores the heading %j', (heading) => {
    expect(parseText(`${heading}\n1. Define madd.\n\nGood luck!`)).toMatchObject({
      questions: [{ prompt: 'Define madd.' }],
      skipped: [],
    });
  });

  it('ignores a title directly above an unnumbered question', () => {
    expect(readPrompts('Madd quiz\nHow long is it?\nA. Two\nB. Six')).toEqual(['How long is it?']);
  });

  it('ignores a numbered list of instructions', () => {
    expect(
      readPrompts('Instructions:\n1. Use a pencil.\n2. Work alone.\n\n1. What is madd?'),
    ).toEqual(['What is madd?']);
  });

  it('ignores an Arabic section heading that is worded as a question', () => {
    expect(readPrompts('السؤال الأول: أكمل ما يلي:\n١- حروف المد ....\n٢- الغنة ....')).toEqual([
      'حروف المد ....',
      'الغنة ....',
    ]);
  });

  it('reads unnumbered questions, one a line', () => {
    expect(readPrompts('What is madd?\nName a heavy letter.')).toEqual([
      'What is madd?',
      'Name a heavy letter.',
    ]);
  });

  it.each([
    'ما مخرج الحرفين (أ) و (ب) عند حفص؟',
    'Choose the correct answer: what is madd?',
    'Name a heavy letter, e.g. qaf.',
    'What is madd? ✅',
    'اذكر صفة تجمع بين ص، خ',
  ])('leaves %j whole', (prompt) => {
    expect(parseText(`1. ${prompt}`).questions).toMatchObject([
      { type: 'short', prompt, answerKeys: [] },
    ]);
  });
});

describe('options', () => {
  it.each([
    '\na) Two\nb) Four\nc) Six',
    '\n\nA. Two\n\nB. Four\n\nC. Six',
    '\n(a) Two (b) Four (c) Six',
    ' a) Two, b) Four, c) Six',
    '\na.\tTwo\tc.\tSix\nb.\tFour',
    '\nA.Two\nB.Four\nC.Six',
    '\nأ- Two\nب- Four\nج- Six',
    '\nأ) Two\nب) Four\nت) Six',
    '\n1) Two\n2) Four\n3) Six',
    '\ni. Two\nii. Four\niii. Six',
    '\n• Two\n• Four\n• Six',
    '\n* Two\n* Four\n* Six',
    '\nTwo\nFour\nSix',
  ])('reads %j', (options) => {
    expect(parseText(`1. How long?${options}\n\n2. Define madd.`).questions).toMatchObject([
      { type: 'mcq', prompt: 'How long?', options: ['Two', 'Four', 'Six'], answerKeys: [] },
      { type: 'short', prompt: 'Define madd.' },
    ]);
  });

  it('reads Arabic letters as option text', () => {
    expect(parseText('١- حرف الإقلاب:\nأ) م  ب) ب  ج) د').questions[0].options).toEqual([
      'م',
      'ب',
      'د',
    ]);
  });

  it('does not take the next question as a numbered option', () => {
    expect(readPrompts('2. How long?\n1) Two\n2) Four\n3. The heavy letters')).toEqual([
      'How long?',
      'The heavy letters',
    ]);
  });
});

describe('true/false', () => {
  it.each([
    '1. Ra is heavy. (True / False)',
    '1. Ra is heavy. T/F',
    '1. True or false: Ra is heavy.',
    '1. Ra is heavy. (   )',
    '1. Ra is heavy.\nTrue / False',
    '1. Ra is heavy.\nTrue or False?',
    '1. Ra is heavy.\na) True\nb) False',
    'True or False\n1. Ra is heavy.',
    '1. Ra is heavy. (صح أم خطأ)',
  ])('reads %j', (text) => {
    expect(parseText(text).questions).toMatchObject([
      { type: 'truefalse', prompt: 'Ra is heavy.', options: [], answerKeys: [] },
    ]);
  });

  it.each([
    ' (False)',
    ' (✗)',
    '\nAnswer: FALSE',
    ' T/F\nAns: f',
    '\nA. False\nB. True\nANSWER: A',
    '\nالجواب: خطأ',
  ])('reads the key %j', (key) => {
    expect(readKeys(`1. Ra is heavy.${key}`)).toEqual([['false']]);
  });

  it.each([
    '1. Ra is heavy. T/F (False)',
    '1. Ra is heavy. (True / False) - False',
    '1. Ra is heavy. True or false? ✗',
    '1. True or false: Ra is heavy. (False)',
    '1. True or false: Ra is heavy. False',
  ])('removes both the marker and the key from the prompt of %j', (text) => {
    expect(parseText(text).questions).toMatchObject([
      { type: 'truefalse', prompt: 'Ra is heavy.', answerKeys: ['false'] },
    ]);
  });
});

describe('keys', () => {
  const QUESTION = '1. How long?\na) Two\nb) Four\nc) Six';

  it.each([
    'Answer: b',
    'ANSWER:B',
    'Ans. (b)',
    'Answer - four',
    'Correct answer: b) Four',
    'The answer is B.',
    'Answer: 2',
    'الإجابة الصحيحة: ب',
    '✅ Answer: B',
    '**Answer:** B',
    'Answer:\nB',
  ])('reads %j', (key) => {
    expect(readKeys(`${QUESTION}\n${key}`)).toEqual([['Four']]);
  });

  it.each([
    'a) Two\n*b) Four',
    'a) Two\nb) Four *',
    'a) Two ❌\nb) Four ✅',
    'a) Two\nb) Four (correct)',
    '[ ] Two\n[x] Four',
    'a) Four ✓ b) Two',
    'a) Two *b) Four',
  ])('reads the mark in %j', (options) => {
    expect(readKeys(`1. How long?\n${options}`)).toEqual([['Four']]);
  });

  it.each(['a, c', 'A and C', 'Two, Six', 'أ و ج', 'a) Two, c) Six', 'AC'])(
    'makes a choose-all question of %j',
    (key) => {
      expect(parseText(`${QUESTION}\nAnswers: ${key}`).questions).toMatchObject([
        { type: 'multi', answerKeys: ['Two', 'Six'] },
      ]);
    },
  );

  it.each([
    'Q: What hides the noon?\nA: Ikhfa',
    'س: ما الحكم؟\nج: Ikhfa',
    '1. What hides the noon? Answer: Ikhfa',
  ])('reads the short answer in %j', (text) => {
    expect(parseText(text).questions).toMatchObject([{ type: 'short', answerKeys: ['Ikhfa'] }]);
  });

  it.each([
    'Answer key:\n1. b\n2. True\n3. 2 counts',
    'Answers: 1-b, 2-T, 3-2 counts',
    'مفتاح الإجابة\n١) ب  ٢) صح  ٣) 2 counts',
    '1. B\n2. True\n3. 2 counts',
  ])('reads the list %j', (list) => {
    expect(
      readKeys(`${QUESTION}\n2. Ra is heavy. T/F\n3. How long is a ghunnah?\n\n${list}`),
    ).toEqual([['Four'], ['true'], ['2 counts']]);
  });

  it('takes no key from the line where a student writes', () => {
    expect(readKeys('1. Define madd.\nAnswer: __________')).toEqual([[]]);
  });

  it.each([
    [`${QUESTION}\nAnswer: e`, 'key_not_an_option'],
    [`${QUESTION}\nAnswer: b) Six`, 'key_not_an_option'],
    [`${QUESTION}\nAnswer: a or b`, 'key_not_an_option'],
    [`${QUESTION} ✓\nAnswer: a`, 'key_ambiguous'],
    ['١- حرف الإقلاب:\nأ) ب\nب) م\nالإجابة: ب', 'key_ambiguous'],
  ])('keeps the question without the key of %j', (text, reason) => {
    expect(parseText(text)).toMatchObject({
      questions: [{ answerKeys: [] }],
      skipped: [{ line: 1, reason }],
    });
  });

  it('applies no list entry to sections that share its number', () => {
    expect(
      readKeys(`${QUESTION}\n\nPart B\n1. How many?\na) One\nb) Five\n\nAnswers\n1. a`),
    ).toEqual([[], []]);
  });
});

describe('an unusable question', () => {
  it.each([
    ['Which?\nA. One\nANSWER: A', 'too_few_options'],
    ['Which?\nA. One\nB. One', 'duplicate_options'],
    ['Which?\nA. 1 B. 2 C. 3 D. 4 E. 5 F. 6 G. 7', 'too_many_options'],
    [`Which?\nA. ${'x'.repeat(201)}\nB. Two`, 'option_too_long'],
    [`${'x'.repeat(1001)}?`, 'prompt_too_long'],
    ['A. One\nB. Two\nANSWER: A', 'missing_prompt'],
    ['ANSWER: A', 'key_without_question'],
    ['See you on Sunday', 'not_a_question'],
  ])('is reported by line and loses no other: %#', (text, reason) => {
    const validQuestion = 'How long?\nA. Two\nB. Six\nANSWER: B';
    expect(parseText(`${validQuestion}\n\n${text}\n\n${validQuestion}`)).toMatchObject({
      questions: [{ answerKeys: ['Six'] }, { answerKeys: ['Six'] }],
      skipped: [{ line: 6, reason }],
    });
  });
});
