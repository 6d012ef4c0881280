import { expect, test } from 'vitest';

import { RELATED_TERM_IDS } from '../../../content/glossary/relatedTerms';
import { GLOSSARY_TERMS } from '../../../content/glossary/terms';
import { isClearlyDifferent } from './isClearlyDifferent';

test.each([
  ['Ikhfa', 'Izhar halqi'],
  ['إخفاء', 'Izhar halqi'],
  ['Izhar shafawi', 'Izhar halqi'],
  ['Madd munfasil', 'Madd muttasil'],
  ['Idgham with ghunnah', 'Idgham without ghunnah'],
  ['Qalqalah sughra', 'Qalqalah kubra'],
  ['2 counts', '6 counts'],
  ['meem', 'ب'],
])('%s is clearly different from the key %s', (response, key) => {
  expect(isClearlyDifferent([key], response)).toBe(true);
});

test.each([
  ['Izhar', 'Izhar halqi'],
  ['Idhaar', 'Izhar halqi'],
  ['إظهار', 'Izhar halqi'],
  ['Idgham', 'Idgham without ghunnah'],
  ['Madd', 'Madd muttasil'],
  ['Madd wajib', 'Madd muttasil'],
  ['Madd lazim', 'Madd lazim kalimi muthaqqal'],
  ['Idgham mithlayn', 'Idgham shafawi'],
  ['the throat', 'middle of the throat'],
])('%s and the more specific %s are not clearly different', (general, specific) => {
  expect(isClearlyDifferent([specific], general)).toBe(false);
  expect(isClearlyDifferent([general], specific)).toBe(false);
});

test.each([
  ['4', '4 or 5 counts'],
  ['ق ط ب', 'ق ط ب ج د'],
  ['Izhar', 'Izhar, idgham, iqlab and ikhfa'],
])('%s is part of the key %s, so it is not clearly different', (response, key) => {
  expect(isClearlyDifferent([key], response)).toBe(false);
});

test.each(['you say it clearly', 'Izhra', '?'])(
  'the free text "%s" is not clearly different',
  (response) => {
    expect(isClearlyDifferent(['Izhar halqi'], response)).toBe(false);
  },
);

test.each([
  ['qasr', '2 counts'],
  ['Iqlab', 'The noon turns into a hidden meem'],
])('%s cannot be compared with the key %s, which is of another kind', (response, key) => {
  expect(isClearlyDifferent([key], response)).toBe(false);
});

test('a letter name that can mean the key is not clearly different', () => {
  expect(isClearlyDifferent(['ح'], 'ha')).toBe(false);
});

test('a response near any one of the keys is not clearly different', () => {
  expect(isClearlyDifferent(['Iqlab', 'Ikhfa shafawi'], 'Ikhfa')).toBe(false);
});

test('every related term is in the glossary', () => {
  const termIds = Object.entries(RELATED_TERM_IDS).flat(2);
  expect(termIds.filter((termId) => !(termId in GLOSSARY_TERMS))).toEqual([]);
});
