import { expect, it } from 'vitest';
import { formatAyahCaption, isAyahRef, parseAyahRef, parseTypedAyahRef } from './ayahRef';

it('parses a canonical ref', () => {
  expect(parseAyahRef('2:286')).toEqual({ surah: 2, ayah: 286 });
});

it.each(['2:287', '0:1', '115:1', '02:5', '2:5 ', '2', 25, null])('rejects %j', (value) => {
  expect(isAyahRef(value)).toBe(false);
});

it.each(['2:5', ' 2 : 5 ', '٢:٥', '۲/۵', '2.5', '002 005'])('parses typed input %j', (input) => {
  expect(parseTypedAyahRef(input)).toEqual({ surah: 2, ayah: 5 });
});

it.each([
  ['en', 'Al-Falaq, ayah 2'],
  ['ar', 'سورة الفلق، الآية ٢'],
])('formats a caption in %s', (language, expected) => {
  expect(formatAyahCaption('113:2', language)).toBe(expected);
});
