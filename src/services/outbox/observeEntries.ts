import { replaceEqualDeep } from '@tanstack/react-query';
import type { Observable } from '../observable';
import type { OutboxEntry } from './outbox';
import type { Operation, OperationKind } from './operations';

/** The state keeps its identity until the entries of `kind` change. */
export function observeEntries(
  outbox: Observable<OutboxEntry<Operation>[]>,
  kind: OperationKind,
): Observable<OutboxEntry<Operation>[]> {
  let entries: OutboxEntry<Operation>[] = [];
  return {
    subscribe: outbox.subscribe,
    getState() {
      const selected = outbox.getState().filter(({ operation }) => operation.kind === kind);
      entries = replaceEqualDeep(entries, selected);
      return entries;
    },
  };
}
