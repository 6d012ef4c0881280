import { replaceEqualDeep } from '@tanstack/react-query';
import type { Observable } from '../observable';
import { selectUnsyncedOperations, type Delivery } from './deliveries';
import type { Operation, OperationKind, OperationOf } from './operations';
import type { OutboxEntry } from './outbox';

/** The state keeps its identity until the operations of `kinds` change. */
export function observeUnsyncedOperations<Kind extends OperationKind>(
  outbox: Observable<OutboxEntry<Operation>[]>,
  deliveries: Observable<{ value: Delivery[] }>,
  kinds: readonly Kind[],
  fetchedAt: number,
): Observable<OperationOf<Kind>[]> {
  let operations: OperationOf<Kind>[] = [];

  function hasSelectedKind(operation: Operation): operation is OperationOf<Kind> {
    return kinds.some((kind) => kind === operation.kind);
  }

  return {
    getState() {
      const unsynced = selectUnsyncedOperations(
        deliveries.getState().value,
        outbox.getState(),
        fetchedAt,
      );
      operations = replaceEqualDeep(operations, unsynced.filter(hasSelectedKind));
      return operations;
    },
    subscribe(listener) {
      const unsubscribeFromOutbox = outbox.subscribe(listener);
      const unsubscribeFromDeliveries = deliveries.subscribe(listener);
      return () => {
        unsubscribeFromOutbox();
        unsubscribeFromDeliveries();
      };
    },
  };
}
