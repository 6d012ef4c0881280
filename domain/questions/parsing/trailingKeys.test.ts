import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseQuestionLines } from './parseQuestionLines';

const KEYED_LINES =
  '1. ما حكم النون الساكنة قبل الباء؟ [إقلاب]\n2. ما حكم النون الساكنة قبل الهاء؟ [إظهار]';

/** Each row is a prompt that states no key, followed by its options. */
const UNKEYED_QUESTIONS = [
  // Subjects
  ['ما عكس الصفة التالية: (الهمس)', 'الجهر', 'الهمس', 'الشدة'],
  ['ما ضد هذه الصفة؟ [الاستعلاء]', 'الاستفال', 'الاستعلاء'],
  ['ما الحكم المقابل لهذا الحكم؟ [الإظهار]', 'الإدغام', 'الإظهار'],
  ['ما حكم هذا المد؟ [المد المتصل]'],
  ['ما الحكم؟ [المد المنفصل]'],
  ['ما حكم الميم الساكنة قبل حرف هذا الحكم؟ [الإقلاب]'],
  ['ما حكم النون الساكنة قبل الحرف؟ [ب]', 'إظهار', 'إقلاب'],
  ['كم عدد حروفه؟ ← الإخفاء'],
  ['ما مخرج الحرف؟ (ب)', 'الشفتان', 'الحلق'],
  ['عرف ما يلي: [الإدغام]'],
  ['ما معنى كلمة: (صواب)'],
  ['ما ضد كلمة (خطأ)'],
  ['Which letter does noon turn into before: (Ba)', 'Meem', 'Ba'],
  ['Which letter does noon turn into before the letter in brackets? (Ba)', 'Meem', 'Ba'],
  ['Which letter shares its makhraj? [Ta]', 'Dal', 'Ta', 'Kaf'],
  ['Which rule is the opposite of this one? [Izhar]', 'Idgham', 'Izhar'],
  ['Which rule applies to the same letter as the rule in brackets? [Iqlab]'],
  ['Which rule applies before the letter of this rule? [Iqlab]'],
  ['Which rule is often confused with it? => Ikhfa'],
  ['What is the opposite of this quality? → Hams', 'Jahr', 'Hams'],
  ['What is the ruling of this madd? [Madd muttasil]'],
  ['How many letters does it have? [Qalqalah]'],
  ['Write the letter that makes this sound: [t]'],
  ['Which letter makes this sound: (F)'],
  ['The letter ف is written in English as (F)'],
  ['Circle the letter with this sound. [f]'],
  ['Translate into Arabic: (True)'],
  // Hints and topics
  ['Which rule applies in مِنْ بَعْدِ? [Noon sakinah]'],
  ['Which rule applies in مِنْ بَعْدِ? [not Ikhfa]'],
  ['Which rule applies in مِنْ بَعْدِ? [Hint: ghunnah]'],
  ['Which rule applies in مِنْ بَعْدِ? [Ghunnah]'],
  ['Which rule applies in مَنْ يَقُولُ? [Idgham rules]'],
  ['Which rule applies in مَنْ يَقُولُ? [Types of idgham]'],
  ['Which rule applies in جَاءَ? [Madd]'],
  ['Which rule applies before ba? [Izhar / Iqlab]'],
  ['Which rule applies before ba? [Ikhfa or Iqlab]'],
  ['Which rule applies before ba? [Izhar?]'],
  ['Which rule applies before kaf? -> explain your answer'],
  ['Which kind of idgham is in مَنْ يَقُولُ? [Idgham]'],
  ['Is qaf heavy? (Yes / No)'],
  ['ما حكم النون الساكنة قبل الباء؟ [إظهار أم إقلاب]'],
  ['ما حكم النون الساكنة قبل الكاف؟ [ليس إظهارا]'],
  ['ما حكم التنوين قبل الياء؟ [أحكام الإدغام]'],
  ['ما حكم الميم الساكنة قبل الباء؟ [مع التعليل]'],
  // Citations and ayat
  ['ما حكم النون الساكنة في ﴿مِن رَّبِّهِمْ﴾؟ [البقرة: 5]'],
  ['ما نوع المد في ﴿الضَّالِّينَ﴾؟ (الفاتحة: ٧)'],
  ['استخرج الحكم من الآية: [مِنۢ بَعْدِ]'],
  ['ما الحكم؟ (أَنْعَمْتَ)'],
  ['أين القلقلة؟ ← قُلْ هُوَ ٱللَّهُ أَحَدٌ'],
  ['Name the rule in the following: [مِن رَّبِّهِمْ]'],
  ['Which rule applies? [مِنْ خَوْفٍ]', 'Izhar', 'Ikhfa'],
  ['Which rule applies in مِنْ شَرِّ? [Al-Falaq 113:2]'],
  ['Which word has the same rule? [أَنْعَمْتَ]', 'أَنْعَمْتَ', 'وَانْحَرْ'],
  ['Which rule applies before ba? [p. 14]'],
  ['How many ayat have qalqalah? - Surah 112'],
  // Points
  ['How many letters of qalqalah are there? - 2 marks'],
  ['How many letters of qalqalah are there? (/2)'],
  ['How many letters of qalqalah are there? [__/2]'],
  ['How many counts is madd lazim? [2]', '2', '6'],
  ['How many throat letters are there? => 3'],
  ['How long is a natural madd? (one mark)'],
  ['Which rule applies before ba? [1]', 'Izhar', 'Iqlab'],
  ['Which rule applies before ba? [A]', 'Izhar', 'Iqlab'],
  ['كم عدد حروف الإخفاء؟ - درجتان'],
  ['كم عدد حروف الإظهار؟ [٥]', '٥', '٦'],
  ['كم مقدار المد اللازم؟ ( /٤)'],
];

function parseText(text) {
  return parseQuestionLines(text.split('\n'), {
    acceptsBareQuestions: true,
    readsTrailingKeys: true,
  });
}

function formatQuestion(number, prompt, options) {
  const optionLines = options.map((option, index) => `${'abc'[index]}) ${option}`);
  return [`${number}. ${prompt}`, ...optionLines].join('\n');
}

describe("a rule's name after a question that asks only for a rule", () => {
  it('is the key in square brackets or after an arrow', () => {
    const questions = fc.constantFrom(
      ['Which rule?', 'Izhar'],
      ['Which rule applies before a throat letter?', 'Izhar halqi'],
      ['What rule is in جَاءَ?', 'Madd muttasil'],
      ['ما حكم النون الساكنة قبل الهاء؟', 'الإظهار'],
      ['ما حكم النون الساكنة في ﴿مِنْ بَعْدِ﴾؟', 'إقلاب'],
    );
    const styles = fc.constantFrom(' [#]', '[ # ]', ' -> #.', ' => #', ' ← #');
    const numbers = fc.constantFrom('', '1. ', '١- ');
    fc.assert(
      fc.property(questions, styles, numbers, ([prompt, key], style, number) => {
        expect(parseText(number + prompt + style.replace('#', key))).toMatchObject({
          questions: [{ prompt, answerKeys: [key] }],
          skipped: [],
        });
      }),
      { seed: 3, numRuns: 200 },
    );
  });

  it('selects the option with that text', () => {
    expect(parseText('Which rule? [Izhar]\na) Iqlab\nb) Izhar').questions).toMatchObject([
      { prompt: 'Which rule?', answerKeys: ['Izhar'] },
    ]);
  });

  it('stays in the prompt if it is not an option', () => {
    expect(parseText('Which rule? [Idgham]\na) Kamil\nb) Naqis').questions).toMatchObject([
      { prompt: 'Which rule? [Idgham]', answerKeys: [] },
    ]);
  });

  it('stays in the prompt of a question that has a labelled key', () => {
    expect(parseText('1. Which rule applies? [Izhar]\nAnswer: Iqlab')).toMatchObject({
      questions: [{ prompt: 'Which rule applies? [Izhar]', answerKeys: ['Iqlab'] }],
      skipped: [],
    });
  });
});

describe('other text after a prompt', () => {
  it.each(UNKEYED_QUESTIONS)('stays in the prompt: %s', (prompt, ...options) => {
    expect(parseText(formatQuestion(1, prompt, options)).questions).toMatchObject([
      { prompt, options, answerKeys: [] },
    ]);
  });

  it('stays in the prompt after questions that end in keys', () => {
    for (const [prompt, ...options] of UNKEYED_QUESTIONS) {
      const { questions } = parseText(`${KEYED_LINES}\n${formatQuestion(3, prompt, options)}`);
      expect(questions[2]).toMatchObject({ prompt, options, answerKeys: [] });
    }
  });

  it.each([
    'Which rule applies? (Izhar)',
    'What does izhar mean? - To make clear',
    'Define izhar. [To make clear]',
    'Name the rule in the following: [مِن رَّبِّهِمْ]',
  ])('is reported: %s', (prompt) => {
    expect(parseText(prompt)).toMatchObject({
      questions: [{ prompt }],
      skipped: [{ line: 1, reason: 'key_unlabelled' }],
    });
  });

  it.each(['[Answer: Clear]', ' (Answer: Clear)', ' - Answer: Clear', ' => الإجابة: Clear'])(
    'is the key if it is labelled as in %j',
    (suffix) => {
      expect(parseText(`1. What does izhar mean?${suffix}`).questions).toMatchObject([
        { prompt: 'What does izhar mean?', answerKeys: ['Clear'] },
      ]);
    },
  );

  it.each(['. (T)', '. (True)', '. T/F (t)'])('is the key of a statement in %j', (suffix) => {
    expect(parseText(`1. Qaf is heavy${suffix}`)).toMatchObject({
      questions: [{ prompt: 'Qaf is heavy.', answerKeys: ['true'] }],
      skipped: [],
    });
  });

  it.each(['(True / False)', '- T/F'])('is not reported if it is the marker %s', (marker) => {
    expect(parseText(`1. Qaf is heavy. ${marker}`).skipped).toEqual([]);
  });
});

it('keeps bracketed text after the last option in that option', () => {
  expect(parseText('1. Which is a lip letter?\na) Ta b) Dal c) Ba [b]').questions).toMatchObject([
    { options: ['Ta', 'Dal', 'Ba [b]'], answerKeys: [] },
  ]);
});
