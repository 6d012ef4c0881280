import type { WrittenQuestion } from '../writtenQuestion';

export const RA_HEAVY_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'ra-heavy-01',
    topicId: 'ra-heavy',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Which ra is heavy?', ar: 'أي راء مما يلي مفخمة؟' },
    answer: { en: 'Ra with a dammah', ar: 'الراء المضمومة' },
    distractors: {
      en: ['Ra with a kasrah', 'Ra stopped on after ya sakinah', 'Ra with shaddah and kasrah'],
      ar: ['الراء المكسورة', 'الراء الموقوف عليها بعد ياء ساكنة', 'الراء المشددة المكسورة'],
    },
    explanation: {
      en: 'A fathah or dammah makes ra heavy. A kasrah, or ya sakinah before a stop, makes it light.',
      ar: 'الفتح والضم سببان للتفخيم، والكسر والياء الساكنة سببان للترقيق.',
    },
  },
  {
    id: 'ra-heavy-02',
    topicId: 'ra-heavy',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Ra with a sukoon is heavy after a fathah.',
      ar: 'تُفخَّم الراء الساكنة بعد الفتحة.',
    },
    isTrue: true,
    explanation: {
      en: 'Ra with a sukoon follows the vowel before it.',
      ar: 'الراء الساكنة تتبع الحركة التي قبلها.',
    },
  },
  {
    id: 'ra-heavy-03',
    topicId: 'ra-heavy',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Ra is one of the seven letters that are always heavy.',
      ar: 'الراء من الأحرف السبعة المفخمة دائمًا.',
    },
    isTrue: false,
    explanation: {
      en: 'Ra is heavy in some places and light in others.',
      ar: 'الراء تُفخَّم في أحوال وتُرقَّق في أحوال.',
    },
  },
  {
    id: 'ra-heavy-04',
    topicId: 'ra-heavy',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which vowel makes the ra sakinah in the highlighted word heavy?',
      ar: 'ما الحركة التي فُخِّمت بسببها الراء الساكنة في الكلمة الملوّنة؟',
    },
    ayah: { ref: '105:3', words: [0] },
    answerKeys: { en: ['Fathah'], ar: ['الفتحة'] },
    explanation: {
      en: 'The hamzah before the ra has a fathah.',
      ar: 'الهمزة التي قبل الراء مفتوحة.',
    },
  },
  {
    id: 'ra-heavy-05',
    topicId: 'ra-heavy',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'You stop on the highlighted word with a sukoon. How is its ra read?',
      ar: 'إذا وقفت بالسكون على الكلمة الملوّنة، فكيف تقرأ راءها؟',
    },
    ayah: { ref: '97:1', words: [4] },
    answer: { en: 'Heavy, because of the earlier fathah', ar: 'مفخمة، للفتحة التي قبل الساكن' },
    distractors: {
      en: [
        'Light, because of its written kasrah',
        'Light, because dal is a light letter',
        'Heavy, because every final ra is heavy',
      ],
      ar: [
        'مرققة، للكسرة المكتوبة تحتها',
        'مرققة، لأن الدال حرف مرقق',
        'مفخمة، لأن كل راء متطرفة تُفخَّم',
      ],
    },
    explanation: {
      en: 'The ra and the dal both have a sukoon, so the fathah before them decides.',
      ar: 'سكنت الراء وقبلها دال ساكنة، فالعبرة بالفتحة التي قبلهما.',
    },
  },
  {
    id: 'ra-heavy-06',
    topicId: 'ra-heavy',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Ra with a fathah is heavy even when a kasrah comes before it.',
      ar: 'تُفخَّم الراء المفتوحة وإن سبقتها كسرة.',
    },
    isTrue: true,
    explanation: {
      en: 'For Hafs, a ra that has a vowel follows its own vowel.',
      ar: 'الراء المتحركة عند حفص تتبع حركتها هي.',
    },
  },
  {
    id: 'ra-heavy-07',
    topicId: 'ra-heavy',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: 'The ra in the highlighted word follows a kasrah but is heavy. Which letter is the cause?',
      ar: 'الراء في الكلمة الملوّنة مفخمة مع أن قبلها كسرة. ما الحرف الذي سبّب ذلك؟',
    },
    ayah: { ref: '89:14', words: [2] },
    answerKeys: { en: ['ص'], ar: ['ص'] },
    explanation: {
      en: 'Sad, a heavy letter with a fathah, follows the ra in the same word.',
      ar: 'جاءت بعد الراء في كلمتها صاد مفتوحة، وهي حرف استعلاء.',
    },
  },
  {
    id: 'ra-heavy-08',
    topicId: 'ra-heavy',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You start on the highlighted word. How is its ra read?',
      ar: 'إذا بدأت بالكلمة الملوّنة، فكيف تقرأ راءها؟',
    },
    ayah: { ref: '89:28', words: [0] },
    answer: {
      en: 'Heavy, as the kasrah before it is temporary',
      ar: 'مفخمة، لأن الكسرة قبلها عارضة',
    },
    distractors: {
      en: [
        'Light, as the kasrah before it is original',
        'Light, as the letter after it has a kasrah',
        'Heavy, as the letter after it is a heavy one',
      ],
      ar: [
        'مرققة، لأن الكسرة قبلها أصلية',
        'مرققة، لأن الحرف بعدها مكسور',
        'مفخمة، لأن بعدها حرف استعلاء',
      ],
    },
    explanation: {
      en: 'The kasrah of hamzat al-wasl is there only when you start, so it does not make the ra light.',
      ar: 'كسرة همزة الوصل عارضة لا تكون إلا في الابتداء، فلا تُرقَّق بها الراء.',
    },
  },
];
