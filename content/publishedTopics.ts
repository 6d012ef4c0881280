import { z } from 'zod/v3';

import bundled from './revision.json';
import { topicDocumentSchema, type TopicDocument } from './schemas';

/** The last publication that this bundle includes. `npm run topics:publish` raises it. */
export const BUNDLED_CONTENT_REVISION: number = bundled.revision;

export type PublishedTopic = TopicDocument & { revision: number };

const publishedTopicSchema = topicDocumentSchema.and(z.object({ revision: z.number().int() }));

/** Parses a `topics/{id}` document. Returns `null` if it is invalid or not newer than the bundle. */
export function parseNewerTopic(
  data: unknown,
  bundledRevision: number = BUNDLED_CONTENT_REVISION,
): PublishedTopic | null {
  const result = publishedTopicSchema.safeParse(data);
  return result.success && result.data.revision > bundledRevision ? result.data : null;
}
