import type { WrittenQuestion } from '../writtenQuestion';

export const IKHFA_HAQIQI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'ikhfa-haqiqi-01',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'How many letters does ikhfa haqiqi have?', ar: 'كم عدد حروف الإخفاء الحقيقي؟' },
    answerKeys: { en: ['15'], ar: ['١٥'] },
    explanation: {
      en: 'Of 28 letters, six are for izhar, six for idgham and one for iqlab, which leaves fifteen.',
      ar: 'الحروف ثمانية وعشرون: ستة للإظهار، وستة للإدغام، وواحد للإقلاب، فيبقى خمسة عشر.',
    },
  },
  {
    id: 'ikhfa-haqiqi-02',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters is noon sakinah read with ikhfa haqiqi?',
      ar: 'عند أي هذه الحروف تُخفى النون الساكنة إخفاءً حقيقيًّا؟',
    },
    answer: { en: 'ت', ar: 'ت' },
    distractors: { en: ['ع', 'ر', 'ي'], ar: ['ع', 'ر', 'ي'] },
    explanation: {
      en: "Ta is one of the fifteen. 'Ayn is a letter of izhar, and ra and ya are letters of idgham.",
      ar: 'التاء من حروف الإخفاء، والعين للإظهار، والراء والياء للإدغام.',
    },
  },
  {
    id: 'ikhfa-haqiqi-03',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Ikhfa is a way of reading that lies between izhar and idgham.',
      ar: 'الإخفاء حالة بين الإظهار والإدغام.',
    },
    isTrue: true,
    explanation: {
      en: 'The noon is neither fully clear nor merged, and its ghunnah stays.',
      ar: 'لا تظهر النون تمامًا ولا تُدغم، وتبقى غنتها.',
    },
  },
  {
    id: 'ikhfa-haqiqi-04',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'In ikhfa haqiqi, the letter after the noon is doubled.',
      ar: 'يُشدَّد الحرف الذي بعد النون في الإخفاء الحقيقي.',
    },
    isTrue: false,
    explanation: {
      en: 'Doubling belongs to idgham. Ikhfa has no shaddah.',
      ar: 'التشديد يكون في الإدغام، أما الإخفاء فلا تشديد فيه.',
    },
  },
  {
    id: 'ikhfa-haqiqi-05',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which of these is not a letter of ikhfa haqiqi for Hafs?',
      ar: 'أي هذه الحروف ليس من حروف الإخفاء الحقيقي عند حفص؟',
    },
    answer: { en: 'غ', ar: 'غ' },
    distractors: { en: ['ق', 'ك', 'ف'], ar: ['ق', 'ك', 'ف'] },
    explanation: {
      en: 'Ghayn is a throat letter, so the noon is clear before it.',
      ar: 'الغين من أحرف الحلق، فتظهر النون قبلها.',
    },
  },
  {
    id: 'ikhfa-haqiqi-06',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'For how many counts is the ghunnah of ikhfa held?',
      ar: 'كم حركة مقدار غنة الإخفاء؟',
    },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'The ghunnah is held for two counts before you say the next letter.',
      ar: 'نغنّ بمقدار حركتين، ثم ننطق الحرف التالي.',
    },
  },
  {
    id: 'ikhfa-haqiqi-07',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters is the ghunnah of ikhfa heavy?',
      ar: 'عند أي هذه الحروف تُفخَّم غنة الإخفاء؟',
    },
    answer: { en: 'ص', ar: 'ص' },
    distractors: { en: ['س', 'ك', 'ذ'], ar: ['س', 'ك', 'ذ'] },
    explanation: {
      en: 'The ghunnah follows the letter after it, and sad is a heavy letter.',
      ar: 'الغنة تتبع ما بعدها تفخيمًا وترقيقًا، والصاد حرف مفخم.',
    },
  },
  {
    id: 'ikhfa-haqiqi-08',
    topicId: 'ikhfa-haqiqi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'What should the mouth do while the noon is hidden?',
      ar: 'ماذا نفعل في أثناء إخفاء النون؟',
    },
    answer: { en: 'Get ready for the next letter', ar: 'نتهيأ لنطق الحرف التالي' },
    distractors: {
      en: [
        "Press the tongue on the noon's makhraj",
        'Close both lips firmly',
        'Stretch the vowel before the noon',
      ],
      ar: ['نلصق اللسان بمخرج النون', 'نطبق الشفتين بقوة', 'نمد الحركة التي قبل النون'],
    },
    explanation: {
      en: "The mouth waits near the next letter's makhraj while the ghunnah sounds.",
      ar: 'يكون الفم مهيَّأً لمخرج الحرف التالي، والغنة تخرج من الخيشوم.',
    },
  },
];
