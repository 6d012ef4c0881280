import type { WrittenQuestion } from '../writtenQuestion';

export const IKHFA_SHAFAWI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'ikhfa-shafawi-01',
    topicId: 'ikhfa-shafawi',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Before which letter is meem sakinah hidden?',
      ar: 'عند أي حرف تُخفى الميم الساكنة؟',
    },
    answerKeys: { en: ['ب'], ar: ['ب'] },
    explanation: {
      en: 'Ikhfa shafawi has just one letter, ba.',
      ar: 'للإخفاء الشفوي حرف واحد هو الباء.',
    },
  },
  {
    id: 'ikhfa-shafawi-02',
    topicId: 'ikhfa-shafawi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'The word shafawi refers to which part of the body?',
      ar: 'إلى أي عضو تُنسب كلمة «شفوي»؟',
    },
    answer: { en: 'The lips', ar: 'الشفتان' },
    distractors: { en: ['The throat', 'The tongue', 'The nose'], ar: ['الحلق', 'اللسان', 'الأنف'] },
    explanation: {
      en: 'Shafawi means “of the lips”, where meem and ba are both made.',
      ar: 'هي نسبة إلى الشفتين، ومنهما تخرج الميم والباء.',
    },
  },
  {
    id: 'ikhfa-shafawi-03',
    topicId: 'ikhfa-shafawi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'Ikhfa shafawi is read with a ghunnah.', ar: 'تصاحب الإخفاءَ الشفوي غنة.' },
    isTrue: true,
    explanation: {
      en: 'The hidden meem is held in the nose for two counts.',
      ar: 'نغنّ الميم المخفاة بمقدار حركتين.',
    },
  },
  {
    id: 'ikhfa-shafawi-04',
    topicId: 'ikhfa-shafawi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Meem sakinah is hidden before the same fifteen letters as noon sakinah.',
      ar: 'تُخفى الميم الساكنة عند الحروف الخمسة عشر التي تُخفى عندها النون.',
    },
    isTrue: false,
    explanation: {
      en: 'Meem sakinah is clear before those fifteen. It is hidden only before ba.',
      ar: 'تظهر الميم عند تلك الحروف، ولا تُخفى إلا عند الباء.',
    },
  },
  {
    id: 'ikhfa-shafawi-05',
    topicId: 'ikhfa-shafawi',
    difficulty: 'medium',
    type: 'short',
    prompt: { en: 'How many rules does meem sakinah have?', ar: 'كم عدد أحكام الميم الساكنة؟' },
    answerKeys: { en: ['3'], ar: ['٣'] },
    explanation: {
      en: 'It has three: ikhfa before ba, idgham before meem, and izhar before the rest.',
      ar: 'أحكامها ثلاثة: الإخفاء عند الباء، والإدغام في الميم، والإظهار عند الباقي.',
    },
  },
  {
    id: 'ikhfa-shafawi-06',
    topicId: 'ikhfa-shafawi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'How is meem sakinah read before fa?', ar: 'كيف تُقرأ الميم الساكنة قبل الفاء؟' },
    answer: { en: 'Said clearly, with no hold', ar: 'بالإظهار' },
    distractors: {
      en: ['Hidden with ghunnah', 'Merged with ghunnah', 'Merged without any ghunnah'],
      ar: ['بالإخفاء', 'بالإدغام بغنة', 'بالإدغام بغير غنة'],
    },
    explanation: {
      en: 'Although fa is made near the meem, only ba causes the meem to be hidden.',
      ar: 'الفاء قريبة من مخرج الميم، لكن الميم لا تُخفى إلا عند الباء.',
    },
  },
  {
    id: 'ikhfa-shafawi-07',
    topicId: 'ikhfa-shafawi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Which rule of noon sakinah sounds the same as ikhfa shafawi?',
      ar: 'أي أحكام النون الساكنة يشبه الإخفاء الشفوي في النطق تمامًا؟',
    },
    answer: { en: 'Iqlab', ar: 'الإقلاب' },
    distractors: {
      en: ['Ikhfa haqiqi', 'Idgham with ghunnah', 'Izhar halqi'],
      ar: ['الإخفاء الحقيقي', 'الإدغام بغنة', 'الإظهار الحلقي'],
    },
    explanation: {
      en: 'Both end in a meem hidden before ba. In iqlab that meem began as a noon.',
      ar: 'في كليهما ميم مخفاة عند الباء، غير أن أصلها في الإقلاب نون.',
    },
  },
  {
    id: 'ikhfa-shafawi-08',
    topicId: 'ikhfa-shafawi',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'If you stop on the first highlighted word, its last meem is said clearly.',
      ar: 'إذا وقفت على الكلمة الملوّنة الأولى نطقت ميمها الأخيرة مظهرة.',
    },
    ayah: { ref: '105:4', words: [0, 1] },
    isTrue: true,
    explanation: {
      en: 'The meem is hidden only when it is joined to the ba of the next word.',
      ar: 'لا تُخفى الميم إلا إذا وُصلت بالباء في الكلمة التالية.',
    },
  },
];
