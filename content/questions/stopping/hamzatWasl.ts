import type { WrittenQuestion } from '../writtenQuestion';

export const HAMZAT_WASL_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'hamzat-wasl-01',
    topicId: 'hamzat-wasl',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'When is hamzat al-wasl pronounced?', ar: 'متى تُنطق همزة الوصل؟' },
    answer: { en: 'Only when you start on its word', ar: 'عند الابتداء بكلمتها فقط' },
    distractors: {
      en: [
        'Only when you join to its word',
        'Whether you start or join',
        'Only at the end of an ayah',
      ],
      ar: ['عند وصلها بما قبلها فقط', 'في الابتداء والوصل معًا', 'في آخر الآية فقط'],
    },
    explanation: {
      en: 'It helps you start on a letter with a sukoon. When you join, it is not needed.',
      ar: 'نأتي بها لنتمكن من البدء بالساكن، فإذا وصلنا استغنينا عنها.',
    },
  },
  {
    id: 'hamzat-wasl-02',
    topicId: 'hamzat-wasl',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'With which vowel do you start the hamzah of “al”?',
      ar: 'بأي حركة نبدأ همزة «ال» التعريف؟',
    },
    answerKeys: { en: ['Fathah'], ar: ['الفتحة'] },
    explanation: {
      en: 'The hamzah of the article always starts with a fathah.',
      ar: 'همزة «ال» مفتوحة دائمًا عند الابتداء.',
    },
  },
  {
    id: 'hamzat-wasl-03',
    topicId: 'hamzat-wasl',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The mushaf writes hamzat al-wasl as an alif with a small sad above it.',
      ar: 'علامة همزة الوصل في المصحف صاد صغيرة فوق الألف.',
    },
    isTrue: true,
    explanation: {
      en: "That sign tells it apart from hamzat al-qat', which is always pronounced.",
      ar: 'بهذه العلامة تتميز عن همزة القطع التي تُنطق دائمًا.',
    },
  },
  {
    id: 'hamzat-wasl-04',
    topicId: 'hamzat-wasl',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which letter of a verb decides the vowel of its hamzat al-wasl?',
      ar: 'أي حرف من الفعل ننظر إليه لنعرف حركة همزة الوصل؟',
    },
    answer: { en: 'The third', ar: 'الثالث' },
    distractors: {
      en: ['The second', 'The fourth', 'The last'],
      ar: ['الثاني', 'الرابع', 'الأخير'],
    },
    explanation: {
      en: 'An original dammah on the third letter gives a dammah. Otherwise you start with a kasrah.',
      ar: 'إن كان الثالث مضمومًا ضمًّا أصليًّا ضممنا الهمزة، وإلا كسرناها.',
    },
  },
  {
    id: 'hamzat-wasl-05',
    topicId: 'hamzat-wasl',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'With which vowel do you start the highlighted word?',
      ar: 'بأي حركة تبدأ الكلمة الملوّنة؟',
    },
    ayah: { ref: '96:1', words: [0] },
    answerKeys: { en: ['Kasrah'], ar: ['الكسرة'] },
    explanation: {
      en: 'It is a verb whose third letter has a fathah, so it starts with a kasrah.',
      ar: 'هي فعل ثالثه مفتوح، فنبدأ بهمزة مكسورة.',
    },
  },
  {
    id: 'hamzat-wasl-06',
    topicId: 'hamzat-wasl',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'If the third letter of a verb has a fathah, its hamzat al-wasl starts with a fathah.',
      ar: 'إذا كان ثالث الفعل مفتوحًا بدأنا همزة الوصل بالفتح.',
    },
    isTrue: false,
    explanation: {
      en: 'It starts with a kasrah. In a verb, hamzat al-wasl never takes a fathah.',
      ar: 'نبدأ بالكسر، فهمزة الوصل لا تُفتح في الأفعال.',
    },
  },
  {
    id: 'hamzat-wasl-07',
    topicId: 'hamzat-wasl',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You start on the highlighted word. What does its hamzah take?',
      ar: 'إذا بدأت بالكلمة الملوّنة، فما حركة همزتها؟',
    },
    ayah: { ref: '15:46', words: [0] },
    answer: { en: 'A dammah', ar: 'ضمة' },
    distractors: { en: ['A kasrah', 'A fathah', 'A sukoon'], ar: ['كسرة', 'فتحة', 'سكون'] },
    explanation: {
      en: 'It is a verb whose third letter, kha, has an original dammah.',
      ar: 'هي فعل ثالثه الخاء، وضمتها أصلية، فنبدأ بالضم.',
    },
  },
  {
    id: 'hamzat-wasl-08',
    topicId: 'hamzat-wasl',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'A word ending in tanween is joined to a word that begins with hamzat al-wasl. What does Hafs do with the noon of the tanween?',
      ar: 'وُصلت كلمة منوّنة بكلمة أولها همزة وصل. ماذا يفعل حفص بنون التنوين؟',
    },
    answer: { en: 'Gives it a kasrah', ar: 'يحركها بالكسر' },
    distractors: {
      en: ['Gives it a fathah', 'Hides it with ghunnah', 'Drops it'],
      ar: ['يحركها بالفتح', 'يخفيها مع الغنة', 'يحذفها'],
    },
    explanation: {
      en: 'The hamzah drops and two letters with sukoon would meet, so the noon takes a kasrah.',
      ar: 'تسقط همزة الوصل فيلتقي ساكنان، فتُكسر نون التنوين.',
    },
  },
];
