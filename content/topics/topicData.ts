import { LAM_RA_TOPICS } from './lamRa';
import { LETTER_TOPICS } from './letters';
import { MADD_TOPICS } from './madd';
import { MEEM_TOPICS } from './meem';
import { MERGER_TOPICS } from './mergers';
import { NOON_TOPICS } from './noon';
import { STOPPING_TOPICS } from './stopping';
import type { TopicData } from './topic';

/** Every topic in teaching order. It does not import the Qur'an's text. */
export const TOPIC_DATA: readonly TopicData[] = [
  ...LETTER_TOPICS,
  ...NOON_TOPICS,
  ...MEEM_TOPICS,
  ...LAM_RA_TOPICS,
  ...MADD_TOPICS,
  ...MERGER_TOPICS,
  ...STOPPING_TOPICS,
];
