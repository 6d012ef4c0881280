import { createFixedChoiceForm, type FixedChoice } from './fixedChoiceForm';
import { ALLAH_LAM_TOPIC_IDS, MADD_TOPIC_IDS, MERGER_TOPIC_IDS, RA_TOPIC_IDS } from './topicGroups';

const MADD_CHOICE: FixedChoice = {
  topicIds: MADD_TOPIC_IDS,
  difficulty: 'medium',
  prompt: {
    en: 'What is true of the madd {letterLocation}?',
    ar: 'أيّ وصف ينطبق على المد {letterLocation}؟',
  },
  options: [
    {
      label: {
        en: 'No hamzah is next to it, and no sukoon follows it',
        ar: 'ليس قبله همزة، ولا بعده همزة أو سكون',
      },
      keyFor: ['tabii'],
      omitFor: ['iwad', 'lazim-shaddah'],
    },
    {
      label: { en: 'A hamzah comes right before it', ar: 'قبله همزة مباشرة' },
      keyFor: ['badal'],
      omitFor: ['muttasil', 'munfasil', 'arid', 'leen', 'iwad', 'lazim-shaddah'],
    },
    {
      label: { en: 'It replaces a tanween of fathah', ar: 'هو عوض عن تنوين الفتح' },
      keyFor: ['iwad'],
    },
    {
      label: {
        en: 'A hamzah comes right after it in the same word',
        ar: 'بعده همزة مباشرة في الكلمة نفسها',
      },
      keyFor: ['muttasil'],
      omitFor: ['leen'],
    },
    {
      label: {
        en: 'A hamzah comes right after it, in the next word',
        ar: 'بعده همزة مباشرة في الكلمة التالية',
      },
      keyFor: ['munfasil', 'silah-kubra'],
    },
    {
      label: {
        en: 'The next letter has a sukoon only because you stop',
        ar: 'الحرف التالي له ساكن بسبب الوقف',
      },
      keyFor: ['arid', 'leen'],
      omitFor: ['lazim-shaddah'],
    },
    {
      label: { en: 'The next letter has a shaddah', ar: 'الحرف التالي له مشدد' },
      keyFor: ['lazim-shaddah'],
    },
  ],
};

const RA_CHOICE: FixedChoice = {
  topicIds: RA_TOPIC_IDS,
  prompt: { en: 'Which of these is true of its ra here?', ar: 'ما سبب حكم الراء فيها؟' },
  options: [
    {
      label: { en: 'It is read with a fathah or a dammah', ar: 'تُقرأ مفتوحة أو مضمومة' },
      keyFor: ['ra-open-vowel'],
    },
    { label: { en: 'It is read with a kasrah', ar: 'تُقرأ مكسورة' }, keyFor: ['ra-kasrah'] },
    {
      label: {
        en: 'It has a sukoon, right after a fathah or a dammah',
        ar: 'ساكنة بعد فتحة أو ضمة مباشرة',
      },
      keyFor: ['ra-after-open-vowel'],
      omitFor: ['ra-after-wasl', 'ra-after-madd'],
    },
    {
      label: { en: 'It has a sukoon, right after a kasrah', ar: 'ساكنة بعد كسرة مباشرة' },
      keyFor: ['ra-after-kasrah'],
      omitFor: ['ra-after-wasl', 'ra-before-heavy-letter', 'ra-after-ya'],
    },
    {
      label: {
        en: 'It has a sukoon, after an alif or a waw of madd',
        ar: 'ساكنة بعد ألف أو واو مدية',
      },
      keyFor: ['ra-after-madd'],
      omitFor: ['ra-after-wasl', 'ra-after-sukun-after-open-vowel'],
    },
    {
      label: { en: 'It has a sukoon, after a ya with no vowel', ar: 'ساكنة بعد ياء ساكنة' },
      keyFor: ['ra-after-ya'],
    },
    {
      label: {
        en: 'It has a sukoon, after a sukoon that follows a fathah or a dammah',
        ar: 'ساكنة بعد ساكن قبله فتحة أو ضمة',
      },
      keyFor: ['ra-after-sukun-after-open-vowel'],
      omitFor: ['ra-after-wasl', 'ra-after-madd', 'ra-after-ya'],
    },
    {
      label: {
        en: 'It has a sukoon, after a sukoon that follows a kasrah',
        ar: 'ساكنة بعد ساكن قبله كسرة',
      },
      keyFor: ['ra-after-sukun-after-kasrah'],
      omitFor: ['ra-after-wasl', 'ra-after-ya'],
    },
    {
      label: {
        en: 'It has a sukoon, right after hamzat al-wasl',
        ar: 'ساكنة بعد همزة الوصل مباشرة',
      },
      keyFor: ['ra-after-wasl'],
    },
    {
      label: {
        en: 'It has a sukoon, between a kasrah and a heavy letter in one word',
        ar: 'ساكنة بين كسرة وحرف استعلاء في كلمة واحدة',
      },
      keyFor: ['ra-before-heavy-letter'],
    },
  ],
};

const ALLAH_LAM_CHOICE: FixedChoice = {
  topicIds: ALLAH_LAM_TOPIC_IDS,
  prompt: {
    en: 'What decides how the lam of the name Allah is read here?',
    ar: 'ما سبب حكم لام لفظ الجلالة هنا؟',
  },
  options: [
    {
      label: { en: 'A fathah or a dammah is heard just before it', ar: 'تُنطق قبلها فتحة أو ضمة' },
      keyFor: ['allah-at-start', 'allah-after-open-vowel'],
    },
    {
      label: { en: 'A kasrah is heard just before it', ar: 'تُنطق قبلها كسرة' },
      keyFor: ['allah-after-kasrah', 'allah-after-tanween'],
    },
    { label: { en: 'The vowel on the ha after it', ar: 'حركة الهاء التي بعدها' }, keyFor: [] },
    { label: { en: 'The shaddah on the lam', ar: 'الشدة التي عليها' }, keyFor: [] },
  ],
};

const MERGER_CHOICE: FixedChoice = {
  topicIds: MERGER_TOPIC_IDS,
  prompt: {
    en: 'Why does the {letter} with no vowel merge into the next letter?',
    ar: 'ما سبب إدغام {letter} الساكنة في الحرف الذي بعدها؟',
  },
  options: [
    {
      label: { en: 'They are the same letter', ar: 'لأنهما حرف واحد مكرر' },
      keyFor: ['merged-identical'],
    },
    {
      label: {
        en: 'They are different letters from one articulation point',
        ar: 'لأنهما حرفان مختلفان من مخرج واحد',
      },
      keyFor: ['merged-related', 'merged-related-incomplete'],
    },
    {
      label: {
        en: 'They come from two articulation points that are close',
        ar: 'لأنهما من مخرجين متقاربين',
      },
      keyFor: ['merged-neighbouring'],
    },
  ],
};

/** What causes the rule of this letter? */
export const reasonForm = createFixedChoiceForm('reason', 'hard', [
  MADD_CHOICE,
  RA_CHOICE,
  ALLAH_LAM_CHOICE,
  MERGER_CHOICE,
]);
