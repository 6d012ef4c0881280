import { createFixedChoiceForm, type FixedChoice } from './fixedChoiceForm';
import {
  ALLAH_LAM_TOPIC_IDS,
  ARTICLE_TOPIC_IDS,
  MEEM_TOPIC_IDS,
  NOON_TOPIC_IDS,
  RA_TOPIC_IDS,
} from './topicGroups';

const NOON_CHOICE: FixedChoice = {
  topicIds: NOON_TOPIC_IDS,
  prompt: {
    en: 'How do you read the {noon} {letterLocation}?',
    ar: 'كيف تقرأ {noon} {letterLocation}؟',
  },
  options: [
    { label: { en: 'Clearly', ar: 'بالإظهار' }, keyFor: ['noon-clear', 'noon-clear-in-word'] },
    {
      label: { en: 'Merged, with ghunnah', ar: 'بالإدغام مع الغنة' },
      keyFor: ['noon-merged-nasal'],
    },
    {
      label: { en: 'Merged, with no ghunnah', ar: 'بالإدغام من غير غنة' },
      keyFor: ['noon-merged-plain'],
    },
    {
      label: { en: 'Turned into a hidden meem', ar: 'بالقلب ميمًا مخفاة' },
      keyFor: ['noon-converted'],
      omitFor: ['noon-merged-nasal'],
    },
    {
      label: { en: 'Hidden, with ghunnah', ar: 'بالإخفاء مع الغنة' },
      keyFor: ['noon-hidden'],
      omitFor: ['noon-converted'],
    },
  ],
};

const MEEM_CHOICE: FixedChoice = {
  topicIds: MEEM_TOPIC_IDS,
  prompt: {
    en: 'How do you read the meem sakinah {letterLocation}?',
    ar: 'كيف تقرأ الميم الساكنة {letterLocation}؟',
  },
  options: [
    { label: { en: 'Clearly', ar: 'بالإظهار' }, keyFor: ['meem-clear'] },
    { label: { en: 'Merged, with ghunnah', ar: 'بالإدغام مع الغنة' }, keyFor: ['meem-merged'] },
    { label: { en: 'Hidden, with ghunnah', ar: 'بالإخفاء مع الغنة' }, keyFor: ['meem-hidden'] },
  ],
};

const ARTICLE_CHOICE: FixedChoice = {
  topicIds: ARTICLE_TOPIC_IDS,
  prompt: { en: 'How do you read the lam of “al” in it?', ar: 'كيف تقرأ لام التعريف فيها؟' },
  options: [
    { label: { en: 'Clearly', ar: 'بالإظهار' }, keyFor: ['article-clear'] },
    {
      label: { en: 'Merged into the next letter', ar: 'بالإدغام فيما بعدها' },
      keyFor: ['article-merged'],
    },
    { label: { en: 'With an echo (qalqalah)', ar: 'بالقلقلة' }, keyFor: [] },
  ],
};

const ALLAH_LAM_CHOICE: FixedChoice = {
  topicIds: ALLAH_LAM_TOPIC_IDS,
  prompt: {
    en: 'How do you read the doubled lam of the name Allah?',
    ar: 'كيف تقرأ لام لفظ الجلالة؟',
  },
  options: [
    {
      label: { en: 'Heavy only', ar: 'بالتفخيم فقط' },
      keyFor: ['allah-at-start', 'allah-after-open-vowel'],
    },
    {
      label: { en: 'Light only', ar: 'بالترقيق فقط' },
      keyFor: ['allah-after-kasrah', 'allah-after-tanween'],
    },
    { label: { en: 'Either heavy or light', ar: 'يجوز الوجهان' }, keyFor: [] },
  ],
};

const RA_CHOICE: FixedChoice = {
  topicIds: RA_TOPIC_IDS,
  prompt: { en: 'How do you read the ra in it?', ar: 'كيف تقرأ الراء فيها؟' },
  options: [
    {
      label: { en: 'Heavy only', ar: 'بالتفخيم فقط' },
      keyFor: [
        'ra-open-vowel',
        'ra-after-open-vowel',
        'ra-after-madd',
        'ra-after-sukun-after-open-vowel',
        'ra-after-wasl',
        'ra-before-heavy-letter',
      ],
    },
    {
      label: { en: 'Light only', ar: 'بالترقيق فقط' },
      keyFor: ['ra-kasrah', 'ra-after-kasrah', 'ra-after-ya', 'ra-after-sukun-after-kasrah'],
    },
    {
      label: { en: 'Either heavy or light', ar: 'يجوز الوجهان' },
      keyFor: [
        'ra-before-heavy-letter-with-kasrah',
        'ra-after-heavy-letter',
        'ra-before-omitted-ya',
      ],
    },
  ],
};

const HAMZAT_WASL_CHOICE: FixedChoice = {
  topicIds: ['hamzat-wasl'],
  difficulty: 'hard',
  prompt: { en: 'How do you read its hamzat al-wasl?', ar: 'كيف تقرأ همزة الوصل فيها؟' },
  options: [
    { label: { en: 'With a fathah', ar: 'بالفتح' }, keyFor: ['wasl-article'] },
    { label: { en: 'With a dammah', ar: 'بالضم' }, keyFor: ['wasl-third-dammah'] },
    {
      label: { en: 'With a kasrah', ar: 'بالكسر' },
      keyFor: ['wasl-default', 'wasl-noun', 'wasl-temporary-dammah'],
    },
    { label: { en: 'It is skipped', ar: 'لا تُنطق' }, keyFor: ['wasl-joined', 'wasl-after-prefix'] },
  ],
};

const PAUSE_MARK_CHOICE: FixedChoice = {
  topicIds: ['waqf-signs'],
  prompt: {
    en: 'What does the pause mark after it tell you?',
    ar: 'ماذا تعني علامة الوقف التي بعدها؟',
  },
  options: [
    { label: { en: 'You must stop', ar: 'الوقف لازم' }, keyFor: ['stop-required'] },
    {
      label: { en: 'You may continue, but stopping is better', ar: 'الوصل جائز والوقف أولى' },
      keyFor: ['stop-preferred'],
    },
    {
      label: { en: 'Stopping and continuing are equally good', ar: 'الوقف والوصل سواء' },
      keyFor: ['stop-allowed'],
      omitFor: ['stop-at-one-of-two'],
    },
    {
      label: { en: 'You may stop, but continuing is better', ar: 'الوقف جائز والوصل أولى' },
      keyFor: ['continue-preferred'],
    },
    { label: { en: 'Do not stop here', ar: 'لا تقف هنا' }, keyFor: ['stop-discouraged'] },
    {
      label: {
        en: 'You may stop at one of two marks, not both',
        ar: 'يجوز الوقف على أحد الموضعين فقط',
      },
      keyFor: ['stop-at-one-of-two'],
    },
  ],
};

/** How is this letter, or this mark, read? */
export const mannerForm = createFixedChoiceForm('manner', 'medium', [
  NOON_CHOICE,
  MEEM_CHOICE,
  ARTICLE_CHOICE,
  ALLAH_LAM_CHOICE,
  RA_CHOICE,
  HAMZAT_WASL_CHOICE,
  PAUSE_MARK_CHOICE,
]);
