import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateColumnLayout } from './columnLayout';

const HEADINGS = ['Noon', 'Meem', 'Ghunnah', 'Madd', 'Qalqalah'];

test.each([
  [322, 1, 5],
  [252, 1, 3],
  [252, 2, 1],
])('a grid %i wide at font scale %i shows %i columns', (gridWidth, fontScale, expected) => {
  const layout = calculateColumnLayout({
    headings: HEADINGS,
    gridWidth,
    minColumnWidth: 44,
    fontScale,
  });

  expect(layout.columnsPerPage).toBe(expected);
});

test('a column fits a word of wide letters', () => {
  const homeworkWidthWithMargins = 62;

  const { columnWidth } = calculateColumnLayout({
    headings: Array(12).fill('Week 1 homework'),
    gridWidth: 280,
    minColumnWidth: 44,
    fontScale: 1,
  });

  expect(columnWidth).toBeGreaterThanOrEqual(homeworkWidthWithMargins);
});

test('the columns always leave room for the two paging buttons', () => {
  const inputs = fc.record({
    headings: fc.array(fc.string({ maxLength: 120 }), { maxLength: 40 }),
    gridWidth: fc.integer({ min: 252, max: 600 }),
    minColumnWidth: fc.constantFrom(44, 60),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
  });
  const property = fc.property(inputs, (input) => {
    const { columnsPerPage, columnWidth } = calculateColumnLayout(input);

    expect(Math.round(input.gridWidth - columnsPerPage * columnWidth)).toBeGreaterThanOrEqual(88);
  });
  fc.assert(property, { seed: 7 });
});
