import type { WrittenQuestion } from '../writtenQuestion';

export const RA_LIGHT_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'ra-light-01',
    topicId: 'ra-light',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which vowel on a ra makes it light?',
      ar: 'ما الحركة التي إذا حملتها الراء رُقِّقت؟',
    },
    answerKeys: { en: ['Kasrah'], ar: ['الكسرة'] },
    explanation: {
      en: 'Ra is light whenever it is read with a kasrah.',
      ar: 'تُرقَّق الراء كلما نُطقت مكسورة.',
    },
  },
  {
    id: 'ra-light-02',
    topicId: 'ra-light',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'The ra in this word is light.', ar: 'الراء في هذه الكلمة مرققة.' },
    ayah: { ref: '101:1', words: [0] },
    isTrue: true,
    explanation: {
      en: 'It has a kasrah, so it is light even though the heavy letter qaf is close by.',
      ar: 'هي مكسورة، فتُرقَّق وإن كانت القاف المفخمة قريبة منها.',
    },
  },
  {
    id: 'ra-light-03',
    topicId: 'ra-light',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'Ra with a dammah is light.', ar: 'الراء المضمومة مرققة.' },
    isTrue: false,
    explanation: {
      en: 'A dammah, like a fathah, makes ra heavy.',
      ar: 'الضمة كالفتحة، تُفخَّم معها الراء.',
    },
  },
  {
    id: 'ra-light-04',
    topicId: 'ra-light',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Why is the ra in the highlighted word light?',
      ar: 'لماذا رُقِّقت الراء في الكلمة الملوّنة؟',
    },
    ayah: { ref: '89:10', words: [0] },
    answer: { en: 'It has a sukoon after an original kasrah', ar: 'لأنها ساكنة بعد كسرة أصلية' },
    distractors: {
      en: [
        'It has a kasrah of its own',
        'It has a sukoon and comes after ya sakinah',
        'It comes before a throat letter',
      ],
      ar: ['لأنها هي نفسها مكسورة', 'لأنها ساكنة بعد ياء ساكنة', 'لأن بعدها حرفًا من أحرف الحلق'],
    },
    explanation: {
      en: 'The fa before it has an original kasrah, and no heavy letter follows.',
      ar: 'قبلها فاء مكسورة كسرًا أصليًّا، وليس بعدها حرف استعلاء.',
    },
  },
  {
    id: 'ra-light-05',
    topicId: 'ra-light',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'You stop on the highlighted word with a sukoon. How is its ra read?',
      ar: 'إذا وقفت بالسكون على الكلمة الملوّنة، فكيف تقرأ راءها؟',
    },
    ayah: { ref: '100:11', words: [4] },
    answer: { en: 'Light, because ya sakinah is before it', ar: 'مرققة، لأن قبلها ياء ساكنة' },
    distractors: {
      en: [
        'Heavy, because it is written with dammah',
        'Heavy, because the word has a kha in it',
        'Light, because every final ra is light',
      ],
      ar: [
        'مفخمة، لأن عليها تنوين ضم',
        'مفخمة، لأن في الكلمة خاء',
        'مرققة، لأن كل راء متطرفة تُرقَّق',
      ],
    },
    explanation: {
      en: 'Stopping takes away its vowel, and ra with a sukoon is light after ya sakinah.',
      ar: 'تسكن الراء للوقف، والراء الساكنة تُرقَّق بعد الياء الساكنة.',
    },
  },
  {
    id: 'ra-light-06',
    topicId: 'ra-light',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Ra with a sukoon is light after every kasrah, with no exceptions.',
      ar: 'تُرقَّق الراء الساكنة بعد كل كسرة بلا استثناء.',
    },
    isTrue: false,
    explanation: {
      en: 'It is heavy after hamzat al-wasl, and before a heavy letter with a fathah in the same word.',
      ar: 'تُفخَّم بعد همزة الوصل، وقبل حرف استعلاء مفتوح في كلمتها.',
    },
  },
  {
    id: 'ra-light-07',
    topicId: 'ra-light',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'The ra in the highlighted word is light when you stop on it.',
      ar: 'تُرقَّق الراء في الكلمة الملوّنة عند الوقف عليها.',
    },
    ayah: { ref: '89:5', words: [5] },
    isTrue: true,
    explanation: {
      en: 'The jeem before it has a sukoon, so look one letter further back: it has a kasrah.',
      ar: 'قبلها جيم ساكنة، وقبل الجيم كسرة، فتُرقَّق.',
    },
  },
  {
    id: 'ra-light-08',
    topicId: 'ra-light',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You stop on a ra that follows ya sakinah, and a fathah comes before the ya. How is the ra read?',
      ar: 'وقفت بالسكون على راء قبلها ياء ساكنة، وقبل الياء فتحة. ما حكم الراء؟',
    },
    answer: { en: 'Only light', ar: 'الترقيق فقط' },
    distractors: { en: ['Only heavy', 'Either way'], ar: ['التفخيم فقط', 'كلا الوجهين'] },
    explanation: {
      en: 'Ya sakinah makes a stopped ra light, whichever vowel comes before the ya.',
      ar: 'الياء الساكنة ترقق الراء الموقوف عليها، سواء أكانت ياء مد أم ياء لين.',
    },
  },
];
