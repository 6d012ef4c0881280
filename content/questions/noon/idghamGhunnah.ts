import { getSurahName } from '../../../domain/quran/surahs';
import type { WrittenQuestion } from '../writtenQuestion';

export const IDGHAM_GHUNNAH_QUESTIONS: readonly WrittenQuestion[] = [
  {
    id: 'idgham-ghunnah-01',
    topicId: 'idgham-ghunnah',
    difficulty: 'easy',
    type: 'mcq',
    prompt: {
      en: 'Which phrase gathers exactly the letters of idgham with ghunnah?',
      ar: 'أي عبارة تجمع أحرف الإدغام بغنة دون غيرها؟',
    },
    answer: { en: 'ينمو', ar: 'ينمو' },
    distractors: { en: ['يرملون', 'قطب جد', 'لن عمر'], ar: ['يرملون', 'قطب جد', 'لن عمر'] },
    explanation: {
      en: 'The four letters are in ينمو. The word يرملون adds lam and ra, which have no ghunnah.',
      ar: 'أحرفه أربعة يجمعها «ينمو»، أما «يرملون» ففيها اللام والراء، ولا غنة معهما.',
    },
  },
  {
    id: 'idgham-ghunnah-02',
    topicId: 'idgham-ghunnah',
    difficulty: 'easy',
    type: 'truefalse',
    prompt: {
      en: 'Tanween follows the same merging rules as noon sakinah.',
      ar: 'يأخذ التنوين حكم النون الساكنة في الإدغام.',
    },
    isTrue: true,
    explanation: {
      en: 'Tanween is a noon sakinah that is pronounced but not written as a letter.',
      ar: 'التنوين نون ساكنة تُنطق ولا تُكتب حرفًا.',
    },
  },
  {
    id: 'idgham-ghunnah-03',
    topicId: 'idgham-ghunnah',
    difficulty: 'easy',
    type: 'short',
    prompt: {
      en: 'For how many counts is the ghunnah held when noon sakinah merges into ya?',
      ar: 'كم حركة مقدار الغنة عند إدغام النون الساكنة في الياء؟',
    },
    answerKeys: { en: ['2 counts'], ar: ['حركتان'] },
    explanation: {
      en: 'The ghunnah of idgham lasts two counts.',
      ar: 'مقدار الغنة في الإدغام حركتان.',
    },
  },
  {
    id: 'idgham-ghunnah-04',
    topicId: 'idgham-ghunnah',
    difficulty: 'medium',
    type: 'short',
    prompt: {
      en: 'Write the four letters into which noon sakinah merges with ghunnah.',
      ar: 'اكتب الأحرف الأربعة التي تُدغم فيها النون الساكنة بغنة.',
    },
    answerKeys: { en: ['ي ن م و'], ar: ['ي ن م و'] },
    explanation: {
      en: 'They are ya, noon, meem and waw, gathered in ينمو.',
      ar: 'هي الياء والنون والميم والواو، ويجمعها «ينمو».',
    },
  },
  {
    id: 'idgham-ghunnah-05',
    topicId: 'idgham-ghunnah',
    difficulty: 'medium',
    type: 'mcq',
    prompt: {
      en: 'Noon sakinah merges into each of these letters. With which is there no ghunnah?',
      ar: 'تُدغم النون الساكنة في كل حرف من هذه الحروف. فمع أيها لا تبقى الغنة؟',
    },
    answer: { en: 'ر', ar: 'ر' },
    distractors: { en: ['و', 'ي', 'م'], ar: ['و', 'ي', 'م'] },
    explanation: {
      en: 'With ra and lam the noon merges completely, and its ghunnah goes too.',
      ar: 'مع الراء واللام تذهب النون وغنتها معًا.',
    },
  },
  {
    id: 'idgham-ghunnah-06',
    topicId: 'idgham-ghunnah',
    difficulty: 'medium',
    type: 'truefalse',
    prompt: {
      en: 'Noon sakinah merges into ya even when both are in the same word.',
      ar: 'تُدغم النون الساكنة في الياء ولو كانتا في كلمة واحدة.',
    },
    isTrue: false,
    explanation: {
      en: 'This merging needs two words. Inside one word the noon stays clear, which is izhar mutlaq.',
      ar: 'شرط هذا الإدغام أن يكون بين كلمتين، أما في كلمة واحدة فالحكم إظهار مطلق.',
    },
  },
  {
    id: 'idgham-ghunnah-07',
    topicId: 'idgham-ghunnah',
    difficulty: 'hard',
    type: 'mcq',
    prompt: {
      en: 'When you join the highlighted words, what is left of the noon?',
      ar: 'إذا وصلت الكلمتين الملوّنتين، فماذا يبقى من النون؟',
    },
    ayah: { ref: '99:7', words: [0, 1] },
    answer: { en: 'Only its nasal sound', ar: 'غنتها فقط' },
    distractors: {
      en: ['The whole letter, said clearly', 'A hidden meem in its place', 'Nothing at all'],
      ar: ['الحرف كله واضحًا', 'ميم مخفاة مكانها', 'لا يبقى شيء'],
    },
    explanation: {
      en: 'The noon merges into the ya, but its ghunnah stays and is held for two counts.',
      ar: 'تُدغم النون في الياء، وتبقى غنتها بمقدار حركتين.',
    },
  },
  {
    id: 'idgham-ghunnah-08',
    topicId: 'idgham-ghunnah',
    difficulty: 'hard',
    type: 'truefalse',
    prompt: {
      en: 'By way of ash-Shatibiyyah, Hafs merges this opening letter into the waw after it when continuing.',
      ar: 'يدغم حفص من طريق الشاطبية النون التي افتُتحت بها السورة في الواو بعدها عند الوصل.',
    },
    ayah: { ref: '68:1', words: [0, 1] },
    isTrue: false,
    explanation: {
      en: `This is an exception: the noon stays clear here, as it does at the opening of ${getSurahName(36, 'en')}.`,
      ar: 'هذا موضع مستثنى تظهر فيه النون، ومثله أول سورة يس.',
    },
  },
];
