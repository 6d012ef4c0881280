import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listAllRefs, listPassageRefs } from './passage';
import { coreQuranText, loadFullQuranText, loadQuranTextFor } from './quranText';
import { splitDisplayWords, splitWords } from './words';

const TANZIL_UTHMANI_SHA256 = '92ef7bfb984e137143a09b676bac22fc17c6247e24704b599f824528e6484549';

const fullText = await loadFullQuranText();
const allRefs = listAllRefs();
const allTexts = allRefs.map((ref) => fullText.getAyahText(ref));

describe('the full text', () => {
  it('has the digest of Tanzil Uthmani 1.1', () => {
    const lines = allRefs.map((ref, index) => `${ref.replace(':', '|')}|${allTexts[index]}\n`);
    expect(createHash('sha256').update(lines.join('')).digest('hex')).toBe(TANZIL_UTHMANI_SHA256);
  });

  it.each(['1:8', '115:1', 'constructor', ''])('has no text for %j', (ref) => {
    expect(fullText.getAyahText(ref)).toBeUndefined();
  });
});

describe('the core text', () => {
  it('equals the full text wherever it has an ayah', () => {
    const coreRefs = allRefs.filter((ref) => coreQuranText.getAyahText(ref));
    expect(coreRefs.map(coreQuranText.getAyahText)).toEqual(coreRefs.map(fullText.getAyahText));
  });

  it('serves al-Fatihah and juz 30 without the full text', async () => {
    const refs = [
      ...listPassageRefs({ kind: 'surah', number: 1 }),
      ...listPassageRefs({ kind: 'juz', number: 30 }),
    ];
    expect(await loadQuranTextFor(refs)).toBe(coreQuranText);
  });

  it('is replaced by the full text when a ref is missing from it', async () => {
    expect(await loadQuranTextFor(listPassageRefs({ kind: 'juz', number: 2 }))).toBe(fullText);
  });
});

describe('word splitting', () => {
  it('finds 77,433 words', () => {
    expect(allTexts.flatMap(splitWords)).toHaveLength(77_433);
  });

  it('restores every ayah verbatim from its display words', () => {
    expect(allTexts.filter((text) => splitDisplayWords(text).join(' ') !== text)).toEqual([]);
  });

  it('gives display words the same indexes as words', () => {
    const misaligned = allTexts.filter((text) => {
      const words = splitWords(text);
      return !splitDisplayWords(text).every((entry, index) => entry.includes(words[index]));
    });
    expect(misaligned).toEqual([]);
  });
});
