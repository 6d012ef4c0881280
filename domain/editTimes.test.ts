import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeEditTimes, omitStaleFields, stampFields } from './editTimes';

function applyEdit(stored, edit) {
  return {
    fields: { ...stored.fields, ...omitStaleFields(edit.fields, edit.times, stored.times) },
    times: mergeEditTimes(stored.times, edit.times),
  };
}

test('edits give the same result in any order of arrival', () => {
  const editLists = fc
    .array(fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.nat()), { minLength: 1 })
    .map((list) =>
      list.map((fields, index) => ({ fields, times: stampFields(fields, {}, index + 1) })),
    );
  const orderings = editLists.chain((edits) =>
    fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })),
  );
  fc.assert(
    fc.property(orderings, ([edits, shuffledEdits]) => {
      const expectedFields = Object.assign({}, ...edits.map(({ fields }) => fields));
      expect(shuffledEdits.reduce(applyEdit).fields).toEqual(expectedFields);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('an edit is stamped after a known one from a faster clock', () => {
  expect(stampFields({ a: true, b: true }, { a: 5000 }, 1000)).toEqual({ a: 5001, b: 1000 });
});
