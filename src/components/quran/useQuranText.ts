import { coreQuranText, loadFullQuranText, type QuranText } from '../../../domain/quran/quranText';
import { createLazyResource, useLazyResource } from '../../utils/lazyResource';
import type { QueryState } from '../ui';

const fullQuranTextResource = createLazyResource(loadFullQuranText);

/** A text that contains all of `refs`. The full text is loaded only if the core text lacks one. */
export function useQuranText(refs: readonly string[]): QueryState<QuranText> {
  const isInCore = refs.every((ref) => coreQuranText.getAyahText(ref) !== undefined);
  const { value, error } = useLazyResource(fullQuranTextResource, !isInCore);
  return { data: isInCore ? coreQuranText : value, error, refetch: fullQuranTextResource.load };
}
