import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_IWAD_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-iwad-01',
    topicId: 'madd-iwad',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which ending becomes an alif when you stop on it?',
      ar: 'أي مما يلي يصير ألفًا عند الوقف؟',
    },
    answer: { en: 'Tanween with fathah', ar: 'تنوين الفتح' },
    distractors: {
      en: ['Tanween with dammah', 'Tanween with kasrah', 'A single fathah'],
      ar: ['تنوين الضم', 'تنوين الكسر', 'الفتحة الواحدة'],
    },
    explanation: {
      en: 'Only tanween with fathah is replaced by an alif. The others give way to a sukoon.',
      ar: 'تنوين الفتح وحده يُعوَّض عنه بألف، ونقف على الباقي بالسكون.',
    },
  },
  {
    id: 'madd-iwad-02',
    topicId: 'madd-iwad',
    difficulty: 'easy',
    type: 'short',
    prompt: { en: "For how many counts is madd 'iwad held?", ar: 'كم حركة مقدار مد العوض؟' },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'The alif that replaces the tanween lasts two counts.',
      ar: 'تُمد الألف التي حلّت محل التنوين حركتين.',
    },
  },
  {
    id: 'madd-iwad-03',
    topicId: 'madd-iwad',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: { en: "Madd 'iwad happens only when you stop.", ar: 'لا يكون مد العوض إلا في الوقف.' },
    isTrue: true,
    explanation: {
      en: 'If you continue, the tanween is pronounced and there is no alif.',
      ar: 'إذا وصلنا نطقنا التنوين ولم نأت بالألف.',
    },
  },
  {
    id: 'madd-iwad-04',
    topicId: 'madd-iwad',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'How do you stop on a ta marbutah that has tanween with fathah?',
      ar: 'كيف تقف على تاء مربوطة منوّنة بالفتح؟',
    },
    answer: { en: 'With a ha sakinah', ar: 'بهاء ساكنة' },
    distractors: {
      en: ['With a ta sakinah', 'With a two-count alif', 'With a clear noon'],
      ar: ['بتاء ساكنة', 'بألف تُمد حركتين', 'بنون مظهرة'],
    },
    explanation: {
      en: 'Ta marbutah is the exception: it becomes a ha with a sukoon, and there is no madd.',
      ar: 'التاء المربوطة مستثناة، فنقف عليها بهاء ساكنة بلا مد.',
    },
  },
  {
    id: 'madd-iwad-05',
    topicId: 'madd-iwad',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'You stop on the highlighted word. Which letter is said in place of its tanween?',
      ar: 'إذا وقفت على الكلمة الملوّنة، فما الحرف الذي تنطقه بدل التنوين؟',
    },
    ayah: { ref: '78:6', words: [3] },
    answerKeys: { en: ['ا'], ar: ['ا'] },
    explanation: {
      en: 'Tanween with fathah becomes an alif of two counts.',
      ar: 'يُعوَّض عن تنوين الفتح بألف تُمد حركتين.',
    },
  },
  {
    id: 'madd-iwad-06',
    topicId: 'madd-iwad',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: "Stopping on the highlighted word gives a madd 'iwad.",
      ar: 'في الوقف على الكلمة الملوّنة مد عوض.',
    },
    ayah: { ref: '112:1', words: [3] },
    isTrue: false,
    explanation: {
      en: 'Its tanween is with dammah, so it is dropped and the dal takes a sukoon.',
      ar: 'تنوينها تنوين ضم، فيُحذف وتسكن الدال.',
    },
  },
  {
    id: 'madd-iwad-07',
    topicId: 'madd-iwad',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'If a word ends in a hamzah with tanween of fathah, you stop with an alif even when none is written.',
      ar: 'إذا انتهت الكلمة بهمزة منوّنة بالفتح وقفنا عليها بألف وإن لم تُرسم.',
    },
    isTrue: true,
    explanation: {
      en: 'The alif replaces the tanween in speech, whether or not the spelling shows it.',
      ar: 'الألف عوض عن التنوين في النطق، رُسمت أو لم تُرسم.',
    },
  },
  {
    id: 'madd-iwad-08',
    topicId: 'madd-iwad',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'The highlighted word ends with a small meem. How do you stop on it?',
      ar: 'في آخر الكلمة الملوّنة ميم صغيرة. كيف تقف عليها؟',
    },
    ayah: { ref: '110:3', words: [6] },
    answer: { en: 'With a two-count alif', ar: 'بألف تُمد حركتين' },
    distractors: {
      en: ['With a hidden meem', 'With an echo on the ba', 'With a clear noon sakinah'],
      ar: ['بميم مخفاة مع الغنة', 'بباء ساكنة مقلقلة', 'بنون ساكنة مظهرة'],
    },
    explanation: {
      en: 'The small meem applies only if you read on. When you stop, the tanween becomes an alif.',
      ar: 'الميم الصغيرة لحال الوصل فقط، أما في الوقف فيصير التنوين ألفًا.',
    },
  },
];
