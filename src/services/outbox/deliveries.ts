import { z } from 'zod/v3';
import type { StoreDefinition } from '../storage/store';
import { getReplacementKey, operationSchema, type Operation } from './operations';
import type { OutboxEntry } from './outbox';

export interface Delivery {
  operation: Operation;
  deliveredAt: number;
}

const MAX_DELIVERIES_PER_KIND = 50;

/** Recent acknowledgements, oldest first. They cover the gap until cached results are refetched. */
export const DELIVERIES_STORE: StoreDefinition<Delivery[]> = {
  name: 'deliveries',
  scope: 'cache',
  version: 1,
  // Lazy, because a guest's launch finds no row to parse.
  schema: z.lazy(() => z.array(z.object({ operation: operationSchema, deliveredAt: z.number() }))),
  defaultValue: [],
};

export function appendDelivery(deliveries: Delivery[], delivery: Delivery): Delivery[] {
  const sameKind = deliveries.filter(({ operation }) => operation.kind === delivery.operation.kind);
  const evicted = sameKind.length >= MAX_DELIVERIES_PER_KIND ? sameKind[0] : undefined;
  return [...deliveries.filter((other) => other !== evicted), delivery];
}

/** The operations that a result requested at `fetchedAt` may not reflect, oldest first. */
export function selectUnsyncedOperations(
  deliveries: Delivery[],
  entries: OutboxEntry<Operation>[],
  fetchedAt: number,
): Operation[] {
  const operations = [
    ...deliveries.filter(({ deliveredAt }) => deliveredAt >= fetchedAt),
    ...entries.filter(({ status }) => status !== 'refused'),
  ].map(({ operation }) => operation);
  const latestByKey = new Map<string, Operation>();
  for (const operation of operations) {
    const key = getReplacementKey(operation);
    // Deleting first moves the key to the end of the map's order.
    latestByKey.delete(key);
    latestByKey.set(key, operation);
  }
  return [...latestByKey.values()];
}
