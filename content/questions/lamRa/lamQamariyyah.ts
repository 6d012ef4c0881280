import type { WrittenQuestion } from '../writtenQuestion';

export const LAM_QAMARIYYAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'lam-qamariyyah-01',
    topicId: 'lam-qamariyyah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Before which of these letters is the lam of “al” pronounced?',
      ar: 'قبل أي هذه الحروف تُنطق لام «ال»؟',
    },
    answer: { en: 'ق', ar: 'ق' },
    distractors: { en: ['ش', 'ن', 'ر'], ar: ['ش', 'ن', 'ر'] },
    explanation: {
      en: 'Qaf is a moon letter. Sheen, noon and ra are sun letters.',
      ar: 'القاف حرف قمري، والشين والنون والراء حروف شمسية.',
    },
  },
  {
    id: 'lam-qamariyyah-02',
    topicId: 'lam-qamariyyah',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'How many moon letters are there?', ar: 'كم عدد الحروف القمرية؟' },
    answerKeys: { en: ['14'], ar: ['١٤'] },
    explanation: {
      en: 'Half of the 28 letters are moon letters, gathered in ابغ حجك وخف عقيمه.',
      ar: 'هي نصف الحروف، ويجمعها «ابغ حجك وخف عقيمه».',
    },
  },
  {
    id: 'lam-qamariyyah-03',
    topicId: 'lam-qamariyyah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: 'A moon lam is both written and pronounced.', ar: 'اللام القمرية تُكتب وتُنطق.' },
    isTrue: true,
    explanation: { en: 'It is said clearly, with a sukoon.', ar: 'ننطقها ساكنة واضحة.' },
  },
  {
    id: 'lam-qamariyyah-04',
    topicId: 'lam-qamariyyah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: { en: 'Which phrase gathers the moon letters?', ar: 'أي عبارة تجمع الحروف القمرية؟' },
    answer: { en: 'ابغ حجك وخف عقيمه', ar: 'ابغ حجك وخف عقيمه' },
    distractors: {
      en: ['فحثه شخص سكت', 'خص ضغط قظ', 'نقص عسلكم'],
      ar: ['فحثه شخص سكت', 'خص ضغط قظ', 'نقص عسلكم'],
    },
    explanation: {
      en: 'The fourteen moon letters are gathered in ابغ حجك وخف عقيمه.',
      ar: 'الحروف القمرية أربعة عشر، يجمعها «ابغ حجك وخف عقيمه».',
    },
  },
  {
    id: 'lam-qamariyyah-05',
    topicId: 'lam-qamariyyah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Jeem is a sun letter, so the lam of “al” is silent before it.',
      ar: 'الجيم حرف شمسي، فلا تُنطق لام «ال» قبلها.',
    },
    isTrue: false,
    explanation: {
      en: 'Jeem is a moon letter. Dropping the lam before it is a common mistake.',
      ar: 'الجيم حرف قمري، وإدغام اللام فيها خطأ شائع.',
    },
  },
  {
    id: 'lam-qamariyyah-06',
    topicId: 'lam-qamariyyah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter makes the lam of “al” clear in the highlighted word?',
      ar: 'ما الحرف الذي ظهرت بسببه لام «ال» في الكلمة الملوّنة؟',
    },
    ayah: { ref: '113:1', words: [3] },
    answerKeys: { en: ['ف'], ar: ['ف'] },
    explanation: {
      en: 'Fa comes straight after the article, and it is a moon letter.',
      ar: 'جاءت الفاء بعد لام التعريف، وهي حرف قمري.',
    },
  },
  {
    id: 'lam-qamariyyah-07',
    topicId: 'lam-qamariyyah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'All six throat letters are moon letters.',
      ar: 'أحرف الحلق الستة كلها حروف قمرية.',
    },
    isTrue: true,
    explanation: {
      en: "The throat is far from the lam's makhraj, so the lam stays clear before all six.",
      ar: 'الحلق بعيد عن مخرج اللام، فتظهر اللام عند أحرفه كلها.',
    },
  },
  {
    id: 'lam-qamariyyah-08',
    topicId: 'lam-qamariyyah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: { en: 'Which group contains only moon letters?', ar: 'أي مجموعة كل حروفها قمرية؟' },
    answer: { en: 'ب ج ك', ar: 'ب ج ك' },
    distractors: { en: ['ب د ك', 'ف ن م', 'ق ط ع'], ar: ['ب د ك', 'ف ن م', 'ق ط ع'] },
    explanation: {
      en: 'Ba, jeem and kaf are all moon letters. Each other group has one sun letter: د ن ط',
      ar: 'الباء والجيم والكاف قمرية كلها، أما الدال والنون والطاء فشمسية.',
    },
  },
];
