import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_LAZIM_KALIMI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-lazim-kalimi-01',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'For how many counts is madd lazim kalimi held?',
      ar: 'كم حركة مقدار المد اللازم الكلمي؟',
    },
    answerKeys: { en: ['6 counts'], ar: ['٦ حركات'] },
    explanation: {
      en: 'Madd lazim is held for a full six counts.',
      ar: 'يُمد اللازم ست حركات كاملة.',
    },
  },
  {
    id: 'madd-lazim-kalimi-02',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What makes the alif in the middle of the highlighted word six counts long?',
      ar: 'ما سبب مد الألف ست حركات في وسط الكلمة الملوّنة؟',
    },
    ayah: { ref: '1:7', words: [8] },
    answer: { en: 'A shaddah in the same word', ar: 'شدة في الكلمة نفسها' },
    distractors: {
      en: ['A hamzah in the same word', 'A hamzah in the next word', 'A sukoon from stopping'],
      ar: ['همزة في الكلمة نفسها', 'همزة في الكلمة التالية', 'سكون بسبب الوقف'],
    },
    explanation: {
      en: 'A lam with a shaddah follows the alif, and the first half of a shaddah is a permanent sukoon.',
      ar: 'بعد الألف لام مشددة، وأول المشدد ساكن سكونًا أصليًّا.',
    },
  },
  {
    id: 'madd-lazim-kalimi-03',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'A reader may choose two, four or six counts for madd lazim kalimi.',
      ar: 'للقارئ أن يمد اللازم الكلمي حركتين أو أربعًا أو ستًّا.',
    },
    isTrue: false,
    explanation: {
      en: "That choice belongs to madd 'arid. Madd lazim kalimi is six counts.",
      ar: 'هذا التخيير في المد العارض، أما اللازم الكلمي فست حركات.',
    },
  },
  {
    id: 'madd-lazim-kalimi-04',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The sukoon that causes madd lazim is there whether you stop or continue.',
      ar: 'السكون الذي يسبب المد اللازم ثابت في الوصل والوقف.',
    },
    isTrue: true,
    explanation: {
      en: 'It is part of the word itself, unlike the sukoon of stopping.',
      ar: 'هو سكون أصلي في الكلمة، بخلاف سكون الوقف.',
    },
  },
  {
    id: 'madd-lazim-kalimi-05',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What is madd lazim called when a shaddah follows the madd letter?',
      ar: 'بماذا يوصف المد اللازم إذا جاء بعد حرف المد حرف مشدد؟',
    },
    answer: { en: 'Muthaqqal', ar: 'مثقل' },
    distractors: { en: ['Mukhaffaf', 'Munfasil', 'Muttasil'], ar: ['مخفف', 'منفصل', 'متصل'] },
    explanation: {
      en: 'With a shaddah it is muthaqqal. With a plain sukoon it is mukhaffaf.',
      ar: 'هو مثقل مع الشدة، ومخفف مع السكون من غير تشديد.',
    },
  },
  {
    id: 'madd-lazim-kalimi-06',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter carries the shaddah that causes the long madd in the highlighted word?',
      ar: 'ما الحرف المشدد الذي سبّب المد اللازم في الكلمة الملوّنة؟',
    },
    ayah: { ref: '69:3', words: [3] },
    answerKeys: { en: ['ق'], ar: ['ق'] },
    explanation: {
      en: 'The qaf after the alif has a shaddah, so the alif is six counts.',
      ar: 'القاف بعد الألف مشددة، فتُمد الألف ست حركات.',
    },
  },
  {
    id: 'madd-lazim-kalimi-07',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'When the start of the highlighted word is read with six counts, which kind of madd lazim is it?',
      ar: 'إذا قُرئ أول الكلمة الملوّنة بالمد ست حركات، فمن أي أنواع اللازم هو؟',
    },
    ayah: { ref: '10:91', words: [0] },
    answer: { en: 'Kalimi mukhaffaf', ar: 'كلمي مخفف' },
    distractors: {
      en: ['Kalimi muthaqqal', 'Harfi mukhaffaf', 'Harfi muthaqqal'],
      ar: ['كلمي مثقل', 'حرفي مخفف', 'حرفي مثقل'],
    },
    explanation: {
      en: 'The madd is in a word, and the lam after it has a sukoon with no shaddah.',
      ar: 'المد في كلمة، وبعده لام ساكنة غير مشددة.',
    },
  },
  {
    id: 'madd-lazim-kalimi-08',
    topicId: 'madd-lazim-kalimi',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: { en: 'Madd lazim is the strongest kind of madd.', ar: 'المد اللازم أقوى المدود.' },
    isTrue: true,
    explanation: {
      en: "The order of strength is lazim, muttasil, 'arid, munfasil and then badal.",
      ar: 'ترتيبها في القوة: اللازم، فالمتصل، فالعارض، فالمنفصل، فالبدل.',
    },
  },
];
