import { expect, test } from 'vitest';

import { buildMembership } from '../../test/support/classroomDocuments';
import { listMemberChanges } from './memberChanges';

const classroom = { ownerId: 'owner', archived: false };

test.each([
  ['owner', 'student', 'active', ['promote', 'remove']],
  ['owner', 'teacher', 'active', ['demote', 'remove']],
  ['coTeacher', 'student', 'active', ['remove']],
  ['coTeacher', 'teacher', 'active', []],
  ['coTeacher', 'student', 'removed', ['readmit']],
  ['owner', 'student', 'left', ['remove']],
] as const)(
  'the changes of %s to a %s with status %s are %j',
  (teacherId, role, status, expected) => {
    expect(listMemberChanges(classroom, buildMembership({ role, status }), teacherId)).toEqual(
      expected,
    );
  },
);

test('the owner’s membership cannot be changed', () => {
  const owner = buildMembership({ userId: 'owner', role: 'teacher' });
  expect(listMemberChanges(classroom, owner, 'owner')).toEqual([]);
});

test('an archived class allows no change', () => {
  expect(listMemberChanges({ ...classroom, archived: true }, buildMembership(), 'owner')).toEqual(
    [],
  );
});
