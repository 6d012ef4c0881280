import { getSurahName } from '../../../domain/quran/surahs';
import type { WrittenQuestion } from '../writtenQuestion';

export const IQLAB_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'iqlab-01',
    topicId: 'iqlab',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which letter causes iqlab when it follows noon sakinah or tanween?',
      ar: 'ما الحرف الذي يسبب الإقلاب إذا جاء بعد النون الساكنة أو التنوين؟',
    },
    answerKeys: { en: ['ب'], ar: ['ب'] },
    explanation: { en: 'Iqlab has just one letter, ba.', ar: 'للإقلاب حرف واحد هو الباء.' },
  },
  {
    id: 'iqlab-02',
    topicId: 'iqlab',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'In iqlab, which letter does the noon turn into?',
      ar: 'إلى أي حرف تُقلب النون في الإقلاب؟',
    },
    answer: { en: 'م', ar: 'م' },
    distractors: { en: ['ب', 'و', 'ل'], ar: ['ب', 'و', 'ل'] },
    explanation: {
      en: 'The noon becomes a meem, hidden with a ghunnah.',
      ar: 'تُقلب النون ميمًا مخفاة مع الغنة.',
    },
  },
  {
    id: 'iqlab-03',
    topicId: 'iqlab',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'Iqlab is read with a ghunnah.', ar: 'تصاحب الإقلابَ غنة.' },
    isTrue: true,
    explanation: {
      en: 'The hidden meem is held in the nose for two counts.',
      ar: 'نغنّ الميم المخفاة بمقدار حركتين.',
    },
  },
  {
    id: 'iqlab-04',
    topicId: 'iqlab',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'How does the mushaf mark iqlab?', ar: 'ما علامة الإقلاب في المصحف؟' },
    answer: { en: 'A small meem', ar: 'ميم صغيرة' },
    distractors: {
      en: ['A small seen', 'A small waw', 'A small sad'],
      ar: ['سين صغيرة', 'واو صغيرة', 'صاد صغيرة'],
    },
    explanation: {
      en: 'A small meem reminds you to say a meem in place of the noon.',
      ar: 'الميم الصغيرة تذكّرك بأن تنطق النون ميمًا.',
    },
  },
  {
    id: 'iqlab-05',
    topicId: 'iqlab',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: { en: 'Iqlab happens only between two words.', ar: 'لا يقع الإقلاب إلا بين كلمتين.' },
    isTrue: false,
    explanation: {
      en: `It also happens inside one word, as in ${getSurahName(104, 'en')} 104:4.`,
      ar: 'يقع في كلمة واحدة أيضًا، كما في الآية ٤ من سورة الهمزة.',
    },
  },
  {
    id: 'iqlab-06',
    topicId: 'iqlab',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'A word ends in meem sakinah and the next begins with ba. What is the rule called?',
      ar: 'انتهت كلمة بميم ساكنة وبدأت التي بعدها بباء. ما اسم الحكم؟',
    },
    answer: { en: 'Ikhfa shafawi', ar: 'الإخفاء الشفوي' },
    distractors: {
      en: ['Iqlab', 'Izhar shafawi', 'Idgham shafawi'],
      ar: ['الإقلاب', 'الإظهار الشفوي', 'الإدغام الشفوي'],
    },
    explanation: {
      en: 'Iqlab is only for noon sakinah and tanween. A meem needs no changing, so it is simply hidden.',
      ar: 'الإقلاب خاص بالنون الساكنة والتنوين، أما الميم فتُخفى من غير قلب.',
    },
  },
  {
    id: 'iqlab-07',
    topicId: 'iqlab',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is meem the letter that replaces the noon in iqlab?',
      ar: 'لماذا اختيرت الميم لتحل محل النون في الإقلاب؟',
    },
    answer: {
      en: 'It shares ghunnah with noon and the lips with ba',
      ar: 'تشارك النون في الغنة والباء في المخرج',
    },
    distractors: {
      en: [
        'It shares the lips with noon and ghunnah with ba',
        'It shares qalqalah with both noon and ba',
        'It shares heaviness with both noon and ba',
      ],
      ar: [
        'تشارك النون في المخرج والباء في الغنة',
        'تشارك النون والباء في صفة القلقلة',
        'تشارك النون والباء في صفة الاستعلاء',
      ],
    },
    explanation: {
      en: 'Meem is a bridge between the two: nasal like noon, and made at the lips like ba.',
      ar: 'الميم وسط بين الحرفين: فيها غنة كالنون، وتخرج من الشفتين كالباء.',
    },
  },
  {
    id: 'iqlab-08',
    topicId: 'iqlab',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'If you stop on a word that ends in tanween, there is no iqlab, even when the next word begins with ba.',
      ar: 'إذا وقفنا على كلمة منوّنة فلا إقلاب، وإن بدأت الكلمة التالية بالباء.',
    },
    isTrue: true,
    explanation: {
      en: 'Tanween is not pronounced when you stop, so there is no noon to change.',
      ar: 'التنوين لا يُنطق في الوقف، فلا توجد نون نقلبها.',
    },
  },
];
