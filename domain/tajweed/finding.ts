import type { Vowel } from './letter';
import type { TopicId } from './syllabus';

/** Every case that the finder distinguishes, and the topic that it belongs to. */
export const TOPIC_ID_BY_CAUSE_KIND = {
  'heavy-letter': 'heavy-letters',
  'qalqalah-sukun': 'qalqalah',
  'qalqalah-stop': 'qalqalah',

  'noon-clear': 'izhar-halqi',
  'noon-merged-nasal': 'idgham-ghunnah',
  'noon-merged-plain': 'idgham-no-ghunnah',
  'noon-clear-in-word': 'izhar-mutlaq',
  'noon-clear-in-opening': 'izhar-mutlaq',
  'noon-converted': 'iqlab',
  'noon-hidden': 'ikhfa-haqiqi',

  'nasal-doubled': 'ghunnah',
  'meem-hidden': 'ikhfa-shafawi',
  'meem-merged': 'idgham-shafawi',
  'meem-clear': 'izhar-shafawi',

  'article-clear': 'lam-qamariyyah',
  'article-merged': 'lam-shamsiyyah',
  'allah-at-start': 'lam-allah-heavy',
  'allah-after-open-vowel': 'lam-allah-heavy',
  'allah-after-kasrah': 'lam-allah-light',
  'allah-after-tanween': 'lam-allah-light',

  'ra-open-vowel': 'ra-heavy',
  'ra-after-open-vowel': 'ra-heavy',
  'ra-after-madd': 'ra-heavy',
  'ra-after-sukun-after-open-vowel': 'ra-heavy',
  'ra-after-wasl': 'ra-heavy',
  'ra-before-heavy-letter': 'ra-heavy',
  'ra-kasrah': 'ra-light',
  'ra-after-kasrah': 'ra-light',
  'ra-after-ya': 'ra-light',
  'ra-after-sukun-after-kasrah': 'ra-light',
  'ra-imalah': 'ra-light',
  'ra-before-heavy-letter-with-kasrah': 'ra-either',
  'ra-after-heavy-letter': 'ra-either',
  'ra-before-omitted-ya': 'ra-either',

  tabii: 'madd-tabii',
  'tabii-unwritten': 'madd-tabii',
  'tabii-at-stop': 'madd-tabii',
  'tabii-in-opening': 'madd-tabii',
  badal: 'madd-badal',
  'badal-like': 'madd-badal',
  'badal-at-start': 'madd-badal',
  iwad: 'madd-iwad',
  'silah-sughra': 'madd-silah-sughra',
  'silah-after-sukun': 'madd-silah-sughra',
  muttasil: 'madd-muttasil',
  'muttasil-at-stop': 'madd-muttasil',
  munfasil: 'madd-munfasil',
  'munfasil-joined-in-writing': 'madd-munfasil',
  'silah-kubra': 'madd-silah-kubra',
  arid: 'madd-arid',
  leen: 'madd-leen',
  'lazim-shaddah': 'madd-lazim-kalimi',
  'lazim-sukun': 'madd-lazim-kalimi',
  'lazim-letter-merged': 'madd-lazim-harfi',
  'lazim-letter-unmerged': 'madd-lazim-harfi',
  'lazim-letter-ayn': 'madd-lazim-harfi',
  'lazim-letter-before-wasl': 'madd-lazim-harfi',

  'merged-identical': 'idgham-mutamathilayn',
  'merged-related': 'idgham-mutajanisayn',
  'merged-related-incomplete': 'idgham-mutajanisayn',
  'merged-neighbouring': 'idgham-mutaqaribayn',

  'wasl-joined': 'hamzat-wasl',
  'wasl-after-prefix': 'hamzat-wasl',
  'wasl-article': 'hamzat-wasl',
  'wasl-default': 'hamzat-wasl',
  'wasl-noun': 'hamzat-wasl',
  'wasl-third-dammah': 'hamzat-wasl',
  'wasl-temporary-dammah': 'hamzat-wasl',
  'stop-required': 'waqf-signs',
  'stop-preferred': 'waqf-signs',
  'stop-allowed': 'waqf-signs',
  'continue-preferred': 'waqf-signs',
  'stop-discouraged': 'waqf-signs',
  'stop-at-one-of-two': 'waqf-signs',
  saktah: 'saktah',
  'saktah-optional': 'saktah',
} as const satisfies Record<string, TopicId>;

/** In these names an "open vowel" is a fathah or a dammah. */
export type CauseKind = keyof typeof TOPIC_ID_BY_CAUSE_KIND;

/** The value of `Cause.letter` when the rule applies to a tanween. */
export const TANWEEN = 'tanween';

export interface Cause {
  kind: CauseKind;
  /** The letter that the rule applies to. */
  letter: string;
  /** The following letter, where it triggers the rule. */
  nextLetter?: string;
  /** The vowel that decides the rule. */
  vowel?: Vowel;
  /** The offset from the rule's word to the word that holds the trigger. Absent means 0. */
  triggerOffset?: -1 | 0 | 1;
}

export interface Finding {
  topicId: TopicId;
  /** The word in which the rule starts. */
  wordIndex: number;
  /** The index among that word's sounded letters. It is the same in every reading. */
  letterIndex: number;
  /** The words of this ayah that the rule spans, ascending. */
  words: number[];
  cause: Cause;
}
