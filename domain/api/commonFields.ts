import { z } from 'zod/v3';

import { isTopicOrFamilyId, type TopicOrFamilyId } from '../tajweed/syllabus';
import { withCode } from './fieldErrors';
import { MAX_TIME } from './time';

/** A Firestore auto id, Auth uid or UUID. Underscores are reserved for composite ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Epoch milliseconds. */
export const timeSchema = z.number().int().min(0).max(MAX_TIME);

export const topicIdSchema = z.custom<TopicOrFamilyId>(isTopicOrFamilyId, {
  ...withCode('topic_required'),
  fatal: false,
});
