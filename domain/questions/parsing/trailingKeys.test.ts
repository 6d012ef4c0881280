import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseQuestionLines } from './parseQuestionLines';

function parseText(text) {
  return parseQuestionLines(text.split('\n'), {
    acceptsBareQuestions: true,
    readsTrailingKeys: true,
  });
}

function readKeys(text) {
  return parseText(text).questions.map((question) => question.answerKeys);
}

describe('text after a prompt', () => {
  it('is the key, in every style, if it is the kind of answer that the prompt asks for', () => {
    const questionArbitrary = fc.constantFrom(
      ['Which rule applies before a throat letter?', 'Izhar'],
      ['Name the rule in أَنْعَمْتَ.', 'Izhar halqi'],
      ['What kind of madd is in جَاءَ?', 'Muttasil'],
      ['Which letter causes iqlab?', 'Ba'],
      ['How long is a natural madd?', '2 counts'],
      ['Is qaf heavy?', 'Yes'],
      ['ما حكم النون الساكنة قبل الهاء؟', 'الإظهار'],
      ['كم عدد حروف القلقلة؟', 'خمسة'],
    );
    const styleArbitrary = fc.constantFrom(
      ' [#]',
      '[ # ]',
      ' (#)',
      ' - #',
      ' — #.',
      ' => #',
      ' ← #',
    );
    const numberArbitrary = fc.constantFrom('', '1. ', '١- ');
    fc.assert(
      fc.property(
        questionArbitrary,
        styleArbitrary,
        numberArbitrary,
        ([prompt, key], style, number) => {
          expect(parseText(number + prompt + style.replace('#', key))).toMatchObject({
            questions: [{ prompt, answerKeys: [key] }],
            skipped: [],
          });
        },
      ),
      { seed: 3, numRuns: 400 },
    );
  });

  it.each([
    'What is it? [Izhar]\na) Iqlab\nb) Izhar',
    'What is it? (B)\na) Iqlab\nb) Izhar',
    'What is it? - izhar\na) Iqlab\nb) Izhar',
    'What is it? a) Iqlab b) Izhar [b]',
    'What is it?\na) Iqlab\nb) Izhar  [Izhar]',
  ])('is the key if it names an option: %j', (text) => {
    expect(parseText(text).questions).toMatchObject([
      { prompt: 'What is it?', options: ['Iqlab', 'Izhar'], answerKeys: ['Izhar'] },
    ]);
  });

  it.each([
    ['points', 'How many letters does qalqalah have? [2]'],
    ['a topic', 'Which letter causes it? [Iqlab]'],
    ['a family', 'Which rule applies in مِنْ بَعْدِ? [Noon sakinah]'],
    ['a rule that the prompt names', 'Which kind of idgham is in مَنْ يَقُولُ? [Idgham]'],
    ['an instruction', 'Which rule applies? [Explain your answer]'],
    ['a choice', 'Which rule applies? (Izhar / Iqlab)'],
    ['an Arabic choice', 'ما الحكم؟ (إظهار - إقلاب)'],
    ['a choice of letters', 'Which letter has qalqalah? (ق س م)'],
    ['the subject', 'Which letter shares a makhraj with this one? (Ba)'],
    ['a quotation', 'ما الحكم؟ (مِنْ بَعْدِ)'],
    ['a reference', 'ما الحكم؟ [البقرة: ٥]'],
    ['free text', 'What does izhar mean? - To make clear'],
  ])('stays in the prompt and is reported if it may be %s', (_name, prompt) => {
    expect(parseText(`1. ${prompt}`)).toMatchObject({
      questions: [{ prompt, answerKeys: [] }],
      skipped: [{ line: 1, reason: 'key_unlabelled' }],
    });
  });

  it.each([
    '١- ما مخرج الحرف؟ (ب)\nأ) الشفتان\nب) الحلق',
    '1. How many counts is madd lazim? [2]\na) 2\nb) 6',
  ])('is not an option if it is a bracketed number or Arabic letter: %j', (text) => {
    expect(readKeys(text)).toEqual([[]]);
  });

  it.each(['[Answer: Clear]', ' (Answer: Clear)', ' - Answer: Clear', ' => الإجابة: Clear'])(
    'is the key if it is labelled as in %j',
    (suffix) => {
      expect(parseText(`1. What does izhar mean?${suffix}`).questions).toMatchObject([
        { prompt: 'What does izhar mean?', answerKeys: ['Clear'] },
      ]);
    },
  );

  it('stays in the prompt of a question that has a labelled key', () => {
    expect(parseText('1. Which rule applies? [Izhar]\nAnswer: Iqlab')).toMatchObject({
      questions: [{ prompt: 'Which rule applies? [Izhar]', answerKeys: ['Iqlab'] }],
      skipped: [],
    });
  });

  it.each(['(True / False)', '(T)', '- T/F'])(
    'is not reported if it is the marker %s',
    (marker) => {
      expect(parseText(`1. Qaf is heavy. ${marker}`).skipped).toEqual([]);
    },
  );
});

describe('a file with a key in square brackets after most questions', () => {
  const KEYED_LINES = '1. Which rule hides the noon? [Ikhfa]\n2. Which letter causes iqlab? [Ba]';

  it('has its other bracketed texts read as keys', () => {
    const text = `${KEYED_LINES}\n3. Define izhar. [To make clear]\n4. How many counts? [2]`;
    expect(readKeys(text)).toEqual([['Ikhfa'], ['Ba'], ['To make clear'], ['2']]);
  });

  it('does not have a choice read as a key', () => {
    expect(readKeys(`${KEYED_LINES}\n3. How is it read? [Heavy or light]`)[2]).toEqual([]);
  });

  it('has no topic read as a key', () => {
    expect(readKeys(`${KEYED_LINES}\n3. How many letters cause it? [Ikhfa]`)[2]).toEqual([]);
  });

  it('has no free text read as a key if a question has no brackets', () => {
    expect(readKeys(`${KEYED_LINES}\n3. Why? [Be brief]\n4. Define madd.`)[2]).toEqual([]);
  });
});
