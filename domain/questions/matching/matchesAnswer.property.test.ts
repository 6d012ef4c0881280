import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitList } from '../../../content/glossary/glossaryEntry';
import { LETTER_NAMES, LETTER_SETS } from '../../../content/glossary/letters';
import { NUMBER_WORDS } from '../../../content/glossary/numbers';
import { GLOSSARY_TERMS } from '../../../content/glossary/terms';
import { toArabicIndicDigits } from '../../text/digits';
import { getAnswerSignature, matchesAnswer } from './matchesAnswer';

const PARAMETERS = { seed: 114, numRuns: 500 };

function listSpellings({ en, latin, ar }) {
  return [en, latin, ar].flatMap(splitList);
}

function spellCompound(compound) {
  return compound
    .split(' ')
    .map((part) => (GLOSSARY_TERMS[part] ? listSpellings(GLOSSARY_TERMS[part]).at(-1) : part))
    .join(' ');
}

/** A qualifier that is a whole compound, such as "halqi", means that compound's term. */
function resolveTermId(id) {
  const compoundEntry = Object.entries(GLOSSARY_TERMS).find(([, term]) =>
    splitList(term.compounds).includes(id),
  );
  return compoundEntry?.[0] ?? id;
}

const termSpellings = Object.entries(GLOSSARY_TERMS).flatMap(([id, term]) =>
  [...listSpellings(term), ...splitList(term.compounds).map(spellCompound)].map((text) => ({
    id: resolveTermId(id),
    text,
  })),
);
const allSpellings = [
  ...termSpellings,
  ...Object.entries({ ...NUMBER_WORDS, ...LETTER_SETS }).flatMap(([id, entry]) =>
    listSpellings(entry).map((text) => ({ id: `value of ${id}`, text })),
  ),
  ...Object.entries(LETTER_NAMES).flatMap(([letters, names]) =>
    splitList(names).map((text) => ({ id: letters[0], text })),
  ),
];
const distinctTermPair = fc
  .tuple(fc.constantFrom(...termSpellings), fc.constantFrom(...termSpellings))
  .filter(([first, second]) => first.id !== second.id);
const letterList = fc.shuffledSubarray([...'بتثجحخدذرزسشصضطظعغفقكلمنهي'], { minLength: 2 });

describe('the glossary', () => {
  it('gives every spelling of an entry the same signature', () => {
    const signatureById = new Map(
      allSpellings.map(({ id, text }) => [id, getAnswerSignature(text)]),
    );
    expect(
      allSpellings.filter(({ id, text }) => getAnswerSignature(text) !== signatureById.get(id)),
    ).toEqual([]);
  });

  it('gives no two entries the same signature', () => {
    const idBySignature = new Map(
      allSpellings.map(({ id, text }) => [getAnswerSignature(text), id]),
    );
    expect(
      allSpellings.filter(({ id, text }) => idBySignature.get(getAnswerSignature(text)) !== id),
    ).toEqual([]);
  });
});

describe('matchesAnswer properties', () => {
  it('never matches two distinct terms', () => {
    fc.assert(
      fc.property(distinctTermPair, ([key, other]) => !matchesAnswer([key.text], other.text)),
      PARAMETERS,
    );
  });

  it('never matches a hedge between two terms', () => {
    fc.assert(
      fc.property(
        distinctTermPair,
        ([key, other]) => !matchesAnswer([key.text], `${key.text} or ${other.text}`),
      ),
      PARAMETERS,
    );
  });

  it('never matches a negated term', () => {
    expect(
      termSpellings.filter(
        ({ text }) => matchesAnswer([text], `not ${text}`) || matchesAnswer([text], `ليس ${text}`),
      ),
    ).toEqual([]);
  });

  it('matches a letter list in any order', () => {
    fc.assert(
      fc.property(letterList, fc.constantFrom(' ', '، ', ',', ' - '), (letters, separator) =>
        matchesAnswer([[...letters].sort().join(' ')], letters.join(separator)),
      ),
      PARAMETERS,
    );
  });

  it('never matches a letter list with a letter missing', () => {
    fc.assert(
      fc.property(
        letterList,
        (letters) => !matchesAnswer([letters.join(' ')], letters.slice(1).join(' ')),
      ),
      PARAMETERS,
    );
  });

  it('never matches a letter list with a letter added', () => {
    fc.assert(
      fc.property(
        letterList,
        (letters) => !matchesAnswer([letters.slice(1).join(' ')], letters.join(' ')),
      ),
      PARAMETERS,
    );
  });

  it('matches two numbers only when they are equal', () => {
    fc.assert(
      fc.property(
        fc.nat(30),
        fc.nat(30),
        (key, response) =>
          matchesAnswer([String(key)], toArabicIndicDigits(`${response} حركات`)) ===
          (key === response),
      ),
      PARAMETERS,
    );
  });

  it('matches any text to itself unless it is blank', () => {
    const arabicText = fc.string({
      unit: fc.constantFrom(...'اولمنبءة \u064E\u0650\u0651\u0640،2-'),
    });
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' }), arabicText),
        (text) => matchesAnswer([text], text) === (getAnswerSignature(text) !== ''),
      ),
      PARAMETERS,
    );
  });
});
