import { createFixedChoiceForm, type FixedChoice } from './fixedChoiceForm';
import { MADD_TOPIC_IDS } from './topicGroups';

/** Each option is a whole permitted set of lengths. */
const MADD_CHOICE: FixedChoice = {
  topicIds: MADD_TOPIC_IDS,
  prompt: {
    en: 'How long is the madd {letterLocation}, by way of ash-Shatibiyyah?',
    ar: 'ما مقدار المد {letterLocation} من طريق الشاطبية؟',
  },
  options: [
    {
      label: { en: '2 counts only', ar: 'حركتان فقط' },
      keyFor: ['tabii', 'tabii-at-stop', 'badal', 'iwad', 'silah-sughra'],
    },
    {
      label: { en: '4 or 5 counts', ar: 'أربع حركات أو خمس' },
      keyFor: ['muttasil', 'munfasil', 'munfasil-joined-in-writing', 'silah-kubra'],
    },
    { label: { en: '2, 4 or 6 counts', ar: 'حركتان أو أربع أو ست' }, keyFor: ['arid', 'leen'] },
    {
      label: { en: '6 counts only', ar: 'ست حركات فقط' },
      keyFor: ['lazim-shaddah', 'lazim-letter-merged', 'lazim-letter-unmerged'],
    },
  ],
};

/** How many counts does this madd last? */
export const countsForm = createFixedChoiceForm('counts', 'hard', [MADD_CHOICE]);
