import { z } from 'zod/v3';
import { createSerialQueue } from '../concurrency';
import { AppError, isErrorCode, logError, type ErrorCode } from '../errors';
import { createObservable, type Observable } from '../observable';
import { decodeValue, encodeValue, type StoredFormat } from '../storage/format';
import { getOwnerId, getOwnerPrefix, getScopePrefix } from '../storage/keys';
import type { RowStorage } from '../storage/rowStorage';

export interface StoredEntry<Operation> {
  id: string;
  /** Queue order. Unlike `createdAt`, it does not depend on the device's clock. */
  sequence: number;
  createdAt: number;
  /** Why the server refused the entry. A refused entry is sent again only on request. */
  refusal: ErrorCode | null;
  operation: Operation;
}

export interface EntryStoreOptions<Operation> {
  rows: RowStorage;
  userId: string;
  operationSchema: z.ZodType<Operation, z.ZodTypeDef, unknown>;
  /** An entry supersedes the earlier entries that have the same key. */
  getReplacementKey: (operation: Operation) => string;
}

/** The state is the entries that are not superseded, in queue order, or `null` until read. */
export interface EntryStore<Operation> extends Observable<StoredEntry<Operation>[] | null> {
  reload(): Promise<void>;
  add(entry: Omit<StoredEntry<Operation>, 'sequence' | 'refusal'>): Promise<void>;
  setRefusal(entryId: string, refusal: ErrorCode | null): Promise<void>;
  /** Removes the entry and those that it supersedes. */
  remove(entry: StoredEntry<Operation>): Promise<void>;
}

const ENTRY_VERSION = 1;

const metadataSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  createdAt: z.number(),
  refusal: z.custom<ErrorCode>(isErrorCode).nullable().catch('unknown'),
});

export function getOutboxPrefix(userId: string): string {
  return `${getOwnerPrefix('durable', userId)}outbox/`;
}

/** Ids of the users who have outbox entries on this device, signed in or not. */
export async function listOutboxOwnerIds(rows: RowStorage): Promise<string[]> {
  const keys = await rows.listKeys(getScopePrefix('durable'));
  const outboxKeys = keys.filter((key) => key.startsWith(getOutboxPrefix(getOwnerId(key))));
  return [...new Set(outboxKeys.map(getOwnerId))];
}

/** Each entry has its own row, so two browser tabs never overwrite each other's entries. */
export function createEntryStore<Operation>({
  rows,
  userId,
  operationSchema,
  getReplacementKey,
}: EntryStoreOptions<Operation>): EntryStore<Operation> {
  type Entry = StoredEntry<Operation>;
  const prefix = getOutboxPrefix(userId);
  const format = {
    version: ENTRY_VERSION,
    schema: metadataSchema.extend({ operation: operationSchema }),
  } as StoredFormat<Entry>;
  const { getState, setState, subscribe } = createObservable<Entry[] | null>(null);
  const runInOrder = createSerialQueue();
  let allEntries: Entry[] = [];

  function setEntries(entries: Entry[]): void {
    allEntries = entries;
    const latestByKey = new Map(
      entries.map((entry) => [getReplacementKey(entry.operation), entry]),
    );
    const latestEntries = new Set(latestByKey.values());
    setState(entries.filter((entry) => latestEntries.has(entry)));
  }

  function findSuperseded({ sequence, operation }: Entry): Entry[] {
    const key = getReplacementKey(operation);
    return allEntries.filter(
      (entry) => entry.sequence < sequence && getReplacementKey(entry.operation) === key,
    );
  }

  async function readEntries(): Promise<void> {
    const entries: Entry[] = [];
    for (const [key, text] of await rows.readRows(prefix)) {
      const decoded = decodeValue(format, text);
      if (decoded) entries.push(decoded.value);
      else await rows.quarantineRow(key, text);
    }
    setEntries(entries.sort((first, second) => first.sequence - second.sequence));
  }

  function writeEntry(entry: Entry): Promise<void> {
    return rows.writeRow(prefix + entry.id, encodeValue(format, entry));
  }

  async function removeEntries(entries: Entry[]): Promise<void> {
    const entryIds = entries.map(({ id }) => id);
    await rows.removeRows(entryIds.map((id) => prefix + id));
    setEntries(allEntries.filter(({ id }) => !entryIds.includes(id)));
  }

  return {
    getState,
    subscribe,
    reload: () => runInOrder(readEntries),
    add: (newEntry) =>
      runInOrder(async () => {
        const validation = operationSchema.safeParse(newEntry.operation);
        if (!validation.success) throw new AppError('invalid_input', validation.error);
        if (getState() === null) await readEntries();
        const sequence = (allEntries[allEntries.length - 1]?.sequence ?? 0) + 1;
        const entry = { ...newEntry, operation: validation.data, sequence, refusal: null };
        await writeEntry(entry);
        setEntries([...allEntries, entry]);
        await removeEntries(findSuperseded(entry)).catch((error: unknown) =>
          logError('Failed to remove superseded outbox entries', error),
        );
      }),
    setRefusal: (entryId, refusal) =>
      runInOrder(async () => {
        const entry = allEntries.find(({ id }) => id === entryId);
        if (!entry || entry.refusal === refusal) return;
        const changedEntry = { ...entry, refusal };
        await writeEntry(changedEntry);
        setEntries(allEntries.map((other) => (other === entry ? changedEntry : other)));
      }),
    remove: (entry) => runInOrder(() => removeEntries([...findSuperseded(entry), entry])),
  };
}
