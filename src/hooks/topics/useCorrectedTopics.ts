import { useMemo } from 'react';
import { z } from 'zod/v3';

import {
  getLatestRevision,
  mergeNewerTopics,
  publishedTopicSchema,
  selectNewerTopics,
  type PublishedTopic,
} from '../../../content/publishedTopics';
import { COLLECTIONS } from '../../../domain/api/collections';
import { HOUR_MS } from '../../../domain/api/time';
import type { StoreDefinition } from '../../services/storage/store';
import { usePublicQuery } from '../useServerQuery';
import { useStore, useStoreValue } from '../useStoredValue';

const CORRECTED_TOPICS_STORE: StoreDefinition<PublishedTopic[]> = {
  name: 'correctedTopics',
  scope: 'device',
  version: 1,
  schema: z.array(publishedTopicSchema),
  defaultValue: [],
};

/** The stored topics that are newer than the bundle's. It makes no request. */
export function useCorrectedTopics(): PublishedTopic[] {
  const storedTopics = useStoreValue(useStore(CORRECTED_TOPICS_STORE));
  return useMemo(() => selectNewerTopics(storedTopics), [storedTopics]);
}

/** Downloads and stores new corrections, at most hourly. It loads Firebase in the background. */
export function useCorrectionDownload(): void {
  const store = useStore(CORRECTED_TOPICS_STORE);
  usePublicQuery({
    key: [COLLECTIONS.topics],
    staleTimeMs: HOUR_MS,
    async fetch(backend, connection) {
      await store.load();
      const revision = getLatestRevision(store.getState().value);
      const documents = await backend.fetchTopicsAfter(connection, revision);
      if (documents.length > 0) await store.update((topics) => mergeNewerTopics(topics, documents));
      return documents.length;
    },
  });
}
