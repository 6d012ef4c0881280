import { z } from 'zod/v3';

import { isPassage, type Passage } from '../../../domain/quran/passage';
import type { StoreDefinition } from '../../services/storage/store';
import { useStoredValue } from '../useStoredValue';

const SELECTED_PASSAGE_STORE: StoreDefinition<Passage> = {
  name: 'practice/passage',
  scope: 'cache',
  version: 1,
  schema: z.custom<Passage>(isPassage),
  defaultValue: { kind: 'surah', number: 1 },
};

/** The passage being learnt. It is remembered on the device. */
export function useSelectedPassage(): [Passage, (passage: Passage) => void] {
  const { data, update } = useStoredValue(SELECTED_PASSAGE_STORE);
  return [data ?? SELECTED_PASSAGE_STORE.defaultValue, (passage) => void update(() => passage)];
}
