import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_LEEN_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-leen-01',
    topicId: 'madd-leen',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which two letters can be held in madd leen?',
      ar: 'ما الحرفان اللذان يقع فيهما مد اللين؟',
    },
    answerKeys: { en: ['و ي'], ar: ['و ي'] },
    explanation: {
      en: 'They are waw and ya, when they have a sukoon and follow a fathah.',
      ar: 'هما الواو والياء إذا سكنتا وانفتح ما قبلهما.',
    },
  },
  {
    id: 'madd-leen-02',
    topicId: 'madd-leen',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What comes before the waw or ya in madd leen?',
      ar: 'ماذا يسبق الواو أو الياء في مد اللين؟',
    },
    answer: { en: 'A fathah', ar: 'فتحة' },
    distractors: { en: ['A dammah', 'A kasrah', 'A sukoon'], ar: ['ضمة', 'كسرة', 'سكون'] },
    explanation: {
      en: 'A fathah before waw or ya sakinah gives the soft sounds “aw” and “ay”.',
      ar: 'حرف اللين واو أو ياء ساكنة قبلها فتحة.',
    },
  },
  {
    id: 'madd-leen-03',
    topicId: 'madd-leen',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Stopping on the highlighted word gives a madd leen.',
      ar: 'في الوقف على الكلمة الملوّنة مد لين.',
    },
    ayah: { ref: '106:3', words: [3] },
    isTrue: true,
    explanation: {
      en: 'Its ya has a sukoon after a fathah, and you stop on the next letter.',
      ar: 'ياؤها ساكنة بعد فتحة، وقد وقفنا على الحرف الذي يليها.',
    },
  },
  {
    id: 'madd-leen-04',
    topicId: 'madd-leen',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which choice gives all the lengths allowed for madd leen when stopping?',
      ar: 'أي اختيار يجمع كل الأوجه الجائزة في مد اللين عند الوقف؟',
    },
    answer: { en: '2, 4 or 6 counts', ar: '٢ أو ٤ أو ٦ حركات' },
    distractors: {
      en: ['4 or 5 counts', '1, 3 or 5 counts', '6 counts'],
      ar: ['٤ أو ٥ حركات', '١ أو ٣ أو ٥ حركات', '٦ حركات'],
    },
    explanation: {
      en: "Like madd 'arid, it may be two, four or six counts.",
      ar: 'يجوز فيه حركتان أو أربع أو ست، كالمد العارض للسكون.',
    },
  },
  {
    id: 'madd-leen-05',
    topicId: 'madd-leen',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The waw in the highlighted word may be held for four counts while you read on.',
      ar: 'يجوز مد الواو في الكلمة الملوّنة أربع حركات في حال الوصل.',
    },
    ayah: { ref: '1:4', words: [1] },
    isTrue: false,
    explanation: {
      en: 'This soft letter is lengthened only if you stop on the word.',
      ar: 'لا يُمد حرف اللين هنا إلا إذا وقفنا على الكلمة.',
    },
  },
  {
    id: 'madd-leen-06',
    topicId: 'madd-leen',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'You stop on a word whose last letter follows a ya sakinah, with a kasrah before the ya. Which madd is this?',
      ar: 'وقفت على كلمة قبل آخرها ياء ساكنة مكسور ما قبلها. ما نوع المد؟',
    },
    answer: { en: "Madd 'arid lis-sukoon", ar: 'المد العارض للسكون' },
    distractors: {
      en: ['Madd leen', 'Madd lazim kalimi', 'Madd silah sughra'],
      ar: ['مد اللين', 'المد اللازم الكلمي', 'مد الصلة الصغرى'],
    },
    explanation: {
      en: "After a kasrah the ya is a madd letter, so this is madd 'arid. Madd leen needs a fathah.",
      ar: 'الياء بعد الكسرة حرف مد، فالمد عارض للسكون. أما مد اللين فشرطه الفتحة.',
    },
  },
  {
    id: 'madd-leen-07',
    topicId: 'madd-leen',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: "In one reading, madd leen should not be longer than madd 'arid.",
      ar: 'لا يزيد مد اللين على المد العارض للسكون في القراءة الواحدة.',
    },
    isTrue: true,
    explanation: {
      en: "Leen is the weaker of the two, so it is equal to madd 'arid or shorter.",
      ar: 'اللين أضعف من العارض، فيساويه أو ينقص عنه.',
    },
  },
  {
    id: 'madd-leen-08',
    topicId: 'madd-leen',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is there no madd leen when you stop on the highlighted word?',
      ar: 'لماذا لا يوجد مد لين عند الوقف على الكلمة الملوّنة؟',
    },
    ayah: { ref: '105:3', words: [1] },
    answer: {
      en: 'The letter after the ya keeps its vowel',
      ar: 'لأن الحرف الذي بعد الياء يبقى متحركًا',
    },
    distractors: {
      en: [
        'The letter before the ya has a kasrah',
        'The ya has a vowel of its own',
        'The word is not at the end of the ayah',
      ],
      ar: [
        'لأن الحرف الذي قبل الياء مكسور',
        'لأن الياء نفسها متحركة',
        'لأن الكلمة ليست في آخر الآية',
      ],
    },
    explanation: {
      en: 'The sukoon of stopping must come straight after the soft letter. Here a ha with a vowel is in between.',
      ar: 'شرطه أن يلي حرفَ اللين الحرفُ الموقوف عليه مباشرة، وهنا بينهما هاء متحركة.',
    },
  },
  {
    id: 'madd-leen-09',
    topicId: 'madd-leen',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What does the word leen mean?', ar: 'ما معنى «اللين»؟' },
    answer: { en: 'Softness', ar: 'السهولة' },
    distractors: { en: ['Heaviness', 'Echo', 'Hiding'], ar: ['التفخيم', 'الاضطراب', 'الستر'] },
    explanation: {
      en: 'The two soft letters come out gently, with no effort.',
      ar: 'سُمّي حرفا اللين بذلك لأنهما يخرجان بسهولة من غير كلفة.',
    },
  },
  {
    id: 'madd-leen-10',
    topicId: 'madd-leen',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Madd leen needs a hamzah after the waw or ya.',
      ar: 'يُشترط في مد اللين أن تأتي همزة بعد الواو أو الياء.',
    },
    isTrue: false,
    explanation: {
      en: 'For Hafs its cause is the sukoon of the letter that you stop on.',
      ar: 'سببه عند حفص سكون الحرف الذي نقف عليه.',
    },
  },
  {
    id: 'madd-leen-11',
    topicId: 'madd-leen',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'You stop on the highlighted word. Which letter may be lengthened?',
      ar: 'إذا وقفت على الكلمة الملوّنة، فما الحرف الذي يجوز مده؟',
    },
    ayah: { ref: '106:4', words: [6] },
    answerKeys: { en: ['و'], ar: ['و'] },
    explanation: {
      en: 'The waw has a sukoon after a fathah, and you stop on the fa after it.',
      ar: 'الواو ساكنة بعد فتحة، وقد وقفنا على الفاء بعدها.',
    },
  },
  {
    id: 'madd-leen-12',
    topicId: 'madd-leen',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Stopping on the highlighted word gives a madd leen.',
      ar: 'في الوقف على الكلمة الملوّنة مد لين.',
    },
    ayah: { ref: '107:5', words: [4] },
    isTrue: false,
    explanation: {
      en: "Its waw follows a dammah, so it is a madd letter, and stopping gives a madd 'arid.",
      ar: 'واوها بعد ضمة، فهي حرف مد، والمد عند الوقف عارض للسكون.',
    },
  },
];
