import { useQuranText } from './useQuranText';

/** Loads the full text ahead of time if the core text lacks one of `refs`. */
export function QuranTextDownload({ refs }: { refs: readonly string[] }): null {
  useQuranText(refs);
  return null;
}
