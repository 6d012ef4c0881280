import type { WrittenQuestion } from '../writtenQuestion';

export const IDGHAM_MUTAMATHILAYN_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'idgham-mutamathilayn-01',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Which pair of letters is mutamathilayn?', ar: 'أي حرفين مما يلي متماثلان؟' },
    answer: { en: 'Ba and ba', ar: 'الباء والباء' },
    distractors: {
      en: ['Dal and ta', 'Lam and ra', 'Qaf and kaf'],
      ar: ['الدال والتاء', 'اللام والراء', 'القاف والكاف'],
    },
    explanation: {
      en: 'Mutamathilayn are the same letter twice, with the same makhraj and qualities.',
      ar: 'المتماثلان حرف واحد تكرر، فاتفقا في المخرج والصفة.',
    },
  },
  {
    id: 'idgham-mutamathilayn-02',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Two identical letters that merge are read as one letter with a shaddah.',
      ar: 'يُنطق المتماثلان بعد الإدغام حرفًا واحدًا مشددًا.',
    },
    isTrue: true,
    explanation: {
      en: 'The first goes into the second, and the tongue or lips move only once.',
      ar: 'يدخل الأول في الثاني، فننطقهما دفعة واحدة.',
    },
  },
  {
    id: 'idgham-mutamathilayn-03',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Which letter merges into its twin where the highlighted words meet?',
      ar: 'ما الحرف الذي أُدغم في مثله عند التقاء الكلمتين الملوّنتين؟',
    },
    ayah: { ref: '89:17', words: [1, 2] },
    answerKeys: { en: ['ل'], ar: ['ل'] },
    explanation: {
      en: 'The first word ends in lam sakinah and the second begins with lam.',
      ar: 'الكلمة الأولى آخرها لام ساكنة، والثانية أولها لام.',
    },
  },
  {
    id: 'idgham-mutamathilayn-04',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'When does Hafs merge two identical consonants that meet across two words?',
      ar: 'متى يدغم حفص الحرفين المتماثلين إذا التقيا في كلمتين؟',
    },
    answer: { en: 'When only the first has a sukoon', ar: 'إذا سكن الأول وتحرك الثاني' },
    distractors: {
      en: [
        'When only the second has a sukoon',
        'When both of them have a vowel',
        'When both of them are heavy',
      ],
      ar: ['إذا تحرك الأول وسكن الثاني', 'إذا كان الحرفان متحركين', 'إذا كان الحرفان مفخمين'],
    },
    explanation: {
      en: 'The first must have a sukoon and the second a vowel. This is called idgham saghir.',
      ar: 'شرطه أن يسكن الأول ويتحرك الثاني، ويسمى الإدغام الصغير.',
    },
  },
  {
    id: 'idgham-mutamathilayn-05',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'When you join the highlighted words, the ba that ends the first one has qalqalah.',
      ar: 'عند وصل الكلمتين الملوّنتين تُقلقل الباء التي في آخر الأولى.',
    },
    ayah: { ref: '27:28', words: [0, 1] },
    isTrue: false,
    explanation: {
      en: 'It merges into the next ba, and a merged letter has no echo.',
      ar: 'هي مدغمة في الباء بعدها، والمدغم لا يُقلقل.',
    },
  },
  {
    id: 'idgham-mutamathilayn-06',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Every merging of identical letters is held with a ghunnah.',
      ar: 'كل إدغام متماثلين تصاحبه غنة.',
    },
    isTrue: false,
    explanation: {
      en: 'There is a ghunnah only when the letter is noon or meem.',
      ar: 'لا غنة فيه إلا إذا كان الحرف نونًا أو ميمًا.',
    },
  },
  {
    id: 'idgham-mutamathilayn-07',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'A word ends in a madd waw and the next begins with waw. What do you do?',
      ar: 'انتهت كلمة بواو مدية وبدأت التي بعدها بواو. ماذا تفعل؟',
    },
    answer: { en: 'Keep the madd and do not merge', ar: 'أمد الأولى ولا أدغمها' },
    distractors: {
      en: [
        'Merge them and hold a ghunnah',
        'Merge them without any ghunnah',
        'Drop the second waw altogether',
      ],
      ar: ['أدغمها مع الغنة', 'أدغمها من غير غنة', 'أحذف الواو الثانية من النطق'],
    },
    explanation: {
      en: 'Merging would remove the madd, so the two waws are kept apart.',
      ar: 'لو أُدغمت لذهب المد، فتبقى الواوان منفصلتين.',
    },
  },
  {
    id: 'idgham-mutamathilayn-08',
    topicId: 'idgham-mutamathilayn',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'A waw sakinah after a fathah merges into a waw that begins the next word.',
      ar: 'تُدغم الواو الساكنة المفتوح ما قبلها في واو تبدأ بها الكلمة التالية.',
    },
    isTrue: true,
    explanation: {
      en: 'After a fathah it is a soft letter, not a madd letter, so it merges like any consonant.',
      ar: 'هي بعد الفتحة حرف لين لا حرف مد، فتُدغم كسائر الحروف.',
    },
  },
];
