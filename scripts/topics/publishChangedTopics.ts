import { isDeepStrictEqual } from 'node:util';

import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { WRITTEN_QUESTIONS } from '../../content/questions';
import {
  TOPIC_DOCUMENT_VERSION,
  topicDocumentSchema,
  type TopicDocument,
} from '../../content/schemas';
import { TOPICS } from '../../content/topics';
import { COLLECTIONS } from '../../domain/api/collections';
import { ScriptError } from '../support/lifecycle';

export interface Publication {
  changedTopicIds: string[];
  revision: number;
}

/** Every topic of content/ with its written questions. Throws if one is invalid. */
export function buildTopicDocuments(): TopicDocument[] {
  return TOPICS.map((topic) => {
    const questions = WRITTEN_QUESTIONS.filter((question) => question.topicId === topic.id);
    const result = topicDocumentSchema.safeParse({
      ...topic,
      schemaVersion: TOPIC_DOCUMENT_VERSION,
      questions,
    });
    if (!result.success)
      throw new ScriptError(`Topic ${topic.id} is invalid: ${result.error.message}`);
    return result.data;
  });
}

/** Writes the `topics` that differ from their published copies, atomically, as the next revision. */
export function publishChangedTopics(
  firestore: Firestore,
  topics: readonly TopicDocument[],
  localRevision: number,
): Promise<Publication> {
  const collection = firestore.collection(COLLECTIONS.topics);
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collection);
    const publishedRevision = Math.max(
      0,
      ...docs.map((snapshot): number => snapshot.get('revision')),
    );
    if (publishedRevision > localRevision) {
      throw new ScriptError(
        `The server has revision ${publishedRevision} but content/revision.json has ${localRevision}. Update this checkout first.`,
      );
    }

    const publishedById = new Map(
      docs.map((snapshot) => [snapshot.id, topicDocumentSchema.safeParse(snapshot.data()).data]),
    );
    const changedTopics = topics.filter(
      (topic) => !isDeepStrictEqual(topic, publishedById.get(topic.id)),
    );
    const revision = changedTopics.length > 0 ? localRevision + 1 : localRevision;
    for (const topic of changedTopics) {
      transaction.set(collection.doc(topic.id), {
        ...topic,
        revision,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return { changedTopicIds: changedTopics.map((topic) => topic.id), revision };
  });
}
