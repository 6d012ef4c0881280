import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { buildDraftQuestion } from './draft';
import {
  applyDraftChanges,
  draftChangesSchema,
  getCreatedDraft,
  mergeDraftChanges,
  stampDraftChanges,
} from './draftChanges';
import { buildDeleteChanges, buildInsertChanges } from './draftEdits';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const CREATION = { classId: 'class', authorId: 'teacher', createdAt: 1 };
const EMPTY_DRAFT = getCreatedDraft('quiz', { creation: CREATION });

const questionIds = fc.constantFrom('a', 'b', 'c');
const changeLists = fc.array(
  fc.oneof(
    fc.string().map((title) => ({ settings: { title } })),
    fc.option(fc.nat()).map((dueAt) => ({ settings: { dueAt } })),
    questionIds.map(buildDeleteChanges),
    fc
      .record({ id: questionIds, order: fc.nat(3), prompt: fc.string() })
      .map((fields) =>
        buildInsertChanges([{ ...buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'manual'), ...fields }]),
      ),
  ),
);

test('merged changes equal the same changes applied one at a time', () => {
  fc.assert(
    fc.property(changeLists, (changes) => {
      const merged = changes.reduce(mergeDraftChanges, {});
      expect(applyDraftChanges(EMPTY_DRAFT, merged)).toEqual(
        changes.reduce(applyDraftChanges, EMPTY_DRAFT),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('applying changes is idempotent', () => {
  fc.assert(
    fc.property(changeLists, (changes) => {
      const merged = changes.reduce(mergeDraftChanges, {});
      const draft = applyDraftChanges(EMPTY_DRAFT, merged);
      expect(applyDraftChanges(draft, merged)).toEqual(draft);
    }),
    PROPERTY_OPTIONS,
  );
});

test('changes survive serialization', () => {
  fc.assert(
    fc.property(changeLists, (changes) => {
      const merged = changes.reduce(mergeDraftChanges, {});
      expect(draftChangesSchema.parse(JSON.parse(JSON.stringify(merged)))).toEqual(merged);
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging keeps an unsent creation', () => {
  expect(
    mergeDraftChanges({ creation: CREATION }, { settings: { title: 'Madd' } }).creation,
  ).toEqual(CREATION);
});

test('stamped changes give the same draft when they arrive in reverse order', () => {
  fc.assert(
    fc.property(changeLists, (changeList) => {
      const stamped = changeList.map((changes, index) => stampDraftChanges(changes, {}, index + 1));
      expect(stamped.reduceRight(applyDraftChanges, EMPTY_DRAFT)).toEqual(
        stamped.reduce(applyDraftChanges, EMPTY_DRAFT),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
