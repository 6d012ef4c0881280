import type { WrittenQuestion } from '../writtenQuestion';

export const IDGHAM_NO_GHUNNAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'idgham-no-ghunnah-01',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Into which two letters does noon sakinah merge without ghunnah?',
      ar: 'ما الحرفان اللذان تُدغم فيهما النون الساكنة بغير غنة؟',
    },
    answerKeys: { en: ['ل ر'], ar: ['ل ر'] },
    explanation: {
      en: 'Before lam and ra the noon disappears, and so does its ghunnah.',
      ar: 'تذهب النون وغنتها عند اللام والراء.',
    },
  },
  {
    id: 'idgham-no-ghunnah-02',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'When tanween merges into lam, you hold a nasal sound for two counts.',
      ar: 'عند إدغام التنوين في اللام نأتي بغنة مقدارها حركتان.',
    },
    isTrue: false,
    explanation: {
      en: 'By way of ash-Shatibiyyah, merging into lam or ra has no ghunnah.',
      ar: 'الإدغام في اللام والراء بغير غنة من طريق الشاطبية.',
    },
  },
  {
    id: 'idgham-no-ghunnah-03',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters does tanween merge with no ghunnah?',
      ar: 'عند أي هذه الحروف يُدغم التنوين بغير غنة؟',
    },
    answer: { en: 'ل', ar: 'ل' },
    distractors: { en: ['م', 'ن', 'و'], ar: ['م', 'ن', 'و'] },
    explanation: {
      en: 'Lam and ra take no ghunnah. Meem, noon and waw are letters of ينمو.',
      ar: 'لا غنة مع اللام والراء، أما الميم والنون والواو فمن أحرف «ينمو».',
    },
  },
  {
    id: 'idgham-no-ghunnah-04',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'When noon sakinah merges into ra, the ra is pronounced doubled.',
      ar: 'إذا أُدغمت النون الساكنة في الراء نُطقت الراء مشددة.',
    },
    isTrue: true,
    explanation: {
      en: 'The noon turns into a ra and joins the next one, making one doubled letter.',
      ar: 'تصير النون راءً وتدخل في الراء التي بعدها، فتُنطقان حرفًا واحدًا مشددًا.',
    },
  },
  {
    id: 'idgham-no-ghunnah-05',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Counting both kinds of idgham, into how many letters does noon sakinah merge?',
      ar: 'كم عدد الأحرف التي تُدغم فيها النون الساكنة، بغنة وبغير غنة؟',
    },
    answerKeys: { en: ['6'], ar: ['٦'] },
    explanation: {
      en: 'The six letters are gathered in يرملون: four with ghunnah and two without.',
      ar: 'هي ستة يجمعها «يرملون»: أربعة بغنة، واثنان بغير غنة.',
    },
  },
  {
    id: 'idgham-no-ghunnah-06',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What do you hear where the highlighted words meet?',
      ar: 'ماذا تسمع عند التقاء الكلمتين الملوّنتين؟',
    },
    ayah: { ref: '112:4', words: [1, 2] },
    answer: { en: 'A doubled lam with no ghunnah', ar: 'لامًا مشددة بلا غنة' },
    distractors: {
      en: [
        'A doubled noon with a ghunnah',
        'A clear noon and then a lam',
        'A hidden noon and then a lam',
      ],
      ar: ['نونًا مشددة مع الغنة', 'نونًا مظهرة ثم لامًا', 'نونًا مخفاة ثم لامًا'],
    },
    explanation: {
      en: 'The noon sakinah merges completely into the lam.',
      ar: 'تُدغم النون الساكنة في اللام إدغامًا كاملًا.',
    },
  },
  {
    id: 'idgham-no-ghunnah-07',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why does the noon not merge into the ra here?',
      ar: 'لماذا لا تُدغم النون في الراء هنا؟',
    },
    ayah: { ref: '75:27', words: [1, 2] },
    answer: { en: 'A saktah separates them', ar: 'لأن بينهما سكتة' },
    distractors: {
      en: ['They are in the same word', 'The noon has a vowel', 'Ra is a throat letter'],
      ar: ['لأنهما في كلمة واحدة', 'لأن النون متحركة', 'لأن الراء حرف حلقي'],
    },
    explanation: {
      en: 'Hafs pauses briefly on the noon without a breath, and that pause prevents merging.',
      ar: 'يسكت حفص على النون سكتة لطيفة، والسكت يمنع الإدغام.',
    },
  },
  {
    id: 'idgham-no-ghunnah-08',
    topicId: 'idgham-no-ghunnah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is the merging of noon into lam called complete?',
      ar: 'لماذا يسمى إدغام النون في اللام إدغامًا كاملًا؟',
    },
    answer: { en: 'The noon and its ghunnah both go', ar: 'لذهاب النون وغنتها معًا' },
    distractors: {
      en: [
        'The noon goes but its ghunnah stays',
        'The lam goes and the noon is doubled',
        'It is held for a full six counts',
      ],
      ar: ['لذهاب النون وبقاء غنتها', 'لذهاب اللام وتشديد النون', 'لأنه يُمد ست حركات'],
    },
    explanation: {
      en: 'Merging is complete when neither the first letter nor its quality is left.',
      ar: 'يكون الإدغام كاملًا إذا ذهب الحرف الأول وصفته معًا.',
    },
  },
];
