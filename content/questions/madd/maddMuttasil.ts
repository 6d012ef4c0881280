import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_MUTTASIL_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-muttasil-01',
    topicId: 'madd-muttasil',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What follows the madd letter in madd muttasil?',
      ar: 'ماذا يأتي بعد حرف المد في المد المتصل؟',
    },
    answer: { en: 'A hamzah in the same word', ar: 'همزة في الكلمة نفسها' },
    distractors: {
      en: ['A hamzah in the next word', 'A shaddah in the same word', 'A sukoon from stopping'],
      ar: ['همزة في الكلمة التالية', 'شدة في الكلمة نفسها', 'سكون بسبب الوقف'],
    },
    explanation: {
      en: 'Muttasil means joined: the madd letter and the hamzah are in one word.',
      ar: 'سُمّي متصلًا لاجتماع حرف المد والهمزة في كلمة واحدة.',
    },
  },
  {
    id: 'madd-muttasil-02',
    topicId: 'madd-muttasil',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'By way of ash-Shatibiyyah, how long is madd muttasil when you continue?',
      ar: 'ما مقدار المد المتصل في الوصل من طريق الشاطبية؟',
    },
    answer: { en: '4 or 5 counts', ar: '٤ أو ٥ حركات' },
    distractors: {
      en: ['2 counts', '6 counts', '2, 4 or 6 counts'],
      ar: ['حركتان', '٦ حركات', '٢ أو ٤ أو ٦ حركات'],
    },
    explanation: {
      en: 'Hafs holds it for four or five counts.',
      ar: 'يمده حفص أربع حركات أو خمسًا.',
    },
  },
  {
    id: 'madd-muttasil-03',
    topicId: 'madd-muttasil',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Madd muttasil may be shortened to two counts when you read quickly.',
      ar: 'يجوز قصر المد المتصل على حركتين عند الإسراع في القراءة.',
    },
    isTrue: false,
    explanation: {
      en: 'It must be longer than the natural madd at every speed.',
      ar: 'تجب زيادته على المد الطبيعي مهما كانت سرعة القراءة.',
    },
  },
  {
    id: 'madd-muttasil-04',
    topicId: 'madd-muttasil',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter makes the madd in the highlighted word longer than two counts?',
      ar: 'ما الحرف الذي زاد بسببه المد في الكلمة الملوّنة على حركتين؟',
    },
    ayah: { ref: '110:1', words: [1] },
    answerKeys: { en: ['Hamzah'], ar: ['الهمزة'] },
    explanation: {
      en: 'A hamzah follows the alif in the same word.',
      ar: 'جاءت الهمزة بعد الألف في الكلمة نفسها.',
    },
  },
  {
    id: 'madd-muttasil-05',
    topicId: 'madd-muttasil',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Madd muttasil stays long whether you stop on the word or continue.',
      ar: 'يبقى المد المتصل في الوقف والوصل.',
    },
    isTrue: true,
    explanation: {
      en: 'Its hamzah is in the same word, so stopping does not remove the cause.',
      ar: 'همزته في الكلمة نفسها، فلا يزول سببه بالوقف.',
    },
  },
  {
    id: 'madd-muttasil-06',
    topicId: 'madd-muttasil',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Why is madd muttasil called wajib, meaning obligatory?',
      ar: 'لماذا كان حكم المد المتصل الوجوب؟',
    },
    answer: { en: 'All the reciters lengthen it', ar: 'لاتفاق القراء على زيادة مده' },
    distractors: {
      en: [
        'All the reciters give it six counts',
        'It comes in every surah',
        'You must stop after it',
      ],
      ar: ['لاتفاق القراء على مده ست حركات', 'لوروده في جميع السور', 'لوجوب الوقف بعده'],
    },
    explanation: {
      en: 'All make it longer than two counts, although they differ on how much longer.',
      ar: 'اتفق القراء على زيادته على حركتين، وإن اختلفوا في مقدار الزيادة.',
    },
  },
  {
    id: 'madd-muttasil-07',
    topicId: 'madd-muttasil',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'The first madd in the highlighted word comes before a hamzah. Which madd is it?',
      ar: 'المد الأول في الكلمة الملوّنة بعده همزة. ما نوعه؟',
    },
    ayah: { ref: '109:1', words: [1] },
    answer: { en: 'Madd munfasil', ar: 'المد المنفصل' },
    distractors: {
      en: ['Madd muttasil', 'Madd badal', 'Madd lazim kalimi'],
      ar: ['المد المتصل', 'مد البدل', 'المد اللازم الكلمي'],
    },
    explanation: {
      en: 'The “ya” of calling is a word of its own, although the mushaf joins it to the next.',
      ar: '«يا» النداء كلمة مستقلة وإن وُصلت بما بعدها في الرسم، فالمد منفصل.',
    },
  },
  {
    id: 'madd-muttasil-08',
    topicId: 'madd-muttasil',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'When you stop on a hamzah that ends the word, madd muttasil may also be held for six counts.',
      ar: 'يجوز مد المتصل ست حركات إذا وقفنا بالسكون على همزته المتطرفة.',
    },
    isTrue: true,
    explanation: {
      en: 'Stopping gives the hamzah a sukoon, a second cause, so four, five or six counts are allowed.',
      ar: 'اجتمع الهمز والسكون العارض، فجاز مده أربع حركات أو خمسًا أو ستًّا.',
    },
  },
];
