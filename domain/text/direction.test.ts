import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { detectDirection, splitDirectionalRuns } from './direction';

describe.each(['ltr', 'rtl'])('detectDirection with fallback %s', (fallback) => {
  test.each([
    ['مِنْ بَعْدِ shows which rule (2 counts)?', 'ltr'],
    ['Which rule: إِذَا جَاءَ نَصْرُ اللَّهِ وَالْفَتْحُ?', 'ltr'],
    ['Letters: ق ط ب ج د', 'ltr'],
    ['Iqlab هو اسم أي حكم؟', 'rtl'],
    ['مَا مَعْنَى Iqlab؟', 'rtl'],
    ['مِنْ بَعْدِ', 'rtl'],
  ])('%s is %s', (text, expected) => {
    expect(detectDirection(text, fallback)).toBe(expected);
  });

  test('text without letters takes the fallback', () => {
    expect(detectDirection('2 / 4 / 6', fallback)).toBe(fallback);
  });
});

describe('splitDirectionalRuns', () => {
  test('keeps brackets and the question mark out of an Arabic phrase', () => {
    expect(splitDirectionalRuns('مِنْ بَعْدِ (2 counts)?', 'ltr')).toEqual([
      { text: 'مِنْ بَعْدِ', direction: 'rtl' },
      { text: ' (2 counts)?', direction: 'ltr' },
    ]);
  });

  test.each(['Year 3', '7KM4QX', 'a.b@example.org'])('keeps %s in one run', (phrase) => {
    expect(splitDirectionalRuns(`افتح ${phrase} الآن`, 'rtl')[1]).toEqual({
      text: phrase,
      direction: 'ltr',
    });
  });

  test('the runs concatenate to the input', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'aZ9 .(؟،منَْٱۚ٣\n') });
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom('ltr', 'rtl'), (text, direction) => {
        const runs = splitDirectionalRuns(text, direction);
        expect(runs.map((run) => run.text).join('')).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
