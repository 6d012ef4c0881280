import type { WrittenQuestion } from '../writtenQuestion';

export const IZHAR_HALQI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'izhar-halqi-01',
    topicId: 'izhar-halqi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters is noon sakinah said clearly?',
      ar: 'قبل أي هذه الحروف تظهر النون الساكنة؟',
    },
    answer: { en: 'ح', ar: 'ح' },
    distractors: { en: ['ق', 'ب', 'ل'], ar: ['ق', 'ب', 'ل'] },
    explanation: {
      en: 'The letter ح is one of the six throat letters, so the noon stays clear.',
      ar: 'الحاء من أحرف الحلق الستة، فتظهر النون قبلها.',
    },
  },
  {
    id: 'izhar-halqi-02',
    topicId: 'izhar-halqi',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'How many letters does izhar halqi have?', ar: 'كم عدد أحرف الإظهار الحلقي؟' },
    answerKeys: { en: ['6'], ar: ['٦'] },
    explanation: {
      en: 'They are the six throat letters: ء ه ع ح غ خ',
      ar: 'هي أحرف الحلق الستة: ء ه ع ح غ خ',
    },
  },
  {
    id: 'izhar-halqi-03',
    topicId: 'izhar-halqi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'In izhar halqi, you hold a ghunnah for two counts.',
      ar: 'في الإظهار الحلقي نطيل الغنة بمقدار حركتين.',
    },
    isTrue: false,
    explanation: {
      en: 'The noon is said clearly and you move straight on, with no held ghunnah.',
      ar: 'ننطق النون واضحة وننتقل إلى ما بعدها من غير إطالة الغنة.',
    },
  },
  {
    id: 'izhar-halqi-04',
    topicId: 'izhar-halqi',
    difficulty: 'medium',
    type: 'short',
    prompt: { en: 'Write the letters of izhar halqi.', ar: 'اكتب أحرف الإظهار الحلقي.' },
    answerKeys: { en: ['ء ه ع ح غ خ'], ar: ['ء ه ع ح غ خ'] },
    explanation: {
      en: 'All six come from the throat, which is called the halq.',
      ar: 'هي الهمزة والهاء والعين والحاء والغين والخاء، وكلها تخرج من الحلق.',
    },
  },
  {
    id: 'izhar-halqi-05',
    topicId: 'izhar-halqi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Izhar halqi can happen inside one word as well as between two words.',
      ar: 'يقع الإظهار الحلقي في كلمة واحدة وبين كلمتين.',
    },
    isTrue: true,
    explanation: {
      en: 'The noon is clear before a throat letter whether that letter is in the same word or the next.',
      ar: 'تظهر النون قبل حرف الحلق، سواء أكان في كلمتها أم في الكلمة التالية.',
    },
  },
  {
    id: 'izhar-halqi-06',
    topicId: 'izhar-halqi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which of these is not a letter of izhar halqi?',
      ar: 'أي هذه الحروف ليس من أحرف الإظهار الحلقي؟',
    },
    answer: { en: 'ق', ar: 'ق' },
    distractors: { en: ['خ', 'غ', 'ه'], ar: ['خ', 'غ', 'ه'] },
    explanation: {
      en: 'Qaf comes from the back of the tongue, and the noon is hidden before it.',
      ar: 'القاف من أقصى اللسان، وحكم النون قبلها الإخفاء.',
    },
  },
  {
    id: 'izhar-halqi-07',
    topicId: 'izhar-halqi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why is noon sakinah clear before the throat letters?',
      ar: 'لماذا تظهر النون الساكنة قبل أحرف الحلق؟',
    },
    answer: { en: "Their makhraj is far from the noon's", ar: 'لبعد مخرجها عن مخرج النون' },
    distractors: {
      en: [
        "Their makhraj is the same as the noon's",
        'They are all heavy letters',
        'They all have a ghunnah of their own',
      ],
      ar: ['لاتحاد مخرجها مع مخرج النون', 'لأنها كلها حروف مفخمة', 'لأن فيها غنة كغنة النون'],
    },
    explanation: {
      en: 'Noon is made at the tip of the tongue, too far from the throat to merge or hide.',
      ar: 'النون من طرف اللسان، وهو بعيد عن الحلق، فلا سبب للإدغام ولا للإخفاء.',
    },
  },
  {
    id: 'izhar-halqi-08',
    topicId: 'izhar-halqi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'How does Hafs read the tanween between the highlighted words?',
      ar: 'كيف يقرأ حفص التنوين بين الكلمتين الملوّنتين؟',
    },
    ayah: { ref: '88:2', words: [1, 2] },
    answer: { en: 'Said clearly, with no hold', ar: 'بالإظهار' },
    distractors: {
      en: ['Hidden with ghunnah', 'Merged with ghunnah', 'Changed into a hidden meem'],
      ar: ['بالإخفاء', 'بالإدغام بغنة', 'بالإقلاب'],
    },
    explanation: {
      en: 'Kha is a throat letter, so Hafs says the tanween clearly before it.',
      ar: 'الخاء من أحرف الحلق، فيُظهر حفص التنوين قبلها.',
    },
  },
];
