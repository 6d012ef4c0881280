import { getSurahName } from '../../../domain/quran/surahs';
import type { WrittenQuestion } from '../writtenQuestion';

export const MADD_BADAL_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'madd-badal-01',
    topicId: 'madd-badal',
    difficulty: 'easy',
    type: 'mcq',
    prompt: { en: 'Where is the hamzah in madd badal?', ar: 'أين تقع الهمزة في مد البدل؟' },
    answer: { en: 'Just before the madd letter', ar: 'قبل حرف المد مباشرة' },
    distractors: {
      en: ['Just after the madd letter', 'At the start of the next word', 'There is no hamzah'],
      ar: ['بعد حرف المد مباشرة', 'في أول الكلمة التالية', 'لا همزة فيه'],
    },
    explanation: {
      en: 'In madd badal the hamzah comes first and the madd letter follows it.',
      ar: 'في مد البدل تتقدم الهمزة ويأتي حرف المد بعدها.',
    },
  },
  {
    id: 'madd-badal-02',
    topicId: 'madd-badal',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'For how many counts does Hafs hold madd badal?',
      ar: 'كم حركة يمد حفص مد البدل؟',
    },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'Hafs holds it for two counts, like the natural madd.',
      ar: 'يمده حفص حركتين كالمد الطبيعي.',
    },
  },
  {
    id: 'madd-badal-03',
    topicId: 'madd-badal',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'A hamzah before a madd letter makes it four or five counts for Hafs.',
      ar: 'إذا سبقت الهمزة حرف المد مدّه حفص أربع حركات أو خمسًا.',
    },
    isTrue: false,
    explanation: {
      en: 'Only a hamzah after the madd letter lengthens it. With a hamzah before it, it stays two counts.',
      ar: 'الهمزة التي تزيد المد هي التي بعده، أما التي قبله فيبقى معها حركتين.',
    },
  },
  {
    id: 'madd-badal-04',
    topicId: 'madd-badal',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Madd badal can occur with any of the three madd letters.',
      ar: 'يقع مد البدل مع أحرف المد الثلاثة.',
    },
    isTrue: true,
    explanation: {
      en: 'A hamzah may come before alif, waw or ya.',
      ar: 'قد تتقدم الهمزة على الألف أو الواو أو الياء.',
    },
  },
  {
    id: 'madd-badal-05',
    topicId: 'madd-badal',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Badal means substitute. What does the madd letter often stand in for?',
      ar: 'عن أي شيء أُبدل حرف المد في مد البدل غالبًا؟',
    },
    answer: { en: 'A hamzah with a sukoon', ar: 'عن همزة ساكنة' },
    distractors: {
      en: ['A tanween with fathah', 'A noon with a sukoon', 'A pronoun ha'],
      ar: ['عن تنوين فتح', 'عن نون ساكنة', 'عن هاء ضمير'],
    },
    explanation: {
      en: 'When two hamzahs meet and the second has a sukoon, the second becomes a madd letter.',
      ar: 'إذا اجتمعت همزتان والثانية ساكنة أُبدلت الثانية حرف مد.',
    },
  },
  {
    id: 'madd-badal-06',
    topicId: 'madd-badal',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Which madd letter follows the hamzah in the highlighted word?',
      ar: 'ما حرف المد الذي جاء بعد الهمزة في الكلمة الملوّنة؟',
    },
    ayah: { ref: '106:1', words: [0] },
    answerKeys: { en: ['ي'], ar: ['ي'] },
    explanation: {
      en: 'The hamzah has a kasrah and a ya follows it, held for two counts.',
      ar: 'الهمزة مكسورة وبعدها ياء تُمد حركتين.',
    },
  },
  {
    id: 'madd-badal-07',
    topicId: 'madd-badal',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'A madd letter has a hamzah before it and a shaddah after it in the same word. How long is it held?',
      ar: 'حرف مد قبله همزة وبعده حرف مشدد في كلمته. كم يُمد؟',
    },
    answer: { en: '6 counts', ar: '٦ حركات' },
    distractors: {
      en: ['2 counts', '4 or 5 counts', '2, 4 or 6 counts'],
      ar: ['حركتان', '٤ أو ٥ حركات', '٢ أو ٤ أو ٦ حركات'],
    },
    explanation: {
      en: `The stronger cause wins. The shaddah makes it madd lazim, as in ${getSurahName(5, 'en')} 5:2.`,
      ar: 'يُعمل بأقوى السببين، فهو مد لازم لأجل الشدة، كما في الآية ٢ من سورة المائدة.',
    },
  },
  {
    id: 'madd-badal-08',
    topicId: 'madd-badal',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'When madd badal and a stronger madd fall on the same letter, the stronger one is read.',
      ar: 'إذا اجتمع البدل ومد أقوى منه في حرف واحد عُمل بالأقوى.',
    },
    isTrue: true,
    explanation: {
      en: 'Badal is the weakest cause, so a hamzah or sukoon after the letter takes over.',
      ar: 'البدل أضعف الأسباب، فيُقدَّم عليه الهمز أو السكون الذي بعد حرف المد.',
    },
  },
];
