import { distance } from 'fastest-levenshtein';

import { isInstruction } from '../../../../domain/questions/parsing/phrases';

export const TRUE_FALSE_MARKER = '(True / False)';

/** OCR reads the slash as a letter or a digit, and a checkbox as a symbol. */
const LATIN_MARKER =
  /(?:^| )(?:[([{]|[O0o©[\]|]{1,2} )?(?:True ?\S{0,2} ?False|TRUE ?\S{0,2} ?FALSE|T\w? ?[/Il1|7]{1,2} ?F)[)\]}]?$/;
const ARABIC_MARKER = /(?:^| )[()]?صح ?\S{0,2} ?خط[أاإ]?[()]{0,2}$/;
/** Two tab-separated segments, one of them misread. */
const SPLIT_MARKER = /^(?:[()]\t\S{1,2}|\S{1,2}\t(?:[()]|خط[أا]))$/;
const EMPTY_BRACKETS = /(?: ?[()])? ?\( \)$/;

function isMisreadArabicMarker(segment: string): boolean {
  const letters = segment.replace(/[^ء-ي]/g, '').replace(/[أإآ]/g, 'ا');
  return distance(letters, 'صحخطا') <= (/[/()]/.test(segment) && letters.length > 2 ? 3 : 1);
}

function countMisreadMarkerSegments(segments: string[]): number {
  if (isMisreadArabicMarker(segments.at(-1) ?? '')) return 1;
  return SPLIT_MARKER.test(segments.slice(-2).join('\t')) ? 2 : 0;
}

/** Joins the segments of a prompt line, restoring a misread true/false marker at its end. */
export function joinPromptSegments(segments: string[]): string {
  const text = segments.join(' ');
  if (isInstruction(text) && / or /i.test(text)) return text;
  const marker = [LATIN_MARKER, ARABIC_MARKER, EMPTY_BRACKETS].find((pattern) =>
    pattern.test(text),
  );
  if (marker) return `${text.replace(marker, '')} ${TRUE_FALSE_MARKER}`.trim();
  const markerSegmentCount = countMisreadMarkerSegments(segments);
  if (markerSegmentCount === 0) return text;
  return [...segments.slice(0, -markerSegmentCount), TRUE_FALSE_MARKER].join(' ');
}
