import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';

import { TOPIC_IDS, type TopicId } from '../tajweed/syllabus';

/** The topic at index (day of the year mod topic count), where 1 January is day 1. */
export function getRuleOfTheDay(day: string): TopicId {
  const topicId = TOPIC_IDS[getDayOfYear(parseISO(day)) % TOPIC_IDS.length];
  if (!topicId) throw new RangeError(`day must be YYYY-MM-DD, got "${day}"`);
  return topicId;
}
