import { z } from 'zod/v3';

import bundled from './revision.json';
import { topicDocumentSchema, type TopicDocument } from './schemas';

/** The last publication that this bundle includes. `npm run topics:publish` raises it. */
export const BUNDLED_CONTENT_REVISION: number = bundled.revision;

export type PublishedTopic = TopicDocument & { revision: number };

/** Lazy, because most launches have no correction to parse. */
export const publishedTopicSchema = z.lazy(() =>
  topicDocumentSchema.and(z.object({ revision: z.number().int() })),
);

/** Parses a `topics/{id}` document. Returns `null` if it is invalid or not newer than the bundle. */
export function parseNewerTopic(
  data: unknown,
  bundledRevision: number = BUNDLED_CONTENT_REVISION,
): PublishedTopic | null {
  const result = publishedTopicSchema.safeParse(data);
  return result.success && result.data.revision > bundledRevision ? result.data : null;
}

/** An app update can bring a bundle that is newer than the stored `topics`. */
export function selectNewerTopics(topics: readonly PublishedTopic[]): PublishedTopic[] {
  return topics.filter(({ revision }) => revision > BUNDLED_CONTENT_REVISION);
}

export function getLatestRevision(topics: readonly PublishedTopic[]): number {
  return Math.max(BUNDLED_CONTENT_REVISION, ...topics.map(({ revision }) => revision));
}

/** Adds the valid `documents` to `topics`, replacing those with the same id. */
export function mergeNewerTopics(
  topics: readonly PublishedTopic[],
  documents: readonly unknown[],
): PublishedTopic[] {
  const newTopics = documents.flatMap((document) => parseNewerTopic(document) ?? []);
  const allTopics = [...selectNewerTopics(topics), ...newTopics];
  return [...new Map(allTopics.map((topic) => [topic.id, topic])).values()];
}
