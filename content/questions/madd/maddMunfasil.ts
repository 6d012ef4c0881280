import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_MUNFASIL_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-munfasil-01',
    topicId: 'madd-munfasil',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What follows the madd letter in madd munfasil?',
      ar: 'ماذا يأتي بعد حرف المد في المد المنفصل؟',
    },
    answer: { en: 'A hamzah in the next word', ar: 'همزة في الكلمة التالية' },
    distractors: {
      en: ['A hamzah in the same word', 'A shaddah in the same word', 'A sukoon from stopping'],
      ar: ['همزة في الكلمة نفسها', 'شدة في الكلمة نفسها', 'سكون بسبب الوقف'],
    },
    explanation: {
      en: 'Munfasil means separated: the madd letter ends one word and the hamzah begins the next.',
      ar: 'سُمّي منفصلًا لأن حرف المد في آخر كلمة والهمزة في أول التي تليها.',
    },
  },
  {
    id: 'madd-munfasil-02',
    topicId: 'madd-munfasil',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'By way of ash-Shatibiyyah, how long does Hafs hold madd munfasil?',
      ar: 'ما مقدار المد المنفصل لحفص من طريق الشاطبية؟',
    },
    answer: { en: '4 or 5 counts', ar: '٤ أو ٥ حركات' },
    distractors: {
      en: ['2 counts', '6 counts', '2, 4 or 6 counts'],
      ar: ['حركتان', '٦ حركات', '٢ أو ٤ أو ٦ حركات'],
    },
    explanation: {
      en: 'By this route it is four or five counts. Two counts belongs to other routes.',
      ar: 'يُمد من هذا الطريق أربع حركات أو خمسًا، أما القصر فمن طرق أخرى.',
    },
  },
  {
    id: 'madd-munfasil-03',
    topicId: 'madd-munfasil',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Madd munfasil happens only when you join the two words.',
      ar: 'لا يكون المد المنفصل إلا عند وصل الكلمتين.',
    },
    isTrue: true,
    explanation: {
      en: 'Its cause is the hamzah of the next word, which you reach only by continuing.',
      ar: 'سببه همزة الكلمة التالية، ولا نصل إليها إلا بالوصل.',
    },
  },
  {
    id: 'madd-munfasil-04',
    topicId: 'madd-munfasil',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'If you stop on the highlighted word, for how many counts is its last alif held?',
      ar: 'إذا وقفت على الكلمة الملوّنة، فكم حركة تمد ألفها الأخيرة؟',
    },
    ayah: { ref: '108:1', words: [0] },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'Stopping separates it from the hamzah, so it returns to a natural madd.',
      ar: 'بالوقف يزول سبب المد، فيعود طبيعيًّا.',
    },
  },
  {
    id: 'madd-munfasil-05',
    topicId: 'madd-munfasil',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Hamzat al-wasl at the start of the next word causes madd munfasil.',
      ar: 'همزة الوصل في أول الكلمة التالية تسبب مدًّا منفصلًا.',
    },
    isTrue: false,
    explanation: {
      en: 'Hamzat al-wasl is dropped when joining, and the madd letter before it is dropped too.',
      ar: 'همزة الوصل تسقط في الوصل، ويسقط معها حرف المد الذي قبلها.',
    },
  },
  {
    id: 'madd-munfasil-06',
    topicId: 'madd-munfasil',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Once you choose a length for madd munfasil, you keep to it throughout that reading.',
      ar: 'إذا اخترت مقدارًا للمد المنفصل التزمت به في قراءتك كلها.',
    },
    isTrue: true,
    explanation: {
      en: 'Madds of the same kind are kept equal in one reading.',
      ar: 'نسوّي بين المدود التي من نوع واحد في القراءة الواحدة.',
    },
  },
  {
    id: 'madd-munfasil-07',
    topicId: 'madd-munfasil',
    difficulty: 'hard',
    type: 'mcq',
    prompt: { en: 'Which madd is in the highlighted word?', ar: 'ما نوع المد في الكلمة الملوّنة؟' },
    ayah: { ref: '69:19', words: [6] },
    answer: { en: 'Madd muttasil', ar: 'المد المتصل' },
    distractors: {
      en: ['Madd munfasil', 'Madd lazim kalimi', 'Madd badal'],
      ar: ['المد المنفصل', 'المد اللازم الكلمي', 'مد البدل'],
    },
    explanation: {
      en: 'Here the ha is part of the word itself, not the “ha” of drawing attention, so the hamzah is in the same word.',
      ar: 'الهاء هنا من أصل الكلمة وليست للتنبيه، فحرف المد والهمزة في كلمة واحدة.',
    },
  },
  {
    id: 'madd-munfasil-08',
    topicId: 'madd-munfasil',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: "Why is madd munfasil called ja'iz, meaning permitted?",
      ar: 'لماذا كان حكم المد المنفصل الجواز؟',
    },
    answer: {
      en: 'Some reciters shorten it and others lengthen it',
      ar: 'لأن من القراء من يقصره ومنهم من يمده',
    },
    distractors: {
      en: [
        'Its madd letter may be left out altogether',
        'The hamzah after it may be left out altogether',
        'It may be held for as long as the breath lasts',
      ],
      ar: [
        'لأنه يجوز حذف حرف المد منه في النطق',
        'لأنه يجوز حذف الهمزة التي تأتي بعده',
        'لأنه يجوز مده بقدر ما يتسع له النفس',
      ],
    },
    explanation: {
      en: 'The reciters differ over lengthening it, unlike madd muttasil, which all of them lengthen.',
      ar: 'اختلف القراء في مده وقصره، بخلاف المتصل الذي اتفقوا على مده.',
    },
  },
];
