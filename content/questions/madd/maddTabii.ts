import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_TABII_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-tabii-01',
    topicId: 'madd-tabii',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: 'Write the three letters of madd.', ar: 'اكتب أحرف المد الثلاثة.' },
    answerKeys: { en: ['ا و ي'], ar: ['ا و ي'] },
    explanation: {
      en: 'They are alif after a fathah, waw sakinah after a dammah, and ya sakinah after a kasrah.',
      ar: 'هي الألف بعد فتحة، والواو الساكنة بعد ضمة، والياء الساكنة بعد كسرة.',
    },
  },
  {
    id: 'madd-tabii-02',
    topicId: 'madd-tabii',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: "How long is madd tabi'i?", ar: 'ما مقدار المد الطبيعي؟' },
    answer: { en: '2 counts', ar: 'حركتان' },
    distractors: {
      en: ['1 count', '4 or 5 counts', '6 counts'],
      ar: ['حركة واحدة', '٤ أو ٥ حركات', '٦ حركات'],
    },
    explanation: {
      en: 'The natural madd is two counts, no more and no less.',
      ar: 'يُمد الطبيعي حركتين، بلا زيادة ولا نقص.',
    },
  },
  {
    id: 'madd-tabii-03',
    topicId: 'madd-tabii',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: "Every waw in the Qur'an is a madd letter.", ar: 'كل واو في القرآن حرف مد.' },
    isTrue: false,
    explanation: {
      en: 'Waw is a madd letter only when it has no vowel and follows a dammah.',
      ar: 'لا تكون الواو حرف مد إلا إذا سكنت وضُمّ ما قبلها.',
    },
  },
  {
    id: 'madd-tabii-04',
    topicId: 'madd-tabii',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which vowel must come before ya sakinah for it to be a madd letter?',
      ar: 'ما الحركة التي يجب أن تسبق الياء الساكنة لتكون حرف مد؟',
    },
    answerKeys: { en: ['Kasrah'], ar: ['الكسرة'] },
    explanation: {
      en: 'Each madd letter follows its matching vowel, and the vowel that matches ya is kasrah.',
      ar: 'يسبق كلَّ حرف مد حركةٌ من جنسه، والكسرة من جنس الياء.',
    },
  },
  {
    id: 'madd-tabii-05',
    topicId: 'madd-tabii',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Which two things can make a madd longer than its natural length?',
      ar: 'ما السببان اللذان يزيد بهما المد على الطبيعي؟',
    },
    answer: { en: 'Hamzah and sukoon', ar: 'الهمز والسكون' },
    distractors: {
      en: ['Fathah and dammah', 'Ghunnah and qalqalah', 'Tanween and kasrah'],
      ar: ['الفتح والضم', 'الغنة والقلقلة', 'التنوين والكسر'],
    },
    explanation: {
      en: 'A longer madd is caused by a hamzah or a sukoon after the madd letter.',
      ar: 'يزيد المد إذا جاء بعد حرف المد همز أو سكون.',
    },
  },
  {
    id: 'madd-tabii-06',
    topicId: 'madd-tabii',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'A small alif written above a letter is lengthened just like a full alif.',
      ar: 'الألف الصغيرة المرسومة فوق الحرف تُمد كما تُمد الألف الكاملة.',
    },
    isTrue: true,
    explanation: {
      en: "The small letter shows an alif that is pronounced although it is not in the word's spelling.",
      ar: 'الألف الصغيرة تدل على ألف تُنطق وإن حُذفت من الرسم.',
    },
  },
  {
    id: 'madd-tabii-07',
    topicId: 'madd-tabii',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'A word ends in a madd letter and you join it to a word that begins with hamzat al-wasl. What happens to the madd?',
      ar: 'انتهت كلمة بحرف مد ووصلتها بكلمة أولها همزة وصل. ماذا يحدث للمد؟',
    },
    answer: { en: 'It is dropped', ar: 'يسقط في النطق' },
    distractors: {
      en: ['It lasts 2 counts', 'It lasts 4 or 5 counts', 'It lasts 6 counts'],
      ar: ['يُمد حركتين', 'يُمد أربع حركات أو خمسًا', 'يُمد ست حركات'],
    },
    explanation: {
      en: 'Two letters without vowels would meet, so the madd letter is not pronounced.',
      ar: 'يُحذف حرف المد في النطق لئلا يلتقي ساكنان.',
    },
  },
  {
    id: 'madd-tabii-08',
    topicId: 'madd-tabii',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'When is the final alif of the highlighted word pronounced?',
      ar: 'متى تُنطق الألف الأخيرة في الكلمة الملوّنة؟',
    },
    ayah: { ref: '109:4', words: [1] },
    answer: { en: 'Only when stopping', ar: 'في الوقف فقط' },
    distractors: {
      en: ['Only when continuing', 'Stopping or continuing', 'Never'],
      ar: ['في الوصل فقط', 'في الوقف والوصل', 'لا تُنطق أبدًا'],
    },
    explanation: {
      en: 'The oval zero above it shows that it is dropped when you continue, and held two counts when you stop.',
      ar: 'الصفر المستطيل فوقها يدل على أنها تسقط وصلًا، وتُمد حركتين وقفًا.',
    },
  },
];
