import type { WrittenQuestion } from '../writtenQuestion';

export const IDGHAM_SHAFAWI_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'idgham-shafawi-01',
    topicId: 'idgham-shafawi',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'Into which letter does meem sakinah merge?',
      ar: 'في أي حرف تُدغم الميم الساكنة؟',
    },
    answerKeys: { en: ['م'], ar: ['م'] },
    explanation: {
      en: 'Meem sakinah merges only into another meem.',
      ar: 'لا تُدغم الميم الساكنة إلا في ميم مثلها.',
    },
  },
  {
    id: 'idgham-shafawi-02',
    topicId: 'idgham-shafawi',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'When meem sakinah meets another meem, they are read as one doubled meem.',
      ar: 'إذا التقت الميم الساكنة بميم بعدها نُطقتا ميمًا واحدة مشددة.',
    },
    isTrue: true,
    explanation: {
      en: 'The first merges into the second, with a ghunnah of two counts.',
      ar: 'تُدغم الأولى في الثانية مع غنة مقدارها حركتان.',
    },
  },
  {
    id: 'idgham-shafawi-03',
    topicId: 'idgham-shafawi',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'How long is the ghunnah in idgham shafawi?',
      ar: 'ما مقدار الغنة في الإدغام الشفوي؟',
    },
    answer: { en: '2 counts', ar: 'حركتان' },
    distractors: {
      en: ['1 count', '4 counts', '6 counts'],
      ar: ['حركة واحدة', '٤ حركات', '٦ حركات'],
    },
    explanation: {
      en: 'The two meems become a doubled meem, which is held for two counts.',
      ar: 'تصير الميمان ميمًا مشددة، وغنتها حركتان.',
    },
  },
  {
    id: 'idgham-shafawi-04',
    topicId: 'idgham-shafawi',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Meem sakinah merges into all four letters of ينمو.',
      ar: 'تُدغم الميم الساكنة في أحرف «ينمو» الأربعة.',
    },
    isTrue: false,
    explanation: {
      en: 'Those are the letters for noon sakinah. Meem sakinah is clear before ya, noon and waw.',
      ar: 'تلك أحرف إدغام النون، أما الميم فتظهر عند الياء والنون والواو.',
    },
  },
  {
    id: 'idgham-shafawi-05',
    topicId: 'idgham-shafawi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'How is meem sakinah read before noon?',
      ar: 'كيف تُقرأ الميم الساكنة قبل النون؟',
    },
    answer: { en: 'Said clearly, with no hold', ar: 'بالإظهار' },
    distractors: {
      en: ['Merged with ghunnah', 'Hidden with ghunnah', 'Merged without any ghunnah'],
      ar: ['بالإدغام بغنة', 'بالإخفاء', 'بالإدغام بغير غنة'],
    },
    explanation: {
      en: 'Both letters are nasal, but meem sakinah merges only into meem.',
      ar: 'الحرفان يشتركان في الغنة، لكن الميم لا تُدغم إلا في الميم.',
    },
  },
  {
    id: 'idgham-shafawi-06',
    topicId: 'idgham-shafawi',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'What do you hear where the highlighted words meet?',
      ar: 'ماذا تسمع عند التقاء الكلمتين الملوّنتين؟',
    },
    ayah: { ref: '104:8', words: [1, 2] },
    answer: { en: 'One doubled meem with ghunnah', ar: 'ميمًا مشددة مع الغنة' },
    distractors: {
      en: [
        'One doubled meem without ghunnah',
        'Two meems with a pause between',
        'A hidden noon and then a meem',
      ],
      ar: ['ميمًا مشددة بلا غنة', 'ميمين بينهما سكتة', 'نونًا مخفاة ثم ميمًا'],
    },
    explanation: {
      en: 'The meem sakinah merges into the next meem, and the ghunnah is held.',
      ar: 'تُدغم الميم الساكنة في الميم التي بعدها مع الغنة.',
    },
  },
  {
    id: 'idgham-shafawi-07',
    topicId: 'idgham-shafawi',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'What is another name for idgham shafawi?',
      ar: 'ما الاسم الآخر للإدغام الشفوي؟',
    },
    answer: { en: 'Idgham mithlayn saghir', ar: 'إدغام مثلين صغير' },
    distractors: {
      en: ['Idgham mithlayn kabir', 'Idgham mutajanisayn', 'Idgham mutaqaribayn'],
      ar: ['إدغام مثلين كبير', 'إدغام متجانسين', 'إدغام متقاربين'],
    },
    explanation: {
      en: 'Mithlayn means that the letters are the same, and saghir that the first has a sukoon and the second a vowel.',
      ar: 'هو «مثلين» لأن الحرفين متماثلان، و«صغير» لأن الأول ساكن والثاني متحرك.',
    },
  },
  {
    id: 'idgham-shafawi-08',
    topicId: 'idgham-shafawi',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'The merging between the highlighted words is idgham shafawi.',
      ar: 'الإدغام بين الكلمتين الملوّنتين إدغام شفوي.',
    },
    ayah: { ref: '111:5', words: [3, 4] },
    isTrue: false,
    explanation: {
      en: "The merged letter is a noon sakinah, not a meem, so this is the noon's idgham with ghunnah.",
      ar: 'الحرف المدغم نون ساكنة لا ميم، فهو إدغام بغنة من أحكام النون.',
    },
  },
];
