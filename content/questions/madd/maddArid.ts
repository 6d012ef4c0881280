import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_ARID_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-arid-01',
    topicId: 'madd-arid',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: "What causes madd 'arid?", ar: 'ما سبب المد العارض؟' },
    answer: { en: 'A sukoon from stopping', ar: 'سكون بسبب الوقف' },
    distractors: {
      en: ['A hamzah in the same word', 'A hamzah in the next word', 'A shaddah in the same word'],
      ar: ['همزة في الكلمة نفسها', 'همزة في الكلمة التالية', 'شدة في الكلمة نفسها'],
    },
    explanation: {
      en: 'Stopping gives the last letter a temporary sukoon, straight after the madd letter.',
      ar: 'نقف على الكلمة فيسكن آخرها سكونًا عارضًا بعد حرف المد.',
    },
  },
  {
    id: 'madd-arid-02',
    topicId: 'madd-arid',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: "Which choice gives all the lengths allowed for madd 'arid?",
      ar: 'أي اختيار يجمع كل الأوجه الجائزة في المد العارض للسكون؟',
    },
    answer: { en: '2, 4 or 6 counts', ar: '٢ أو ٤ أو ٦ حركات' },
    distractors: {
      en: ['4 or 5 counts', '1, 3 or 5 counts', '6 counts'],
      ar: ['٤ أو ٥ حركات', '١ أو ٣ أو ٥ حركات', '٦ حركات'],
    },
    explanation: {
      en: 'It may be short, medium or long: two, four or six counts.',
      ar: 'يجوز فيه القصر والتوسط والإشباع: حركتان أو أربع أو ست.',
    },
  },
  {
    id: 'madd-arid-03',
    topicId: 'madd-arid',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: "Madd 'arid must always be held for six counts.",
      ar: 'يجب مد العارض للسكون ست حركات دائمًا.',
    },
    isTrue: false,
    explanation: {
      en: 'Two, four and six counts are all correct.',
      ar: 'يصح مده حركتين أو أربعًا أو ستًّا.',
    },
  },
  {
    id: 'madd-arid-04',
    topicId: 'madd-arid',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'You join the highlighted word to the next ayah. For how many counts is its ya held?',
      ar: 'إذا وصلت الكلمة الملوّنة بالآية التالية، فكم حركة تمد ياءها؟',
    },
    ayah: { ref: '1:2', words: [3] },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'The last letter keeps its vowel, so the madd is a natural one.',
      ar: 'يبقى الحرف الأخير متحركًا، فيكون المد طبيعيًّا.',
    },
  },
  {
    id: 'madd-arid-05',
    topicId: 'madd-arid',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: "Madd 'arid can happen in the middle of an ayah if you stop there.",
      ar: 'قد يقع المد العارض في وسط الآية إذا وقفت هناك.',
    },
    isTrue: true,
    explanation: {
      en: 'It comes from stopping, wherever the stop is.',
      ar: 'سببه الوقف، في أي موضع كان.',
    },
  },
  {
    id: 'madd-arid-06',
    topicId: 'madd-arid',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: "Why is the sukoon in this madd called 'arid?",
      ar: 'لماذا سُمّي السكون في هذا المد «عارضًا»؟',
    },
    answer: { en: 'It is there only when you stop', ar: 'لأنه يوجد في الوقف فقط' },
    distractors: {
      en: [
        'It is there only when you continue',
        'It is there whether you stop or not',
        'It is written but never pronounced',
      ],
      ar: ['لأنه يوجد في الوصل فقط', 'لأنه ثابت وصلًا ووقفًا', 'لأنه يُكتب ولا يُنطق'],
    },
    explanation: {
      en: "'Arid means temporary: the letter has its vowel again when you continue.",
      ar: 'العارض ما يأتي ويزول، فالحرف يعود متحركًا في الوصل.',
    },
  },
  {
    id: 'madd-arid-07',
    topicId: 'madd-arid',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: "How many counts is the middle length of madd 'arid, called tawassut?",
      ar: 'كم حركة مقدار التوسط في المد العارض؟',
    },
    answerKeys: { en: ['4 counts'], ar: ['٤ حركات'] },
    explanation: {
      en: "Qasr is two counts, tawassut is four, and ishba' is six.",
      ar: 'القصر حركتان، والتوسط أربع، والإشباع ست.',
    },
  },
  {
    id: 'madd-arid-08',
    topicId: 'madd-arid',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: "Stopping on this word gives a madd 'arid.",
      ar: 'في الوقف على هذه الكلمة مد عارض للسكون.',
    },
    ayah: { ref: '93:1', words: [0] },
    isTrue: false,
    explanation: {
      en: 'The word ends in the madd letter itself. No letter follows it to take a sukoon, so it stays two counts.',
      ar: 'الكلمة تنتهي بحرف المد نفسه، وليس بعده حرف يسكن، فيبقى حركتين.',
    },
  },
];
