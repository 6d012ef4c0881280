import { getSurahName } from '../../../domain/quran/surahs';
import type { WrittenQuestion } from '../writtenQuestion';

export const SAKTAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'saktah-01',
    topicId: 'saktah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What is a saktah?', ar: 'ما السكت؟' },
    answer: { en: 'A short pause without a breath', ar: 'قطع الصوت لحظة بلا تنفس' },
    distractors: {
      en: [
        'A long pause with a new breath',
        'A nasal sound held for two counts',
        'An echo on a letter with sukoon',
      ],
      ar: ['قطع الصوت طويلًا مع التنفس', 'صوت من الأنف مقداره حركتان', 'نبرة في الحرف الساكن'],
    },
    explanation: {
      en: 'The voice stops for a moment, and you read on with the same breath.',
      ar: 'نقطع الصوت لحظة، ثم نتابع القراءة من غير أن نتنفس.',
    },
  },
  {
    id: 'saktah-02',
    topicId: 'saktah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'You take a new breath during a saktah.', ar: 'يتنفس القارئ في أثناء السكت.' },
    isTrue: false,
    explanation: {
      en: 'Taking a breath would make it a stop. A saktah has none.',
      ar: 'لو تنفس لصار وقفًا، فالسكت بلا تنفس.',
    },
  },
  {
    id: 'saktah-03',
    topicId: 'saktah',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'By way of ash-Shatibiyyah, in how many places must Hafs make a saktah when continuing?',
      ar: 'كم عدد السكتات الواجبة لحفص عند الوصل من طريق الشاطبية؟',
    },
    answerKeys: { en: ['4'], ar: ['٤'] },
    explanation: {
      en: `There are four: in ${getSurahName(18, 'en')}, ${getSurahName(36, 'en')}, ${getSurahName(75, 'en')} and ${getSurahName(83, 'en')}.`,
      ar: 'هي أربع: في الكهف، ويس، والقيامة، والمطففين.',
    },
  },
  {
    id: 'saktah-04',
    topicId: 'saktah',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which small letter marks a saktah in the mushaf?',
      ar: 'ما الحرف الصغير الذي يدل على السكت في المصحف؟',
    },
    answerKeys: { en: ['س'], ar: ['س'] },
    explanation: {
      en: 'A small seen above the end of the word marks the saktah.',
      ar: 'علامة السكت سين صغيرة فوق آخر الكلمة.',
    },
  },
  {
    id: 'saktah-05',
    topicId: 'saktah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'A saktah is shorter than an ordinary stop.',
      ar: 'زمن السكت أقصر من زمن الوقف.',
    },
    isTrue: true,
    explanation: {
      en: 'It lasts only a moment, too short for a breath.',
      ar: 'هو لحظة يسيرة، أقل من زمن الوقف الذي نتنفس فيه.',
    },
  },
  {
    id: 'saktah-06',
    topicId: 'saktah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which of these surahs has one of the four saktahs of Hafs?',
      ar: 'في أي هذه السور سكتة من سكتات حفص الأربع؟',
    },
    answer: { en: getSurahName(75, 'en'), ar: 'القيامة' },
    distractors: {
      en: [getSurahName(1, 'en'), getSurahName(67, 'en'), getSurahName(55, 'en')],
      ar: ['الفاتحة', 'الملك', 'الرحمن'],
    },
    explanation: {
      en: `It is in ayah 27 of ${getSurahName(75, 'en')}. The others are in ${getSurahName(18, 'en')}, ${getSurahName(36, 'en')} and ${getSurahName(83, 'en')}.`,
      ar: 'هي في الآية ٢٧ من القيامة، والثلاث الباقية في الكهف ويس والمطففين.',
    },
  },
  {
    id: 'saktah-07',
    topicId: 'saktah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which of these surahs has no saktah for Hafs?',
      ar: 'أي هذه السور ليس فيها سكت لحفص؟',
    },
    answer: { en: getSurahName(19, 'en'), ar: 'مريم' },
    distractors: {
      en: [getSurahName(18, 'en'), getSurahName(36, 'en'), getSurahName(83, 'en')],
      ar: ['الكهف', 'يس', 'المطففين'],
    },
    explanation: {
      en: `The four are in ${getSurahName(18, 'en')}, ${getSurahName(36, 'en')}, ${getSurahName(75, 'en')} and ${getSurahName(83, 'en')}.`,
      ar: 'السكتات الأربع في الكهف ويس والقيامة والمطففين.',
    },
  },
  {
    id: 'saktah-08',
    topicId: 'saktah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which rule would apply between the highlighted words if there were no saktah?',
      ar: 'ما الحكم الذي كان سيقع بين الكلمتين الملوّنتين لولا السكت؟',
    },
    ayah: { ref: '75:27', words: [1, 2] },
    answer: { en: 'Idgham without ghunnah', ar: 'الإدغام بغير غنة' },
    distractors: {
      en: ['Idgham with ghunnah', 'Ikhfa haqiqi', 'Izhar halqi'],
      ar: ['الإدغام بغنة', 'الإخفاء الحقيقي', 'الإظهار الحلقي'],
    },
    explanation: {
      en: 'Noon sakinah normally merges into ra with no ghunnah. The saktah keeps it clear.',
      ar: 'الأصل أن تُدغم النون الساكنة في الراء بغير غنة، لكن السكت أظهرها.',
    },
  },
  {
    id: 'saktah-09',
    topicId: 'saktah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter stays clear, instead of merging, because of the saktah here?',
      ar: 'ما الحرف الذي ظهر ولم يُدغم بسبب السكت هنا؟',
    },
    ayah: { ref: '83:14', words: [1, 2] },
    answerKeys: { en: ['ل'], ar: ['ل'] },
    explanation: {
      en: 'Without the saktah, the lam would merge into the ra.',
      ar: 'لولا السكت لأُدغمت اللام في الراء.',
    },
  },
  {
    id: 'saktah-10',
    topicId: 'saktah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'A saktah prevents the letters on either side of it from merging.',
      ar: 'يمنع السكت إدغام ما قبله فيما بعده.',
    },
    isTrue: true,
    explanation: {
      en: 'Letters merge only when they meet, and the pause keeps them apart.',
      ar: 'الإدغام يحتاج إلى التقاء الحرفين، والسكت يفصل بينهما.',
    },
  },
  {
    id: 'saktah-11',
    topicId: 'saktah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You join this ayah to the next with a saktah. How does the highlighted word end?',
      ar: 'إذا وصلت هذه الآية بالتي بعدها مع السكت، فكيف تنطق آخر الكلمة الملوّنة؟',
    },
    ayah: { ref: '18:1', words: [10] },
    answer: { en: 'With a two-count alif', ar: 'بألف تُمد حركتين' },
    distractors: {
      en: ['With a hidden tanween', 'With a clear tanween', 'With an echo on the jeem'],
      ar: ['بتنوين مخفى مع الغنة', 'بتنوين مظهر', 'بجيم ساكنة مقلقلة'],
    },
    explanation: {
      en: 'It is read as if you were stopping, with an alif, and then you continue without a breath.',
      ar: 'ننطقها بالألف كما في الوقف، ثم نتابع من غير تنفس.',
    },
  },
  {
    id: 'saktah-12',
    topicId: 'saktah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'You may stop and breathe on the highlighted word instead of making a saktah.',
      ar: 'يجوز أن تقف على الكلمة الملوّنة وتتنفس بدل السكت.',
    },
    ayah: { ref: '36:52', words: [5] },
    isTrue: true,
    explanation: {
      en: 'The meaning is complete there. The saktah is needed only if you continue.',
      ar: 'المعنى يتم عندها، وإنما يجب السكت إذا وصلت.',
    },
  },
  {
    id: 'saktah-13',
    topicId: 'saktah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Every small seen in the mushaf marks a saktah.',
      ar: 'كل سين صغيرة في المصحف علامة على السكت.',
    },
    isTrue: false,
    explanation: {
      en: `Above a sad, as in ${getSurahName(2, 'en')} 2:245, it shows that the letter is read as seen.`,
      ar: 'إذا وُضعت فوق الصاد، كما في الآية ٢٤٥ من سورة البقرة، دلت على قراءتها سينًا.',
    },
  },
  {
    id: 'saktah-14',
    topicId: 'saktah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'You join this ayah to the next. What may Hafs do with the last ha of the highlighted word?',
      ar: 'إذا وصلت هذه الآية بالتي بعدها، فما الجائز لحفص في هاء الكلمة الملوّنة؟',
    },
    ayah: { ref: '69:28', words: [3] },
    answer: { en: 'Make a saktah, or merge it', ar: 'السكت أو الإدغام' },
    distractors: {
      en: ['Make a saktah, or lengthen it', 'Hide it, or merge it', 'Drop it, or lengthen it'],
      ar: ['السكت أو الصلة', 'الإخفاء أو الإدغام', 'الحذف أو الصلة'],
    },
    explanation: {
      en: 'This saktah is optional: keep the ha clear with a pause, or merge it into the ha that follows.',
      ar: 'هذا سكت جائز: إما أن تظهر الهاء مع السكت، وإما أن تدغمها في الهاء بعدها.',
    },
  },
  {
    id: 'saktah-15',
    topicId: 'saktah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'A reader may add a saktah wherever it makes a letter easier to say clearly.',
      ar: 'للقارئ أن يسكت حيث شاء ليسهل عليه إظهار الحرف.',
    },
    isTrue: false,
    explanation: {
      en: 'A saktah is made only where it has been passed down.',
      ar: 'لا يُسكت إلا في المواضع التي وردت بها الرواية.',
    },
  },
  {
    id: 'saktah-16',
    topicId: 'saktah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'What does the saktah after the highlighted word make clear?',
      ar: 'ماذا يبيّن السكت بعد الكلمة الملوّنة؟',
    },
    ayah: { ref: '36:52', words: [5] },
    answer: {
      en: 'That the next word begins a new sentence',
      ar: 'أن الكلمة التالية بداية كلام جديد',
    },
    distractors: {
      en: [
        'That the next word describes this one',
        'That the alif is held for six counts',
        'That a prostration is due at this word',
      ],
      ar: [
        'أن الكلمة التالية صفة لهذه الكلمة',
        'أن الألف تُمد ست حركات',
        'أن عند هذه الكلمة سجدة تلاوة',
      ],
    },
    explanation: {
      en: 'The question of those who are raised ends there, and the answer to it begins.',
      ar: 'عندها ينتهي سؤال المبعوثين، ويبدأ بعدها الجواب.',
    },
  },
];
