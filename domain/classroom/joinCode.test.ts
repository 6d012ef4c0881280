import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createSeededRandom } from '../random';
import { toArabicIndicDigits } from '../text/digits';
import { joinCodeSchema } from './classroomFields';
import { generateJoinCode } from './joinCode';

it.each([
  'k7m2qx',
  ' K7M 2QX\n',
  'K7M-2QX',
  'K7M–2QX',
  'K٧M٢QX',
  'K۷M۲QX',
  '\u200eK7M2QX\u200f',
  'https://shaddah.test/join/K7M2QX',
])('accepts %j', (input) => {
  expect(joinCodeSchema.parse(input)).toBe('K7M2QX');
});

it.each(['', 'K7M2Q', 'K7M2QXX', 'K7/2QX'])('refuses %j', (input) => {
  expect(joinCodeSchema.safeParse(input).error?.issues[0].message).toBe('join_code_invalid');
});

const codes = fc.integer().map((seed) => generateJoinCode(createSeededRandom(seed)));

it('generates six characters without O, 0, I or 1', () => {
  fc.assert(
    fc.property(codes, (code) => /^[A-HJ-NP-Z2-9]{6}$/.test(code)),
    { seed: 1 },
  );
});

it('recovers any code typed in lower case with spaces and Arabic digits', () => {
  fc.assert(
    fc.property(
      codes,
      (code) =>
        joinCodeSchema.parse(toArabicIndicDigits([...code.toLowerCase()].join(' '))) === code,
    ),
    { seed: 1 },
  );
});
