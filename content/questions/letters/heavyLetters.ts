import type { WrittenQuestion } from '../writtenQuestion';

export const HEAVY_LETTERS_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'heavy-letters-01',
    topicId: 'heavy-letters',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which phrase gathers the letters that are always heavy?',
      ar: 'أي عبارة تجمع الحروف المفخمة دائمًا؟',
    },
    answer: { en: 'خص ضغط قظ', ar: 'خص ضغط قظ' },
    distractors: {
      en: ['قطب جد', 'نقص عسلكم', 'أجد قط بكت'],
      ar: ['قطب جد', 'نقص عسلكم', 'أجد قط بكت'],
    },
    explanation: {
      en: "The seven letters of isti'la are gathered in خص ضغط قظ.",
      ar: 'حروف الاستعلاء السبعة يجمعها «خص ضغط قظ».',
    },
  },
  {
    id: 'heavy-letters-02',
    topicId: 'heavy-letters',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Which of these letters is always heavy?', ar: 'أي هذه الحروف مفخم دائمًا؟' },
    answer: { en: 'غ', ar: 'غ' },
    distractors: { en: ['ع', 'ك', 'ر'], ar: ['ع', 'ك', 'ر'] },
    explanation: {
      en: "Ghayn is a letter of isti'la. Ra is only sometimes heavy, and 'ayn and kaf are light.",
      ar: 'الغين من حروف الاستعلاء، والراء تُفخَّم وتُرقَّق، والعين والكاف مرققتان.',
    },
  },
  {
    id: 'heavy-letters-03',
    topicId: 'heavy-letters',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: "How many letters of isti'la are there?", ar: 'كم عدد حروف الاستعلاء؟' },
    answerKeys: { en: ['7'], ar: ['٧'] },
    explanation: { en: 'There are seven: خ ص ض غ ط ق ظ', ar: 'هي سبعة: خ ص ض غ ط ق ظ' },
  },
  {
    id: 'heavy-letters-04',
    topicId: 'heavy-letters',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: "A letter of isti'la becomes a light letter when it has a kasrah.",
      ar: 'يصير حرف الاستعلاء مرققًا إذا كان مكسورًا.',
    },
    isTrue: false,
    explanation: {
      en: 'A kasrah lessens its heaviness, but the letter never becomes light.',
      ar: 'الكسرة تُضعف تفخيمه، لكنه لا يصير مرققًا.',
    },
  },
  {
    id: 'heavy-letters-05',
    topicId: 'heavy-letters',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What does the tongue do for a heavy letter such as qaf?',
      ar: 'ماذا يفعل اللسان عند النطق بحرف مفخم كالقاف؟',
    },
    answer: { en: 'Its back rises', ar: 'يرتفع أقصاه' },
    distractors: {
      en: ['Its back drops', 'Its tip trills', 'Its tip comes out'],
      ar: ['ينخفض أقصاه', 'يرتعد طرفه', 'يخرج طرفه'],
    },
    explanation: {
      en: 'The back of the tongue rises towards the palate, so the sound fills the mouth.',
      ar: 'يرتفع أقصى اللسان نحو الحنك الأعلى، فيمتلئ الفم بصدى الحرف.',
    },
  },
  {
    id: 'heavy-letters-06',
    topicId: 'heavy-letters',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'An alif is read heavy when it follows a heavy letter.',
      ar: 'تُفخَّم الألف إذا جاءت بعد حرف مفخم.',
    },
    isTrue: true,
    explanation: {
      en: 'Alif follows the letter before it: heavy after a heavy letter, light after a light one.',
      ar: 'الألف تتبع ما قبلها، فتُفخَّم بعد المفخم وتُرقَّق بعد المرقق.',
    },
  },
  {
    id: 'heavy-letters-07',
    topicId: 'heavy-letters',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: "When is a letter of isti'la at its heaviest?",
      ar: 'متى يكون حرف الاستعلاء في أعلى درجات التفخيم؟',
    },
    answer: { en: 'With a fathah followed by alif', ar: 'إذا فُتح وبعده ألف' },
    distractors: {
      en: [
        'With a dammah followed by waw',
        'With a kasrah followed by ya',
        'With a sukoon after a kasrah',
      ],
      ar: ['إذا ضُمّ وبعده واو', 'إذا كُسر وبعده ياء', 'إذا سكن وقبله كسرة'],
    },
    explanation: {
      en: 'It is heaviest with a fathah followed by alif, and least heavy with a kasrah.',
      ar: 'أعلى التفخيم في المفتوح الذي بعده ألف، وأدناه في المكسور.',
    },
  },
  {
    id: 'heavy-letters-08',
    topicId: 'heavy-letters',
    difficulty: 'hard',
    type: 'short',
    prompt: {
      en: "Which three letters of isti'la do not have itbaq?",
      ar: 'ما أحرف الاستعلاء الثلاثة التي ليس فيها إطباق؟',
    },
    answerKeys: { en: ['خ غ ق'], ar: ['خ غ ق'] },
    explanation: {
      en: 'Kha, ghayn and qaf are heavy without itbaq, so they are less heavy than the other four.',
      ar: 'الخاء والغين والقاف مستعلية منفتحة، فتفخيمها أقل من تفخيم الأربعة المطبقة.',
    },
  },
];
