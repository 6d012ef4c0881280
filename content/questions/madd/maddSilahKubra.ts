import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_SILAH_KUBRA_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-silah-kubra-01',
    topicId: 'madd-silah-kubra',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which letter must begin the next word for a silah to be kubra?',
      ar: 'ما الحرف الذي تبدأ به الكلمة التالية حتى تكون الصلة كبرى؟',
    },
    answerKeys: { en: ['Hamzah', "Hamzat al-qat'"], ar: ['الهمزة', 'همزة القطع'] },
    explanation: {
      en: 'A hamzah after the pronoun ha makes its silah longer.',
      ar: 'إذا جاءت همزة القطع بعد هاء الضمير طالت صلتها.',
    },
  },
  {
    id: 'madd-silah-kubra-02',
    topicId: 'madd-silah-kubra',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'By way of ash-Shatibiyyah, how long is madd silah kubra?',
      ar: 'ما مقدار مد الصلة الكبرى من طريق الشاطبية؟',
    },
    answer: { en: '4 or 5 counts', ar: '٤ أو ٥ حركات' },
    distractors: {
      en: ['2 counts', '6 counts', '2, 4 or 6 counts'],
      ar: ['حركتان', '٦ حركات', '٢ أو ٤ أو ٦ حركات'],
    },
    explanation: {
      en: 'It is held for four or five counts, like madd munfasil.',
      ar: 'تُمد أربع حركات أو خمسًا كالمد المنفصل.',
    },
  },
  {
    id: 'madd-silah-kubra-03',
    topicId: 'madd-silah-kubra',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'By way of ash-Shatibiyyah, madd silah kubra is longer than madd silah sughra.',
      ar: 'الصلة الكبرى أطول من الصلة الصغرى من طريق الشاطبية.',
    },
    isTrue: true,
    explanation: {
      en: 'Kubra is four or five counts, and sughra is two.',
      ar: 'الكبرى أربع حركات أو خمس، والصغرى حركتان.',
    },
  },
  {
    id: 'madd-silah-kubra-04',
    topicId: 'madd-silah-kubra',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which madd has the same cause and length as madd silah kubra?',
      ar: 'أي مد يوافق الصلة الكبرى في السبب والمقدار؟',
    },
    answer: { en: 'Madd munfasil', ar: 'المد المنفصل' },
    distractors: {
      en: ['Madd badal', 'Madd lazim kalimi', "Madd 'iwad"],
      ar: ['مد البدل', 'المد اللازم الكلمي', 'مد العوض'],
    },
    explanation: {
      en: 'In both, a madd at the end of one word meets a hamzah at the start of the next.',
      ar: 'في كليهما مد في آخر كلمة، وبعده همزة في أول الكلمة التالية.',
    },
  },
  {
    id: 'madd-silah-kubra-05',
    topicId: 'madd-silah-kubra',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'How do you stop on the highlighted word?', ar: 'كيف تقف على الكلمة الملوّنة؟' },
    ayah: { ref: '104:3', words: [2] },
    answer: { en: 'With a sukoon on the ha', ar: 'بهاء ساكنة بلا صلة' },
    distractors: {
      en: ['With a waw of 2 counts', 'With a waw of 4 or 5 counts', 'With an alif of 2 counts'],
      ar: ['بواو تُمد حركتين', 'بواو تُمد أربع حركات أو خمسًا', 'بألف تُمد حركتين'],
    },
    explanation: {
      en: 'Silah exists only when you continue. When you stop, the ha takes a sukoon.',
      ar: 'الصلة لا تكون إلا في الوصل، فإذا وقفنا سكنت الهاء.',
    },
  },
  {
    id: 'madd-silah-kubra-06',
    topicId: 'madd-silah-kubra',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Joining the highlighted words gives a madd silah kubra.',
      ar: 'في وصل الكلمتين الملوّنتين مد صلة كبرى.',
    },
    ayah: { ref: '111:2', words: [3, 4] },
    isTrue: false,
    explanation: {
      en: 'The next word begins with waw, not hamzah, so the silah is sughra.',
      ar: 'الكلمة التالية تبدأ بواو لا بهمزة، فالصلة صغرى.',
    },
  },
  {
    id: 'madd-silah-kubra-07',
    topicId: 'madd-silah-kubra',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Hafs lengthens every pronoun ha before a hamzah, even when the letter before it has a sukoon.',
      ar: 'يمد حفص كل هاء ضمير بعدها همزة، ولو كان ما قبلها ساكنًا.',
    },
    isTrue: false,
    explanation: {
      en: 'Silah kubra also needs a vowel on the letter before the ha.',
      ar: 'يُشترط في الصلة الكبرى أيضًا أن يتحرك ما قبل الهاء.',
    },
  },
  {
    id: 'madd-silah-kubra-08',
    topicId: 'madd-silah-kubra',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'How does the mushaf show that a silah is kubra?',
      ar: 'كيف يدل المصحف على أن الصلة كبرى؟',
    },
    answer: { en: 'A madd sign over the small letter', ar: 'بعلامة مد فوق الحرف الصغير' },
    distractors: {
      en: [
        'A shaddah over the pronoun ha',
        'A round zero over the small letter',
        'A small meem over the pronoun ha',
      ],
      ar: ['بشدة فوق هاء الضمير', 'بصفر مستدير فوق الحرف الصغير', 'بميم صغيرة فوق هاء الضمير'],
    },
    explanation: {
      en: 'The wavy madd sign marks a madd that is longer than two counts.',
      ar: 'علامة المد تدل على زيادته على حركتين.',
    },
  },
];
