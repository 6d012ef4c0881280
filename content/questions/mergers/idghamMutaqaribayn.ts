import type { WrittenQuestion } from '../writtenQuestion';

export const IDGHAM_MUTAQARIBAYN_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'idgham-mutaqaribayn-01',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'What does mutaqaribayn mean?', ar: 'ما معنى «المتقاربين»؟' },
    answer: { en: 'Two letters made close together', ar: 'حرفان تقاربا في المخرج والصفة' },
    distractors: {
      en: [
        'Two letters made far from each other',
        'The same letter written twice',
        'Two letters with the same shape',
      ],
      ar: [
        'حرفان تباعدا في المخرج والصفة',
        'حرفان اتفقا في المخرج والصفة',
        'حرفان تشابها في الرسم',
      ],
    },
    explanation: {
      en: 'They are two different letters that are close in makhraj and qualities.',
      ar: 'هما حرفان مختلفان، قريبان في المخرج والصفة.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-02',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Into which of these letters does Hafs merge a lam sakinah that ends a word?',
      ar: 'في أي هذه الحروف يدغم حفص اللام الساكنة في آخر الكلمة؟',
    },
    answer: { en: 'ر', ar: 'ر' },
    distractors: { en: ['ن', 'ت', 'س'], ar: ['ن', 'ت', 'س'] },
    explanation: {
      en: 'Lam merges into its neighbour ra. At the end of a word it stays clear before the other three.',
      ar: 'تُدغم اللام في الراء لتقاربهما، وتظهر في آخر الكلمة عند الثلاثة الأخرى.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-03',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'When you join the highlighted words, the lam is not heard.',
      ar: 'عند وصل الكلمتين الملوّنتين لا تُسمع اللام.',
    },
    ayah: { ref: '23:93', words: [0, 1] },
    isTrue: true,
    explanation: {
      en: 'The lam sakinah merges into the ra, which is doubled.',
      ar: 'تُدغم اللام الساكنة في الراء، فتُنطق راء مشددة.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-04',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'When lam merges into ra, you hold a ghunnah.',
      ar: 'عند إدغام اللام في الراء نأتي بغنة.',
    },
    isTrue: false,
    explanation: {
      en: 'Neither letter is nasal, so there is no ghunnah.',
      ar: 'ليس في اللام ولا في الراء غنة.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-05',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Into which letter does the lam merge where the highlighted words meet?',
      ar: 'في أي حرف تُدغم اللام عند التقاء الكلمتين الملوّنتين؟',
    },
    ayah: { ref: '23:118', words: [0, 1] },
    answerKeys: { en: ['ر'], ar: ['ر'] },
    explanation: {
      en: 'The lam has no vowel and ra follows it, so you say one doubled ra.',
      ar: 'اللام ساكنة وبعدها راء، فننطق راء واحدة مشددة.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-06',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Into which letter does the qaf merge in the highlighted word?',
      ar: 'في أي حرف تُدغم القاف في الكلمة الملوّنة؟',
    },
    ayah: { ref: '77:20', words: [1] },
    answerKeys: { en: ['ك'], ar: ['ك'] },
    explanation: {
      en: 'Qaf and kaf are neighbours at the back of the tongue.',
      ar: 'القاف والكاف متجاورتان في أقصى اللسان.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-07',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which pair of letters is close in makhraj without sharing one?',
      ar: 'أي حرفين مما يلي متقاربان في المخرج وليسا من مخرج واحد؟',
    },
    answer: { en: 'ق ك', ar: 'ق ك' },
    distractors: { en: ['د ت', 'ذ ظ', 'ب ه'], ar: ['د ت', 'ذ ظ', 'ب ه'] },
    explanation: {
      en: 'Kaf is made just in front of qaf. Dal and ta share a makhraj, and so do ذ and ظ.',
      ar: 'مخرج الكاف بجوار مخرج القاف. أما الدال والتاء فمن مخرج واحد، وكذلك الذال والظاء.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-08',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'The qaf in the highlighted word is read with qalqalah.',
      ar: 'تُقلقل القاف في الكلمة الملوّنة.',
    },
    ayah: { ref: '77:20', words: [1] },
    isTrue: false,
    explanation: {
      en: 'It merges into the kaf, so it has no echo.',
      ar: 'هي مدغمة في الكاف، فلا قلقلة فيها.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-09',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'If you stop on the first highlighted word, its lam is said clearly.',
      ar: 'إذا وقفت على الكلمة الملوّنة الأولى نطقت لامها مظهرة.',
    },
    ayah: { ref: '4:158', words: [0, 1] },
    isTrue: true,
    explanation: {
      en: 'The lam merges only when it is joined to the ra of the next word.',
      ar: 'لا تُدغم اللام إلا إذا وُصلت بالراء في الكلمة التالية.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-10',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Dal sakinah merges into ta. Which kind of merging is that?',
      ar: 'تُدغم الدال الساكنة في التاء. ما نوع هذا الإدغام؟',
    },
    answer: { en: 'Idgham mutajanisayn', ar: 'إدغام المتجانسين' },
    distractors: {
      en: ['Idgham mutaqaribayn', 'Idgham mutamathilayn'],
      ar: ['إدغام المتقاربين', 'إدغام المتماثلين'],
    },
    explanation: {
      en: 'Dal and ta come from the very same makhraj, so they are related letters, not just neighbours.',
      ar: 'الدال والتاء من مخرج واحد، فهما متجانسان لا متقاربان.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-11',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'Why does the lam not merge into the ra here?',
      ar: 'لماذا لا تُدغم اللام في الراء هنا؟',
    },
    ayah: { ref: '83:14', words: [1, 2] },
    answer: { en: 'A saktah separates them', ar: 'لأن بينهما سكتة' },
    distractors: {
      en: ['They are in the same word', 'The lam has a vowel', 'The ra is a light letter'],
      ar: ['لأنهما في كلمة واحدة', 'لأن اللام متحركة', 'لأن الراء مرققة'],
    },
    explanation: {
      en: 'By way of ash-Shatibiyyah, Hafs pauses briefly on the lam, which prevents merging.',
      ar: 'يسكت حفص من طريق الشاطبية على اللام، والسكت يمنع الإدغام.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-12',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Hafs merges the lam sakinah of a verb into a noon after it, because they are neighbours.',
      ar: 'يدغم حفص لام الفعل الساكنة في النون بعدها لتقاربهما.',
    },
    isTrue: false,
    explanation: {
      en: 'The lam of a verb stays clear before noon. Being close is not enough without a transmitted reading.',
      ar: 'لام الفعل تظهر عند النون، فالتقارب وحده لا يكفي من غير رواية.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-13',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'Hafs keeps dal sakinah clear before seen, although their makharij are close.',
      ar: 'يُظهر حفص الدال الساكنة عند السين مع تقارب مخرجيهما.',
    },
    isTrue: true,
    explanation: {
      en: 'He merges only certain neighbouring pairs. This dal is clear and has its qalqalah.',
      ar: 'لا يدغم حفص من المتقاربين إلا أحرفًا معيّنة، فهذه الدال مظهرة مقلقلة.',
    },
  },
  {
    id: 'idgham-mutaqaribayn-14',
    topicId: 'idgham-mutaqaribayn',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'How does the mushaf show that a lam merges completely into a ra?',
      ar: 'كيف يدل المصحف على إدغام اللام في الراء إدغامًا كاملًا؟',
    },
    answer: {
      en: 'No mark on the lam, a shaddah on the ra',
      ar: 'بترك اللام بلا علامة وتشديد الراء',
    },
    distractors: {
      en: [
        'A sukoon on the lam, a shaddah on the ra',
        'A shaddah on the lam, no mark on the ra',
        'A small seen between the lam and the ra',
      ],
      ar: [
        'بوضع سكون على اللام وتشديد الراء',
        'بتشديد اللام وترك الراء بلا علامة',
        'بوضع سين صغيرة بين اللام والراء',
      ],
    },
    explanation: {
      en: 'A fully merged letter is left bare, and the next letter takes a shaddah.',
      ar: 'يُعرّى الحرف المدغم من السكون، ويُشدَّد الحرف الذي بعده.',
    },
  },
];
