import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_SILAH_SUGHRA_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-silah-sughra-01',
    topicId: 'madd-silah-sughra',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Which ending is lengthened in madd silah?', ar: 'ما الذي يُمد في مد الصلة؟' },
    answer: { en: 'The ha that means “him” or “his”', ar: 'هاء الضمير' },
    distractors: {
      en: [
        'The ta marbutah of a feminine noun',
        'The meem that marks a plural',
        'The noon sound of a tanween',
      ],
      ar: ['التاء المربوطة', 'ميم الجمع', 'نون التنوين'],
    },
    explanation: {
      en: 'For Hafs, silah lengthens the vowel of the pronoun ha into a waw or a ya.',
      ar: 'الصلة عند حفص إشباع حركة هاء الضمير حتى تتولد منها واو أو ياء.',
    },
  },
  {
    id: 'madd-silah-sughra-02',
    topicId: 'madd-silah-sughra',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'For how many counts is madd silah sughra held?',
      ar: 'كم حركة مقدار مد الصلة الصغرى؟',
    },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'With no hamzah after it, the silah is two counts.',
      ar: 'تُمد الصلة حركتين إذا لم يأت بعدها همز.',
    },
  },
  {
    id: 'madd-silah-sughra-03',
    topicId: 'madd-silah-sughra',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The mushaf shows silah with a small waw or ya after the ha.',
      ar: 'علامة الصلة في المصحف واو أو ياء صغيرة بعد الهاء.',
    },
    isTrue: true,
    explanation: {
      en: 'A small waw follows a dammah, and a small ya follows a kasrah.',
      ar: 'تُرسم واو صغيرة بعد المضمومة، وياء صغيرة بعد المكسورة.',
    },
  },
  {
    id: 'madd-silah-sughra-04',
    topicId: 'madd-silah-sughra',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Madd silah is still held when you stop on the word.',
      ar: 'يبقى مد الصلة عند الوقف على الكلمة.',
    },
    isTrue: false,
    explanation: {
      en: 'When you stop, the ha takes a sukoon and the madd goes.',
      ar: 'إذا وقفنا سكنت الهاء وسقطت الصلة.',
    },
  },
  {
    id: 'madd-silah-sughra-05',
    topicId: 'madd-silah-sughra',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'As a rule, when is the pronoun ha lengthened?',
      ar: 'متى توصل هاء الضمير بحرف مد في القاعدة العامة؟',
    },
    answer: { en: 'Between two letters with vowels', ar: 'إذا وقعت بين متحركين' },
    distractors: {
      en: [
        'Between two letters with sukoon',
        'After a sukoon and before a vowel',
        'After a vowel and before a sukoon',
      ],
      ar: ['إذا وقعت بين ساكنين', 'بعد ساكن وقبل متحرك', 'بعد متحرك وقبل ساكن'],
    },
    explanation: {
      en: 'The letter before the ha and the letter after it must both have vowels.',
      ar: 'شرط الصلة أن يتحرك ما قبل الهاء وما بعدها.',
    },
  },
  {
    id: 'madd-silah-sughra-06',
    topicId: 'madd-silah-sughra',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'You read on through the highlighted word. Into which madd letter does the vowel of its ha grow?',
      ar: 'إذا وصلت الكلمة الملوّنة بما بعدها، فبأي حرف مد توصل هاؤها؟',
    },
    ayah: { ref: '100:4', words: [1] },
    answerKeys: { en: ['ي'], ar: ['ي'] },
    explanation: {
      en: 'The ha has a kasrah, which grows into a ya of two counts.',
      ar: 'الهاء مكسورة، فتوصل بياء تُمد حركتين.',
    },
  },
  {
    id: 'madd-silah-sughra-07',
    topicId: 'madd-silah-sughra',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'When continuing, Hafs lengthens the ha of the highlighted word, although the letter before it has no vowel.',
      ar: 'يصل حفص هاء الكلمة الملوّنة بياء عند الوصل، مع أن ما قبلها ساكن.',
    },
    ayah: { ref: '25:69', words: [6] },
    isTrue: true,
    explanation: {
      en: 'This is an exception for Hafs, and the mushaf marks it with a small ya.',
      ar: 'هذا موضع مستثنى لحفص، وعلامته في المصحف ياء صغيرة.',
    },
  },
  {
    id: 'madd-silah-sughra-08',
    topicId: 'madd-silah-sughra',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'How does Hafs read the ha of the highlighted word when continuing?',
      ar: 'كيف يقرأ حفص هاء الكلمة الملوّنة عند الوصل؟',
    },
    ayah: { ref: '39:7', words: [12] },
    answer: { en: 'With a short dammah', ar: 'بضمة من غير صلة' },
    distractors: {
      en: ['With a two-count waw', 'With a four-count waw', 'With a sukoon'],
      ar: ['بصلة مقدارها حركتان', 'بصلة مقدارها أربع حركات', 'بالسكون'],
    },
    explanation: {
      en: 'It is an exception: the ha lies between two vowels but has no silah, so no small waw is written.',
      ar: 'هذا موضع مستثنى، فالهاء بين متحركين ولا صلة فيها، ولذلك لم تُرسم بعدها واو صغيرة.',
    },
  },
];
