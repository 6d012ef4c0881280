import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_LAZIM_HARFI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-lazim-harfi-01',
    topicId: 'madd-lazim-harfi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Where is madd lazim harfi found?', ar: 'أين يقع المد اللازم الحرفي؟' },
    answer: { en: 'In the letters that open some surahs', ar: 'في الحروف المقطعة أوائل السور' },
    distractors: {
      en: [
        'In the last word of every long surah',
        'In the pronoun ha before a hamzah',
        'In any word that has a shaddah',
      ],
      ar: [
        'في الكلمات الأخيرة من السور الطوال',
        'في هاء الضمير قبل الهمزة',
        'في كل كلمة فيها حرف مشدد',
      ],
    },
    explanation: {
      en: 'It occurs only in the names of the separate letters at the start of some surahs.',
      ar: 'لا يقع إلا في هجاء الحروف المقطعة التي تُفتتح بها بعض السور.',
    },
  },
  {
    id: 'madd-lazim-harfi-02',
    topicId: 'madd-lazim-harfi',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'For how many counts is the highlighted letter held?',
      ar: 'كم حركة يُمد الحرف الملوّن؟',
    },
    ayah: { ref: '50:1', words: [0] },
    answerKeys: { en: ['6 counts'], ar: ['٦ حركات'] },
    explanation: {
      en: 'Its name, qaf, has a madd letter followed by a permanent sukoon.',
      ar: 'هجاؤه «قاف»: حرف مد بعده سكون أصلي، فيُمد ست حركات.',
    },
  },
  {
    id: 'madd-lazim-harfi-03',
    topicId: 'madd-lazim-harfi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The separate letters that open some surahs are read by their names.',
      ar: 'تُقرأ الحروف المقطعة في أوائل السور بأسمائها.',
    },
    isTrue: true,
    explanation: {
      en: 'You say “alif, lam, meem”, and do not join them into a word.',
      ar: 'نقول: «ألف، لام، ميم»، ولا نقرؤها كلمة واحدة.',
    },
  },
  {
    id: 'madd-lazim-harfi-04',
    topicId: 'madd-lazim-harfi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The separate letters that open some surahs are all held for six counts.',
      ar: 'كل حرف من الحروف المقطعة يُمد ست حركات.',
    },
    isTrue: false,
    explanation: {
      en: 'The letters of حي طهر take two counts, and alif has no madd.',
      ar: 'أحرف «حي طهر» تُمد حركتين، والألف لا مد فيها.',
    },
  },
  {
    id: 'madd-lazim-harfi-05',
    topicId: 'madd-lazim-harfi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which phrase gathers the opening letters that take madd lazim?',
      ar: 'أي عبارة تجمع حروف الفواتح التي تُمد مدًّا لازمًا؟',
    },
    answer: { en: 'نقص عسلكم', ar: 'نقص عسلكم' },
    distractors: { en: ['حي طهر', 'خص ضغط قظ', 'يرملون'], ar: ['حي طهر', 'خص ضغط قظ', 'يرملون'] },
    explanation: {
      en: 'The eight letters are gathered in نقص عسلكم.',
      ar: 'هي ثمانية أحرف يجمعها «نقص عسلكم».',
    },
  },
  {
    id: 'madd-lazim-harfi-06',
    topicId: 'madd-lazim-harfi',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: "How many of the opening letters take madd lazim, counting 'ayn?",
      ar: 'كم عدد حروف الفواتح التي تُمد مدًّا لازمًا، ومنها العين؟',
    },
    answerKeys: { en: ['8'], ar: ['٨'] },
    explanation: {
      en: 'They are the eight letters of نقص عسلكم.',
      ar: 'هي أحرف «نقص عسلكم» الثمانية.',
    },
  },
  {
    id: 'madd-lazim-harfi-07',
    topicId: 'madd-lazim-harfi',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which of these three opening letters has no madd at all?',
      ar: 'أي هذه الأحرف الثلاثة لا مد فيه أصلًا؟',
    },
    ayah: { ref: '2:1', words: [0] },
    answerKeys: { en: ['ا'], ar: ['ا'] },
    explanation: {
      en: 'The name “alif” has no madd letter in it.',
      ar: 'هجاء «ألف» ليس فيه حرف مد.',
    },
  },
  {
    id: 'madd-lazim-harfi-08',
    topicId: 'madd-lazim-harfi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'How long is each of these two opening letters held?',
      ar: 'كم يُمد كل حرف من هذين الحرفين؟',
    },
    ayah: { ref: '20:1', words: [0] },
    answer: { en: '2 counts', ar: 'حركتان' },
    distractors: {
      en: ['4 counts', '4 or 5 counts', '6 counts'],
      ar: ['٤ حركات', '٤ أو ٥ حركات', '٦ حركات'],
    },
    explanation: {
      en: 'Both are letters of حي طهر. Their names end in the madd letter, with no sukoon after it.',
      ar: 'كلاهما من أحرف «حي طهر»، وهجاؤها حرفان ليس بعد المد فيهما سكون.',
    },
  },
  {
    id: 'madd-lazim-harfi-09',
    topicId: 'madd-lazim-harfi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The second of these opening letters is held longer than the first.',
      ar: 'الحرف الثاني من هذين الحرفين أطول مدًّا من الأول.',
    },
    ayah: { ref: '36:1', words: [0] },
    isTrue: true,
    explanation: {
      en: 'Ya takes two counts. Seen ends in a sukoon, so it takes six.',
      ar: 'الياء تُمد حركتين، والسين آخر هجائها ساكن فتُمد ستًّا.',
    },
  },
  {
    id: 'madd-lazim-harfi-10',
    topicId: 'madd-lazim-harfi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Both of these opening letters are held for six counts.',
      ar: 'يُمد كل من هذين الحرفين ست حركات.',
    },
    ayah: { ref: '40:1', words: [0] },
    isTrue: false,
    explanation: {
      en: 'Only the meem is six counts. The first letter is one of حي طهر, so it is two.',
      ar: 'الميم وحدها تُمد ست حركات، أما الحاء فمن «حي طهر» وتُمد حركتين.',
    },
  },
  {
    id: 'madd-lazim-harfi-11',
    topicId: 'madd-lazim-harfi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: { en: 'Which kind of madd lazim is in the lam?', ar: 'ما نوع المد اللازم في اللام؟' },
    ayah: { ref: '2:1', words: [0] },
    answer: { en: 'Harfi muthaqqal', ar: 'حرفي مثقل' },
    distractors: {
      en: ['Harfi mukhaffaf', 'Kalimi muthaqqal', 'Kalimi mukhaffaf'],
      ar: ['حرفي مخفف', 'كلمي مثقل', 'كلمي مخفف'],
    },
    explanation: {
      en: 'The name “lam” ends in a meem that merges into the next meem, so it is muthaqqal.',
      ar: 'آخر هجاء «لام» ميم تُدغم في الميم بعدها، فهو حرفي مثقل.',
    },
  },
  {
    id: 'madd-lazim-harfi-12',
    topicId: 'madd-lazim-harfi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which kind of madd lazim is in the highlighted letter?',
      ar: 'ما نوع المد اللازم في الحرف الملوّن؟',
    },
    ayah: { ref: '50:1', words: [0] },
    answer: { en: 'Harfi mukhaffaf', ar: 'حرفي مخفف' },
    distractors: {
      en: ['Harfi muthaqqal', 'Kalimi muthaqqal', 'Kalimi mukhaffaf'],
      ar: ['حرفي مثقل', 'كلمي مثقل', 'كلمي مخفف'],
    },
    explanation: {
      en: 'The end of the name “qaf” does not merge into anything, so it is mukhaffaf.',
      ar: 'آخر هجاء «قاف» لا يُدغم فيما بعده، فهو حرفي مخفف.',
    },
  },
  {
    id: 'madd-lazim-harfi-13',
    topicId: 'madd-lazim-harfi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: "By way of ash-Shatibiyyah, which choice gives all the lengths allowed for the 'ayn?",
      ar: 'أي اختيار يجمع الأوجه الجائزة في مد العين من طريق الشاطبية؟',
    },
    ayah: { ref: '19:1', words: [0] },
    answer: { en: '4 or 6 counts', ar: '٤ أو ٦ حركات' },
    distractors: {
      en: ['4 or 5 counts', '2 or 6 counts', '2 counts'],
      ar: ['٤ أو ٥ حركات', '٢ أو ٦ حركات', 'حركتان'],
    },
    explanation: {
      en: "The middle of the name “'ayn” is a soft letter, so it may be four or six counts.",
      ar: 'وسط هجاء «عين» حرف لين، فيجوز فيه أربع حركات أو ست.',
    },
  },
  {
    id: 'madd-lazim-harfi-14',
    topicId: 'madd-lazim-harfi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You join this ayah to the next. Which choice gives all the lengths allowed for the meem?',
      ar: 'إذا وصلت هذه الآية بالتي بعدها، فأي اختيار يجمع الأوجه الجائزة في مد الميم؟',
    },
    ayah: { ref: '3:1', words: [0] },
    answer: { en: '2 or 6 counts', ar: '٢ أو ٦ حركات' },
    distractors: {
      en: ['4 or 6 counts', '4 or 5 counts', '4 counts'],
      ar: ['٤ أو ٦ حركات', '٤ أو ٥ حركات', '٤ حركات'],
    },
    explanation: {
      en: 'The meem takes a fathah for joining. It is six counts by its original sukoon, or two by its new vowel.',
      ar: 'تُفتح الميم للوصل، فتُمد ستًّا نظرًا إلى سكونها الأصلي، أو حركتين نظرًا إلى الحركة العارضة.',
    },
  },
  {
    id: 'madd-lazim-harfi-15',
    topicId: 'madd-lazim-harfi',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: 'Write the five opening letters that are held for only two counts.',
      ar: 'اكتب حروف الفواتح الخمسة التي تُمد حركتين فقط.',
    },
    answerKeys: { en: ['ح ي ط ه ر'], ar: ['ح ي ط ه ر'] },
    explanation: {
      en: 'They are gathered in حي طهر. Each name is read as two letters, with no final sukoon.',
      ar: 'يجمعها «حي طهر»، وهجاء كل منها حرفان ثانيهما حرف مد.',
    },
  },
];
