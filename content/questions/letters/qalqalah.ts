import type { WrittenQuestion } from '../writtenQuestion';

export const QALQALAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'qalqalah-01',
    topicId: 'qalqalah',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'Write the five letters of qalqalah.', ar: 'اكتب أحرف القلقلة الخمسة.' },
    answerKeys: { en: ['ق ط ب ج د'], ar: ['ق ط ب ج د'] },
    explanation: {
      en: 'The five letters are gathered in the phrase قطب جد.',
      ar: 'أحرف القلقلة مجموعة في «قطب جد».',
    },
  },
  {
    id: 'qalqalah-02',
    topicId: 'qalqalah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'When does a letter of قطب جد echo?', ar: 'متى يُقلقل الحرف من أحرف «قطب جد»؟' },
    answer: { en: 'When it has a sukoon', ar: 'إذا كان ساكنًا' },
    distractors: {
      en: ['When it has a fathah', 'When it has a kasrah', 'When it begins a word'],
      ar: ['إذا كان مفتوحًا', 'إذا كان مكسورًا', 'إذا بدأت به الكلمة'],
    },
    explanation: {
      en: 'The echo is heard only when the letter has a sukoon, written or caused by stopping.',
      ar: 'لا تُسمع القلقلة إلا إذا سكن الحرف، سكونًا أصليًّا أو لأجل الوقف.',
    },
  },
  {
    id: 'qalqalah-03',
    topicId: 'qalqalah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which of these letters never has qalqalah?',
      ar: 'أي هذه الحروف لا يُقلقل أبدًا؟',
    },
    answer: { en: 'ت', ar: 'ت' },
    distractors: { en: ['ط', 'د', 'ج'], ar: ['ط', 'د', 'ج'] },
    explanation: {
      en: 'The letter ت is not in قطب جد. With a sukoon it releases a little breath instead.',
      ar: 'التاء ليست من «قطب جد»، وإذا سكنت جرى معها النفس.',
    },
  },
  {
    id: 'qalqalah-04',
    topicId: 'qalqalah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'A sukoon that comes only from stopping can cause qalqalah.',
      ar: 'تحدث القلقلة مع السكون العارض بسبب الوقف.',
    },
    isTrue: true,
    explanation: {
      en: 'When you stop on a letter of قطب جد, it loses its vowel and echoes.',
      ar: 'إذا وقفنا على حرف من «قطب جد» سكن فقُلقل.',
    },
  },
  {
    id: 'qalqalah-05',
    topicId: 'qalqalah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: { en: 'The letter ض echoes when it has a sukoon.', ar: 'تُقلقل الضاد إذا كانت ساكنة.' },
    isTrue: false,
    explanation: {
      en: 'It is not one of the five letters. Bouncing it is a common mistake.',
      ar: 'الضاد ليست من أحرف القلقلة، وقلقلتها خطأ شائع.',
    },
  },
  {
    id: 'qalqalah-06',
    topicId: 'qalqalah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'You stop on the highlighted word. Which letter echoes?',
      ar: 'إذا وقفت على الكلمة الملوّنة، فما الحرف الذي يُقلقل؟',
    },
    ayah: { ref: '113:1', words: [3] },
    answerKeys: { en: ['ق'], ar: ['ق'] },
    explanation: {
      en: 'Stopping gives the final qaf a sukoon, so it echoes.',
      ar: 'تسكن القاف في آخر الكلمة لأجل الوقف، فتُقلقل.',
    },
  },
  {
    id: 'qalqalah-07',
    topicId: 'qalqalah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which two qualities do all the qalqalah letters share?',
      ar: 'ما الصفتان اللتان تشترك فيهما أحرف القلقلة كلها؟',
    },
    answer: { en: 'Shiddah and jahr', ar: 'الشدة والجهر' },
    distractors: {
      en: ['Shiddah and hams', 'Rakhawah and jahr', "Isti'la and itbaq"],
      ar: ['الشدة والهمس', 'الرخاوة والجهر', 'الاستعلاء والإطباق'],
    },
    explanation: {
      en: 'Shiddah stops the sound and jahr stops the breath, so the letter needs a bounce to be heard.',
      ar: 'الشدة تحبس الصوت والجهر يحبس النفس، فيحتاج الحرف إلى القلقلة ليظهر.',
    },
  },
  {
    id: 'qalqalah-08',
    topicId: 'qalqalah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'The dal in the highlighted word is read with qalqalah.',
      ar: 'تُقلقل الدال في الكلمة الملوّنة.',
    },
    ayah: { ref: '109:4', words: [4] },
    isTrue: false,
    explanation: {
      en: 'This dal merges into the ta after it, and a merged letter has no echo.',
      ar: 'هذه الدال مدغمة في التاء بعدها، والحرف المدغم لا يُقلقل.',
    },
  },
  {
    id: 'qalqalah-09',
    topicId: 'qalqalah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Qalqalah is clearer on a letter you stop on than in the middle of a word.',
      ar: 'القلقلة في الحرف الموقوف عليه أوضح منها في وسط الكلمة.',
    },
    isTrue: true,
    explanation: {
      en: 'The echo is lighter while you read on, and stronger when you stop on the letter.',
      ar: 'تكون القلقلة أخف في أثناء القراءة، وأقوى عند الوقف على الحرف.',
    },
  },
];
