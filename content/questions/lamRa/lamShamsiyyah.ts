import type { WrittenQuestion } from '../writtenQuestion';

export const LAM_SHAMSIYYAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'lam-shamsiyyah-01',
    topicId: 'lam-shamsiyyah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters is the lam of “al” silent?',
      ar: 'قبل أي هذه الحروف لا تُنطق لام «ال»؟',
    },
    answer: { en: 'س', ar: 'س' },
    distractors: { en: ['ب', 'ح', 'م'], ar: ['ب', 'ح', 'م'] },
    explanation: {
      en: 'Seen is a sun letter, so the lam merges into it.',
      ar: 'السين حرف شمسي، فتُدغم اللام فيها.',
    },
  },
  {
    id: 'lam-shamsiyyah-02',
    topicId: 'lam-shamsiyyah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The letter after a sun lam has a shaddah.',
      ar: 'الحرف الذي بعد اللام الشمسية مشدد.',
    },
    isTrue: true,
    explanation: {
      en: 'The lam merges into that letter and doubles it.',
      ar: 'تُدغم اللام في ذلك الحرف فيصير مشددًا.',
    },
  },
  {
    id: 'lam-shamsiyyah-03',
    topicId: 'lam-shamsiyyah',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'How many sun letters are there?', ar: 'كم عدد الحروف الشمسية؟' },
    answerKeys: { en: ['14'], ar: ['١٤'] },
    explanation: {
      en: 'Fourteen letters are sun letters, and the other fourteen are moon letters.',
      ar: 'الحروف الشمسية أربعة عشر، والقمرية مثلها.',
    },
  },
  {
    id: 'lam-shamsiyyah-04',
    topicId: 'lam-shamsiyyah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'A sun lam is pronounced when you start reading on its word.',
      ar: 'تُنطق اللام الشمسية إذا بدأنا القراءة بكلمتها.',
    },
    isTrue: false,
    explanation: {
      en: 'You say the hamzah and go straight to the doubled letter. The lam is silent either way.',
      ar: 'ننطق همزة الوصل ثم الحرف المشدد، فاللام مدغمة في الابتداء والوصل.',
    },
  },
  {
    id: 'lam-shamsiyyah-05',
    topicId: 'lam-shamsiyyah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'How can you recognise a sun lam in the mushaf?',
      ar: 'كيف تعرف اللام الشمسية في المصحف؟',
    },
    answer: { en: 'It has no mark, and a shaddah follows', ar: 'لا علامة عليها وبعدها شدة' },
    distractors: {
      en: [
        'It has a sukoon, and no shaddah follows',
        'It has a small meem written above it',
        'It has a madd sign written above it',
      ],
      ar: ['عليها سكون وليس بعدها شدة', 'فوقها ميم صغيرة', 'فوقها علامة المد'],
    },
    explanation: {
      en: 'A fully merged letter is left bare, and the letter it merges into takes a shaddah.',
      ar: 'الحرف المدغم إدغامًا كاملًا يُترك بلا علامة، ويُشدَّد ما بعده.',
    },
  },
  {
    id: 'lam-shamsiyyah-06',
    topicId: 'lam-shamsiyyah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Into which letter does the lam of “al” merge in the highlighted word?',
      ar: 'في أي حرف أُدغمت لام «ال» في الكلمة الملوّنة؟',
    },
    ayah: { ref: '114:1', words: [3] },
    answerKeys: { en: ['ن'], ar: ['ن'] },
    explanation: {
      en: 'Noon is a sun letter. It is doubled, and so it is also held with a ghunnah.',
      ar: 'النون حرف شمسي، فتُشدَّد وتُغَنّ.',
    },
  },
  {
    id: 'lam-shamsiyyah-07',
    topicId: 'lam-shamsiyyah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: { en: 'Which group contains only sun letters?', ar: 'أي مجموعة كل حروفها شمسية؟' },
    answer: { en: 'ت ر ض', ar: 'ت ر ض' },
    distractors: { en: ['ت ج ض', 'ش ي ن', 'د ز ك'], ar: ['ت ج ض', 'ش ي ن', 'د ز ك'] },
    explanation: {
      en: 'Each other group has one moon letter: jeem, ya or kaf.',
      ar: 'التاء والراء والضاد شمسية كلها، أما الجيم والياء والكاف فقمرية.',
    },
  },
  {
    id: 'lam-shamsiyyah-08',
    topicId: 'lam-shamsiyyah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Every sun letter is made with the tongue.',
      ar: 'الحروف الشمسية كلها تخرج من اللسان.',
    },
    isTrue: true,
    explanation: {
      en: "They are made at or near the lam's own makhraj, which is why the lam merges into them.",
      ar: 'مخارجها عند مخرج اللام أو قريبة منه، ولذلك أُدغمت اللام فيها.',
    },
  },
];
