import type { WrittenQuestion } from '../writtenQuestion';

export const IDGHAM_MUTAJANISAYN_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'idgham-mutajanisayn-01',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'What do two mutajanis letters have in common?',
      ar: 'فيمَ يتفق الحرفان المتجانسان؟',
    },
    answer: { en: 'Their makhraj', ar: 'في المخرج' },
    distractors: {
      en: ['All their qualities', 'Their written shape', 'Their vowel'],
      ar: ['في جميع الصفات', 'في شكل الكتابة', 'في الحركة'],
    },
    explanation: {
      en: 'They come from one makhraj but differ in some qualities.',
      ar: 'يخرجان من مخرج واحد، ويختلفان في بعض الصفات.',
    },
  },
  {
    id: 'idgham-mutajanisayn-02',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Into which of these letters does Hafs merge dal sakinah?',
      ar: 'في أي هذه الحروف يدغم حفص الدال الساكنة؟',
    },
    answer: { en: 'ت', ar: 'ت' },
    distractors: { en: ['س', 'ج', 'ك'], ar: ['س', 'ج', 'ك'] },
    explanation: {
      en: 'Dal and ta share a makhraj, so the dal merges into the ta.',
      ar: 'الدال والتاء من مخرج واحد، فتُدغم الدال في التاء.',
    },
  },
  {
    id: 'idgham-mutajanisayn-03',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'The dal in the highlighted word merges into the letter after it.',
      ar: 'تُدغم الدال في الكلمة الملوّنة في الحرف الذي بعدها.',
    },
    ayah: { ref: '74:14', words: [0] },
    isTrue: true,
    explanation: {
      en: 'The dal has no vowel and ta follows it, so you say one doubled ta.',
      ar: 'الدال ساكنة وبعدها تاء، فننطق تاء واحدة مشددة.',
    },
  },
  {
    id: 'idgham-mutajanisayn-04',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Any two letters from one makhraj merge when the first has a sukoon.',
      ar: 'كل حرفين من مخرج واحد يُدغمان إذا سكن أولهما.',
    },
    isTrue: false,
    explanation: {
      en: 'Hafs merges only certain pairs, such as dal into ta.',
      ar: 'لا يدغم حفص إلا أحرفًا معيّنة، كالدال في التاء.',
    },
  },
  {
    id: 'idgham-mutajanisayn-05',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which letter is not heard, because it merges, when you join the highlighted words?',
      ar: 'ما الحرف الذي لا يُسمع لأنه أُدغم عند وصل الكلمتين الملوّنتين؟',
    },
    ayah: { ref: '43:39', words: [3, 4] },
    answerKeys: { en: ['ذ'], ar: ['ذ'] },
    explanation: {
      en: 'The dhal merges into ظ, which comes from the same makhraj.',
      ar: 'أُدغمت الذال في الظاء، وهما من مخرج واحد.',
    },
  },
  {
    id: 'idgham-mutajanisayn-06',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which pair of letters shares one makhraj?',
      ar: 'أي حرفين مما يلي من مخرج واحد؟',
    },
    answer: { en: 'ث ذ', ar: 'ث ذ' },
    distractors: { en: ['س ش', 'د ذ', 'ح خ'], ar: ['س ش', 'د ذ', 'ح خ'] },
    explanation: {
      en: 'Tha and dhal both come from the tip of the tongue on the edges of the upper front teeth.',
      ar: 'الثاء والذال تخرجان من طرف اللسان مع أطراف الثنايا العليا.',
    },
  },
  {
    id: 'idgham-mutajanisayn-07',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'What happens to the ط in the highlighted word?',
      ar: 'ماذا يحدث للطاء في الكلمة الملوّنة؟',
    },
    ayah: { ref: '5:28', words: [1] },
    answer: { en: 'It merges, but its heaviness stays', ar: 'تُدغم ويبقى إطباقها' },
    distractors: {
      en: [
        'It merges, and nothing of it stays',
        'It is said clearly, with an echo',
        'It is hidden, with a long ghunnah',
      ],
      ar: ['تُدغم ولا يبقى منها شيء', 'تظهر مع القلقلة', 'تُخفى مع الغنة'],
    },
    explanation: {
      en: 'It is stronger than the ta, so the merging is incomplete: its itbaq stays, with no qalqalah.',
      ar: 'الطاء أقوى من التاء، فإدغامها ناقص: يبقى الإطباق وتذهب القلقلة.',
    },
  },
  {
    id: 'idgham-mutajanisayn-08',
    topicId: 'idgham-mutajanisayn',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'By way of ash-Shatibiyyah, Hafs joins the highlighted words with a doubled meem and a ghunnah.',
      ar: 'يصل حفص من طريق الشاطبية الكلمتين الملوّنتين بميم مشددة مع الغنة.',
    },
    ayah: { ref: '11:42', words: [13, 14] },
    isTrue: true,
    explanation: {
      en: 'The ba merges into the meem, as both come from the lips, and a doubled meem always has a ghunnah.',
      ar: 'تُدغم الباء في الميم لأنهما من الشفتين، والميم المشددة تُغَنّ دائمًا.',
    },
  },
];
