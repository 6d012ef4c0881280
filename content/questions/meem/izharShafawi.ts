import type { WrittenQuestion } from '../writtenQuestion';

export const IZHAR_SHAFAWI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'izhar-shafawi-01',
    topicId: 'izhar-shafawi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters is meem sakinah said clearly?',
      ar: 'عند أي هذه الحروف تظهر الميم الساكنة؟',
    },
    answer: { en: 'ت', ar: 'ت' },
    distractors: { en: ['ب', 'م'], ar: ['ب', 'م'] },
    explanation: {
      en: 'Meem sakinah is hidden before ba, merged into meem, and clear before every other letter.',
      ar: 'تُخفى الميم عند الباء، وتُدغم في الميم، وتظهر عند بقية الحروف.',
    },
  },
  {
    id: 'izhar-shafawi-02',
    topicId: 'izhar-shafawi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'In izhar shafawi, the meem is held with a two-count ghunnah.',
      ar: 'في الإظهار الشفوي نغنّ الميم بمقدار حركتين.',
    },
    isTrue: false,
    explanation: {
      en: 'Close the lips on the meem and move on without holding it.',
      ar: 'نطبق الشفتين على الميم وننتقل إلى ما بعدها من غير إطالة الغنة.',
    },
  },
  {
    id: 'izhar-shafawi-03',
    topicId: 'izhar-shafawi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The meem in the highlighted word is said clearly.',
      ar: 'تُنطق الميم في الكلمة الملوّنة مظهرة.',
    },
    ayah: { ref: '1:2', words: [0] },
    isTrue: true,
    explanation: {
      en: 'The meem sakinah comes before dal, so it is clear.',
      ar: 'جاءت الدال بعد الميم الساكنة، فحكمها الإظهار.',
    },
  },
  {
    id: 'izhar-shafawi-04',
    topicId: 'izhar-shafawi',
    difficulty: 'medium',
    type: 'short',
    prompt: { en: 'How many letters does izhar shafawi have?', ar: 'كم عدد حروف الإظهار الشفوي؟' },
    answerKeys: { en: ['26'], ar: ['٢٦'] },
    explanation: {
      en: 'They are all 28 letters except ba and meem.',
      ar: 'هي الحروف الثمانية والعشرون ما عدا الباء والميم.',
    },
  },
  {
    id: 'izhar-shafawi-05',
    topicId: 'izhar-shafawi',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Meem sakinah is clear before all but two letters. Which two?',
      ar: 'تظهر الميم الساكنة عند جميع الحروف إلا حرفين. ما هما؟',
    },
    answerKeys: { en: ['ب م'], ar: ['ب م'] },
    explanation: {
      en: 'It is hidden before ba and merged into meem.',
      ar: 'تُخفى عند الباء، وتُدغم في الميم.',
    },
  },
  {
    id: 'izhar-shafawi-06',
    topicId: 'izhar-shafawi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Izhar shafawi can happen inside one word as well as between two words.',
      ar: 'يقع الإظهار الشفوي في كلمة واحدة وبين كلمتين.',
    },
    isTrue: true,
    explanation: {
      en: 'The meem is clear whether the next letter is in its own word or the following one.',
      ar: 'تظهر الميم سواء أكان الحرف التالي في كلمتها أم في الكلمة التي بعدها.',
    },
  },
  {
    id: 'izhar-shafawi-07',
    topicId: 'izhar-shafawi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Before which two letters must you take extra care to keep meem sakinah clear?',
      ar: 'عند أي حرفين تتأكد العناية بإظهار الميم الساكنة؟',
    },
    answer: { en: 'و ف', ar: 'و ف' },
    distractors: { en: ['ل ر', 'ء ه', 'ق ك'], ar: ['ل ر', 'ء ه', 'ق ك'] },
    explanation: {
      en: 'Waw and fa are also made at the lips, so it is easy to hide the meem by mistake.',
      ar: 'الواو والفاء من أحرف الشفتين، فيسهل أن يخفي القارئ الميم عندهما خطأً.',
    },
  },
  {
    id: 'izhar-shafawi-08',
    topicId: 'izhar-shafawi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: "Meem sakinah is clear before the throat letter 'ayn. Why is this still called shafawi?",
      ar: 'تظهر الميم الساكنة قبل العين، وهي حرف حلقي. فلماذا يسمى هذا الإظهار شفويًّا؟',
    },
    answer: { en: 'The meem comes from the lips', ar: 'لأن الميم تخرج من الشفتين' },
    distractors: {
      en: [
        "The 'ayn comes from the lips",
        'The lips stay apart for both',
        'The lips are rounded after it',
      ],
      ar: ['لأن العين تخرج من الشفتين', 'لأن الشفتين تنفتحان في الحرفين', 'لأن الشفتين تُضمان بعده'],
    },
    explanation: {
      en: "The rule is named after the meem's own makhraj, whichever letter follows it.",
      ar: 'يُنسب هذا الإظهار إلى مخرج الميم نفسها، أيًّا كان الحرف الذي بعدها.',
    },
  },
];
