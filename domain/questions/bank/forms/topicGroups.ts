import { TOPIC_IDS_BY_FAMILY, type TopicId } from '../../../tajweed/syllabus';

/** Within a group the rules exclude each other: a letter falls under at most one in a reading. */
export type TopicGroup = readonly TopicId[];

export const NOON_TOPIC_IDS: TopicGroup = TOPIC_IDS_BY_FAMILY.noon;
export const MEEM_TOPIC_IDS: TopicGroup = ['ikhfa-shafawi', 'idgham-shafawi', 'izhar-shafawi'];
export const ARTICLE_TOPIC_IDS: TopicGroup = ['lam-qamariyyah', 'lam-shamsiyyah'];
export const ALLAH_LAM_TOPIC_IDS: TopicGroup = ['lam-allah-heavy', 'lam-allah-light'];
export const RA_TOPIC_IDS: TopicGroup = ['ra-heavy', 'ra-light', 'ra-either'];
export const MADD_TOPIC_IDS: TopicGroup = TOPIC_IDS_BY_FAMILY.madd;
export const MERGER_TOPIC_IDS: TopicGroup = TOPIC_IDS_BY_FAMILY.mergers;
