import { describe, expect, it } from 'vitest';
import { listAllRefs } from '../quran/passage';
import { loadFullQuranText } from '../quran/quranText';
import { explainFinding } from './explanations';
import { parseAyah } from './recitation';
import { findRules } from './ruleFinder';

const quranText = await loadFullQuranText();

// The marks of an ayah's last word depend on the next ayah, so it is left out.
const joinedWords = listAllRefs()
  .map((ref) => parseAyah(ref, quranText.getAyahText(ref)))
  .flatMap((words) =>
    words.slice(0, -1).map((word, index) => {
      const next = words[index + 1];
      return { word, next, findings: findRules(word, { previous: words[index - 1], next }) };
    }),
  );

function listDisagreements(isMarked, isRule) {
  return joinedWords
    .filter((joined) => isMarked(joined) !== joined.findings.some(isRule))
    .map(({ word }) => `${word.ref} word ${word.index}`);
}

describe('marks that the finder does not read agree with it', () => {
  it('finds iqlab exactly where a small meem is written', () => {
    const hasSmallMeem = ({ word }) => /[\u06E2\u06ED]/.test(word.text);
    expect(listDisagreements(hasSmallMeem, ({ topicId }) => topicId === 'iqlab')).toEqual([]);
  });

  it('finds a long madd exactly where a maddah is written', () => {
    const hasMaddah = ({ word }) => word.text.includes('\u0653');
    const isLongMadd = ({ topicId }) => /muttasil|munfasil|kubra|lazim/.test(topicId);
    expect(listDisagreements(hasMaddah, isLongMadd)).toEqual([]);
  });

  it('finds a complete merger exactly where the next word starts with a shaddah', () => {
    const isNextDoubled = ({ next }) => next.letters[0].hasShaddah;
    const isCompleteMerger = ({ topicId, cause }) =>
      topicId.startsWith('idgham') &&
      cause.triggerOffset === 1 &&
      !(topicId === 'idgham-ghunnah' && 'وي'.includes(cause.nextLetter));
    expect(listDisagreements(isNextDoubled, isCompleteMerger)).toEqual([]);
  });
});

it('explains every kind of cause in the requested language', () => {
  const findings = joinedWords.flatMap((joined) => [
    ...joined.findings,
    ...findRules(joined.word, { previous: undefined, next: undefined }),
  ]);
  const findingByKind = new Map(findings.map((finding) => [finding.cause.kind, finding]));
  for (const finding of findingByKind.values()) {
    expect(explainFinding(finding, 'en')).toMatch(/^[A-Z][^{}]+$/);
    expect(explainFinding(finding, 'ar')).toMatch(/^[^A-Za-z{}]+$/);
  }
});
