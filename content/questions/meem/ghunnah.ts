import type { WrittenQuestion } from '../writtenQuestion';

export const GHUNNAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'ghunnah-01',
    topicId: 'ghunnah',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which two letters are always held with a ghunnah when they have a shaddah?',
      ar: 'ما الحرفان اللذان تجب فيهما الغنة إذا شُدّدا؟',
    },
    answerKeys: { en: ['ن م'], ar: ['ن م'] },
    explanation: {
      en: 'Noon and meem are the two nasal letters.',
      ar: 'النون والميم هما حرفا الغنة.',
    },
  },
  {
    id: 'ghunnah-02',
    topicId: 'ghunnah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'How long is the ghunnah of a noon with a shaddah?',
      ar: 'ما مقدار غنة النون المشددة؟',
    },
    answer: { en: '2 counts', ar: 'حركتان' },
    distractors: {
      en: ['1 count', '4 counts', '6 counts'],
      ar: ['حركة واحدة', '٤ حركات', '٦ حركات'],
    },
    explanation: {
      en: 'A doubled noon or meem is held for two counts.',
      ar: 'تُغَنّ النون والميم المشددتان بمقدار حركتين.',
    },
  },
  {
    id: 'ghunnah-03',
    topicId: 'ghunnah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Every letter with a shaddah is read with a ghunnah.',
      ar: 'كل حرف مشدد يُقرأ بغنة.',
    },
    isTrue: false,
    explanation: {
      en: 'A shaddah brings a ghunnah of its own only on noon and meem.',
      ar: 'لا تجب الغنة بسبب التشديد إلا في النون والميم.',
    },
  },
  {
    id: 'ghunnah-04',
    topicId: 'ghunnah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The ghunnah of a doubled noon is still held when you stop on it.',
      ar: 'تبقى غنة النون المشددة عند الوقف عليها.',
    },
    isTrue: true,
    explanation: {
      en: 'It is held for two counts whether you stop or continue.',
      ar: 'الغنة ثابتة بمقدار حركتين في الوصل والوقف.',
    },
  },
  {
    id: 'ghunnah-05',
    topicId: 'ghunnah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What happens to a correct ghunnah if you pinch your nose?',
      ar: 'ماذا يحدث للغنة الصحيحة إذا أمسكت أنفك؟',
    },
    answer: { en: 'It is cut off', ar: 'ينقطع صوتها' },
    distractors: {
      en: ['It gets longer', 'It stays the same', 'It whistles'],
      ar: ['يطول زمنها', 'تبقى كما هي', 'تصير صفيرًا'],
    },
    explanation: {
      en: 'The ghunnah comes out through the nose, so closing the nose stops it.',
      ar: 'الغنة تخرج من الخيشوم، فإذا أُغلق الأنف انقطعت.',
    },
  },
  {
    id: 'ghunnah-06',
    topicId: 'ghunnah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter of the highlighted word is held with a ghunnah?',
      ar: 'ما الحرف الذي يُغَنّ في الكلمة الملوّنة؟',
    },
    ayah: { ref: '78:1', words: [0] },
    answerKeys: { en: ['م'], ar: ['م'] },
    explanation: {
      en: 'The meem has a shaddah, so it is held in the nose for two counts.',
      ar: 'الميم مشددة، فتُغَنّ بمقدار حركتين.',
    },
  },
  {
    id: 'ghunnah-07',
    topicId: 'ghunnah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'In which of these is the ghunnah fullest?',
      ar: 'في أي هذه الحالات تكون الغنة أكمل؟',
    },
    answer: { en: 'Noon with a shaddah', ar: 'النون المشددة' },
    distractors: {
      en: ['Noon with only a fathah', "Noon sakinah before 'ayn", 'Meem sakinah before ta'],
      ar: ['النون المفتوحة المخففة', 'النون الساكنة قبل العين', 'الميم الساكنة قبل التاء'],
    },
    explanation: {
      en: 'The ghunnah is full in a doubled letter. A clear or vowelled one has only a trace of it.',
      ar: 'تكمل الغنة في المشدد، أما المظهر والمتحرك ففيهما أصل الغنة فقط.',
    },
  },
  {
    id: 'ghunnah-08',
    topicId: 'ghunnah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: { en: 'What is a noon with a shaddah made of?', ar: 'ممّ تتكون النون المشددة؟' },
    answer: { en: 'A noon with sukoon, then one with a vowel', ar: 'نون ساكنة ثم نون متحركة' },
    distractors: {
      en: [
        'A noon with a vowel, then one with sukoon',
        'Two noons that both have a vowel',
        'A noon with a vowel, then a madd letter',
      ],
      ar: ['نون متحركة ثم نون ساكنة', 'نونين متحركتين متتاليتين', 'نون متحركة ثم حرف مد'],
    },
    explanation: {
      en: 'A doubled letter is two letters: the first has a sukoon and the second has the vowel.',
      ar: 'الحرف المشدد حرفان: أولهما ساكن والثاني متحرك.',
    },
  },
];
