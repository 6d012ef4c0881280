import type { WrittenQuestion } from '../writtenQuestion';

export const LAM_ALLAH_HEAVY_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'lam-allah-heavy-01',
    topicId: 'lam-allah-heavy',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'After which vowels is the lam in the name Allah heavy?',
      ar: 'بعد أي الحركات تُفخَّم لام لفظ الجلالة؟',
    },
    answer: { en: 'Fathah and dammah', ar: 'الفتحة والضمة' },
    distractors: {
      en: ['Fathah and kasrah', 'Dammah and kasrah', 'Kasrah only'],
      ar: ['الفتحة والكسرة', 'الضمة والكسرة', 'الكسرة وحدها'],
    },
    explanation: {
      en: 'It is heavy after a fathah or a dammah, and light after a kasrah.',
      ar: 'تُفخَّم بعد الفتحة والضمة، وتُرقَّق بعد الكسرة.',
    },
  },
  {
    id: 'lam-allah-heavy-02',
    topicId: 'lam-allah-heavy',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The lam in the name Allah is always heavy.',
      ar: 'لام لفظ الجلالة مفخمة دائمًا.',
    },
    isTrue: false,
    explanation: { en: 'It is light when a kasrah comes before it.', ar: 'تُرقَّق إذا سبقتها كسرة.' },
  },
  {
    id: 'lam-allah-heavy-03',
    topicId: 'lam-allah-heavy',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which vowel makes the lam of the name Allah heavy here?',
      ar: 'ما الحركة التي فُخِّمت بسببها لام لفظ الجلالة هنا؟',
    },
    ayah: { ref: '112:1', words: [1, 2] },
    answerKeys: { en: ['Fathah'], ar: ['الفتحة'] },
    explanation: {
      en: 'The word before the name ends in a fathah.',
      ar: 'الكلمة التي قبل لفظ الجلالة آخرها فتحة.',
    },
  },
  {
    id: 'lam-allah-heavy-04',
    topicId: 'lam-allah-heavy',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'When you start reading on the name Allah, its lam is heavy.',
      ar: 'إذا بدأت القراءة بلفظ الجلالة فخّمت لامه.',
    },
    isTrue: true,
    explanation: {
      en: 'You start its hamzah with a fathah, and a fathah makes the lam heavy.',
      ar: 'نبدأ بهمزة مفتوحة، واللام تُفخَّم بعد الفتح.',
    },
  },
  {
    id: 'lam-allah-heavy-05',
    topicId: 'lam-allah-heavy',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What decides whether the lam in the name Allah is heavy?',
      ar: 'ما الذي يحدد تفخيم لام لفظ الجلالة أو ترقيقها؟',
    },
    answer: { en: 'The vowel before the name', ar: 'الحركة التي قبله' },
    distractors: {
      en: [
        'The vowel on its last letter',
        'The first letter of the next word',
        'Its place in the ayah',
      ],
      ar: ['الحركة التي على آخره', 'أول حرف بعده', 'موضعه من الآية'],
    },
    explanation: {
      en: 'Only the vowel heard just before the lam matters.',
      ar: 'العبرة بالحركة التي تُنطق قبل اللام مباشرة.',
    },
  },
  {
    id: 'lam-allah-heavy-06',
    topicId: 'lam-allah-heavy',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which vowel is heard just before the name Allah when you join these words?',
      ar: 'ما الحركة التي تُنطق قبل لفظ الجلالة عند وصل هاتين الكلمتين؟',
    },
    ayah: { ref: '110:1', words: [2, 3] },
    answerKeys: { en: ['Dammah'], ar: ['الضمة'] },
    explanation: {
      en: 'The word before ends in a dammah, so the lam is heavy although the name ends in a kasrah.',
      ar: 'آخر الكلمة السابقة ضمة، فتُفخَّم اللام وإن كان آخر لفظ الجلالة مكسورًا.',
    },
  },
  {
    id: 'lam-allah-heavy-07',
    topicId: 'lam-allah-heavy',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Hafs reads every doubled lam heavy after a fathah, in any word.',
      ar: 'يفخّم حفص كل لام مشددة بعد فتحة، في أي كلمة كانت.',
    },
    isTrue: false,
    explanation: {
      en: 'For Hafs, lam is heavy only in the name Allah, including the form Allahumma.',
      ar: 'لا يفخّم حفص اللام إلا في لفظ الجلالة، ومنه «اللهم».',
    },
  },
  {
    id: 'lam-allah-heavy-08',
    topicId: 'lam-allah-heavy',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which of these letters is heavy in some places and light in others?',
      ar: 'أي هذه الحروف يُفخَّم تارة ويُرقَّق تارة؟',
    },
    answer: { en: 'ل', ar: 'ل' },
    distractors: { en: ['ق', 'م', 'ط'], ar: ['ق', 'م', 'ط'] },
    explanation: {
      en: 'Lam is light except in the name Allah after a fathah or dammah. Meem is always light, and the other two always heavy.',
      ar: 'اللام مرققة إلا في لفظ الجلالة بعد فتح أو ضم. والميم مرققة دائمًا، والقاف والطاء مفخمتان دائمًا.',
    },
  },
];
