import type { WrittenQuestion } from '../writtenQuestion';

export const LAM_ALLAH_LIGHT_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'lam-allah-light-01',
    topicId: 'lam-allah-light',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'After which vowel is the lam in the name Allah light?',
      ar: 'بعد أي حركة تُرقَّق لام لفظ الجلالة؟',
    },
    answerKeys: { en: ['Kasrah'], ar: ['الكسرة'] },
    explanation: {
      en: 'A kasrah before the name makes its lam light.',
      ar: 'تُرقَّق اللام إذا سبقت لفظَ الجلالة كسرة.',
    },
  },
  {
    id: 'lam-allah-light-02',
    topicId: 'lam-allah-light',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'When you join the highlighted words, the lam in the name Allah is light.',
      ar: 'عند وصل الكلمتين الملوّنتين تُرقَّق لام لفظ الجلالة.',
    },
    ayah: { ref: '1:1', words: [0, 1] },
    isTrue: true,
    explanation: {
      en: 'The word before the name ends in a kasrah.',
      ar: 'الكلمة التي قبل لفظ الجلالة آخرها كسرة.',
    },
  },
  {
    id: 'lam-allah-light-03',
    topicId: 'lam-allah-light',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'How does Hafs read lam in words other than Allah and Allahumma?',
      ar: 'كيف يقرأ حفص اللام في غير لفظ الجلالة و«اللهم»؟',
    },
    answer: { en: 'Always light', ar: 'مرققة دائمًا' },
    distractors: {
      en: ['Always heavy', 'Heavy with a fathah', 'Heavy with a shaddah'],
      ar: ['مفخمة دائمًا', 'مفخمة إذا فُتحت', 'مفخمة إذا شُدّدت'],
    },
    explanation: {
      en: 'Lam is a light letter. It can be heavy only in the name Allah.',
      ar: 'الأصل في اللام الترقيق، ولا تُفخَّم إلا في لفظ الجلالة.',
    },
  },
  {
    id: 'lam-allah-light-04',
    topicId: 'lam-allah-light',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The lam in the name Allah is light whenever the name itself ends in a kasrah.',
      ar: 'تُرقَّق لام لفظ الجلالة كلما كان آخره مكسورًا.',
    },
    isTrue: false,
    explanation: {
      en: 'The vowel before the name decides, not the vowel at its end.',
      ar: 'العبرة بالحركة التي قبله، لا بحركة آخره.',
    },
  },
  {
    id: 'lam-allah-light-05',
    topicId: 'lam-allah-light',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Why is the lam of the name Allah light in the highlighted word?',
      ar: 'لماذا رُقِّقت لام لفظ الجلالة في الكلمة الملوّنة؟',
    },
    ayah: { ref: '1:2', words: [1] },
    answer: { en: 'The letter joined before it has a kasrah', ar: 'لأن الحرف المتصل قبلها مكسور' },
    distractors: {
      en: [
        'The last letter of the name has a kasrah',
        'The word before it ends in a dammah',
        'It comes in the middle of the ayah',
      ],
      ar: [
        'لأن الهاء التي بعدها مكسورة',
        'لأن آخر الكلمة السابقة مضموم',
        'لأنها جاءت في وسط الآية',
      ],
    },
    explanation: {
      en: 'The name is joined to a lam that has a kasrah, and that is the sound just before it.',
      ar: 'دخلت على لفظ الجلالة لام الجر المكسورة، فرُقِّقت لامه.',
    },
  },
  {
    id: 'lam-allah-light-06',
    topicId: 'lam-allah-light',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The lam stays light even if you start reading on the highlighted word.',
      ar: 'تبقى اللام مرققة ولو بدأت القراءة بالكلمة الملوّنة.',
    },
    ayah: { ref: '110:2', words: [5] },
    isTrue: false,
    explanation: {
      en: 'It is light only when joined to the kasrah before it. On its own, the name starts with a fathah, so the lam is heavy.',
      ar: 'تُرقَّق عند وصلها بالكسرة قبلها، أما في الابتداء فقبلها همزة مفتوحة فتُفخَّم.',
    },
  },
  {
    id: 'lam-allah-light-07',
    topicId: 'lam-allah-light',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'A word ending in tanween is joined to the name Allah. How is the lam read?',
      ar: 'وُصلت كلمة منوّنة بلفظ الجلالة. كيف تُقرأ لامه؟',
    },
    answer: { en: 'Light, after any tanween', ar: 'مرققة بعد كل تنوين' },
    distractors: {
      en: [
        'Heavy, after any tanween',
        'Light only after tanween with kasrah',
        'Heavy only after tanween with dammah',
      ],
      ar: ['مفخمة بعد كل تنوين', 'مرققة بعد تنوين الكسر فقط', 'مفخمة بعد تنوين الضم فقط'],
    },
    explanation: {
      en: 'The noon of tanween takes a kasrah to join the two words, so a kasrah comes before the lam.',
      ar: 'تُكسر نون التنوين لالتقاء الساكنين، فتقع اللام بعد كسرة.',
    },
  },
  {
    id: 'lam-allah-light-08',
    topicId: 'lam-allah-light',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'A kasrah that is added only to join two words still makes the lam of the name Allah light.',
      ar: 'تُرقَّق لام لفظ الجلالة بعد الكسرة العارضة كما تُرقَّق بعد الأصلية.',
    },
    isTrue: true,
    explanation: {
      en: 'Any kasrah heard before the name makes the lam light, whether original or temporary.',
      ar: 'كل كسرة تُنطق قبل لفظ الجلالة ترقق لامه، أصلية كانت أو عارضة.',
    },
  },
];
