import { expect, test } from 'vitest';
import { createFileName } from './fileName';

test.each([
  ['Year 3/4: "A" gradebook 2027-01-08', 'Year 3 4 A gradebook 2027-01-08.csv'],
  ['../100% #1? gradebook', '100 1 gradebook.csv'],
  ['سجل درجات الصف ٣', 'سجل درجات الصف ٣.csv'],
])('the title %s gives the file name %s', (title, expected) => {
  expect(createFileName(title, 'csv')).toBe(expected);
});

test('a file name is at most 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𐐀'.repeat(200), 'csv'))).toBeLessThanOrEqual(255);
});
