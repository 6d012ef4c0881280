import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { buildDraftQuestion } from './draft';
import {
  applyDraftChanges,
  draftChangesSchema,
  getCreatedDraft,
  mergeDraftChanges,
  stampDraftChanges,
} from './draftChanges';
import {
  buildDeleteChanges,
  buildInsertChanges,
  buildMoveChanges,
  buildReviewChanges,
  buildUpdateChanges,
} from './draftEdits';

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

describe('changes that two devices make to the same questions', () => {
  const QUESTIONS = ['a', 'b', 'c'].map((id, order) => ({
    ...buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'ai_topic'),
    id,
    order,
  }));
  const INSERTION = stampDraftChanges(buildInsertChanges(QUESTIONS), {}, 1);
  const DRAFT = applyDraftChanges(EMPTY_DRAFT, INSERTION);
  const EDIT = buildUpdateChanges([{ ...QUESTIONS[0], prompt: 'Edited' }]);
  const MOVE = buildMoveChanges(QUESTIONS, 'a', 'b');
  const APPROVAL = buildReviewChanges(QUESTIONS[0], 'approved');

  const concurrentChanges = fc
    .array(
      fc.oneof(
        fc
          .tuple(fc.constantFrom(...QUESTIONS), fc.string())
          .map(([question, prompt]) => buildUpdateChanges([{ ...question, prompt }])),
        fc.tuple(questionIds, questionIds).map((ids) => buildMoveChanges(QUESTIONS, ...ids)),
        fc
          .tuple(fc.constantFrom(...QUESTIONS), fc.constantFrom('approved', 'rejected', 'pending'))
          .map(([question, reviewState]) => buildReviewChanges(question, reviewState)),
      ),
    )
    .map(stampInOrder);

  function stampInOrder(changeList) {
    return changeList.map((changes, index) => stampDraftChanges(changes, {}, index + 2));
  }

  function getQuestionAfter(changeList) {
    return changeList.reduce(applyDraftChanges, DRAFT).questions.find(({ id }) => id === 'a');
  }

  test('give the same draft in reverse order', () => {
    fc.assert(
      fc.property(concurrentChanges, (changeList) => {
        expect(changeList.reduceRight(applyDraftChanges, DRAFT)).toEqual(
          changeList.reduce(applyDraftChanges, DRAFT),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('give the same draft when merged', () => {
    fc.assert(
      fc.property(concurrentChanges, (changeList) => {
        expect(applyDraftChanges(DRAFT, changeList.reduce(mergeDraftChanges, {}))).toEqual(
          changeList.reduce(applyDraftChanges, DRAFT),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('survive a resent insertion', () => {
    fc.assert(
      fc.property(concurrentChanges, (changeList) => {
        const draft = changeList.reduce(applyDraftChanges, DRAFT);
        expect(applyDraftChanges(draft, INSERTION)).toEqual(draft);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keep a move under a later edit', () => {
    expect(getQuestionAfter(stampInOrder([MOVE, EDIT]))).toMatchObject({
      order: 1,
      prompt: 'Edited',
    });
  });

  test('approve only a key that the teacher saw, in any order of arrival', () => {
    const actionLists = fc.array(
      fc.record({
        isApproval: fc.boolean(),
        key: fc.constantFrom('A', 'B', 'C'),
        editTime: fc.integer({ min: 2, max: 30 }),
      }),
      { maxLength: 5 },
    );
    fc.assert(
      fc.property(actionLists, (actions) => {
        const changeList = actions.map(({ isApproval, key, editTime }) => {
          const question = { ...QUESTIONS[0], answerKeys: [key] };
          const changes = isApproval
            ? buildReviewChanges(question, 'approved')
            : buildUpdateChanges([question]);
          return stampDraftChanges(changes, {}, editTime);
        });
        const { reviewState, answerKeys } = getQuestionAfter(changeList);
        fc.pre(reviewState === 'approved');
        const approvedKeys = actions.filter(({ isApproval }) => isApproval).map(({ key }) => key);
        expect(approvedKeys).toContain(answerKeys[0]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  describe.each([
    ['an edit and then an approval', [EDIT, buildReviewChanges(EDIT.questions.a, 'approved')]],
    [
      'an approval and then an edit',
      [APPROVAL, buildUpdateChanges([{ ...EDIT.questions.a, reviewState: 'approved' }])],
    ],
  ])('keep %s from one device', (_name, changeList) => {
    const stamped = stampInOrder(changeList);
    const expected = { prompt: 'Edited', reviewState: 'approved' };

    test('when sent separately', () => {
      expect(getQuestionAfter(stamped)).toMatchObject(expected);
    });

    test('when merged', () => {
      expect(getQuestionAfter([stamped.reduce(mergeDraftChanges)])).toMatchObject(expected);
    });
  });

  test('leave an approved question pending if its key was removed', () => {
    const keyRemoval = buildUpdateChanges([{ ...QUESTIONS[0], answerKeys: [] }]);
    expect(getQuestionAfter(stampInOrder([keyRemoval, APPROVAL])).reviewState).toBe('pending');
  });

  test('apply a move and an approval that were stored as a whole question', () => {
    const question = { ...QUESTIONS[0], order: 5, reviewState: 'approved' };
    expect(getQuestionAfter([{ questions: { a: question }, editTimes: { a: 2 } }])).toEqual(
      question,
    );
  });
});
