import { expect, test } from 'vitest';
import { createObservable } from '../observable';
import { observeUnsyncedOperations } from './observeUnsyncedOperations';

const ENTRY = { status: 'waiting', operation: { kind: 'practiceDay', day: '2027-01-08' } };

function observePracticeDays() {
  const outbox = createObservable([ENTRY]);
  const deliveries = createObservable({ value: [] });
  return { outbox, operations: observeUnsyncedOperations(outbox, deliveries, ['practiceDay'], 0) };
}

test.each([
  ['an entry starts sending', [{ ...structuredClone(ENTRY), status: 'sending' }]],
  [
    'another kind is queued',
    [ENTRY, { status: 'waiting', operation: { kind: 'notificationRead', notificationId: 'a' } }],
  ],
])('the state keeps its identity when %s', (_, entries) => {
  const { outbox, operations } = observePracticeDays();
  const previousState = operations.getState();
  outbox.setState(entries);
  expect(operations.getState()).toBe(previousState);
});

test('a refused entry leaves the state', () => {
  const { outbox, operations } = observePracticeDays();
  expect(operations.getState()).toEqual([ENTRY.operation]);
  outbox.setState([{ ...ENTRY, status: 'refused' }]);
  expect(operations.getState()).toEqual([]);
});
