import { hashString } from '../../../domain/random';
import { createSerialQueue } from '../concurrency';
import { AppError } from '../errors';
import { getScopePrefix } from './keys';

/** The subset of AsyncStorage that the app uses. */
export interface StorageDriver {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type Row = [key: string, text: string];

/** Operations run in call order, and every failure rejects with the `storage` error code. */
export interface RowStorage {
  readRow(key: string): Promise<string | null>;
  readRows(prefix: string): Promise<Row[]>;
  listKeys(prefix: string): Promise<string[]>;
  writeRow(key: string, text: string): Promise<void>;
  removeRows(keys: string[]): Promise<void>;
  /** Removes every row under `prefix`, quarantined ones included. */
  removePrefix(prefix: string): Promise<void>;
  /** Moves an undecodable row to a key that `readRows` and `listKeys` skip. */
  quarantineRow(key: string, text: string): Promise<void>;
}

/** Android cannot read back a row over 2 MB, and a UTF-16 code unit takes up to 3 UTF-8 bytes. */
export const MAX_ROW_LENGTH = 600_000;
export const QUERY_ROW_NAME = 'query';
const QUARANTINE_MARKER = '~unreadable-';

function isQueryRow(key: string): boolean {
  return key.startsWith(getScopePrefix('cache')) && key.includes(`/${QUERY_ROW_NAME}-`);
}

export function createRowStorage(driver: StorageDriver): RowStorage {
  const runInOrder = createSerialQueue();

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runInOrder(operation).catch((cause: unknown) => {
      throw new AppError('storage', cause);
    });
  }

  async function findKeys(isMatch: (key: string) => boolean): Promise<string[]> {
    return (await driver.getAllKeys()).filter(isMatch);
  }

  function findReadableKeys(prefix: string): Promise<string[]> {
    return findKeys((key) => key.startsWith(prefix) && !key.includes(QUARANTINE_MARKER));
  }

  async function removeKeys(keys: string[]): Promise<void> {
    // Android's multiRemove rejects an empty array.
    if (keys.length > 0) await driver.multiRemove(keys);
  }

  async function writeText(key: string, text: string): Promise<void> {
    if (text.length > MAX_ROW_LENGTH) {
      throw new RangeError(`Row ${key} has length ${text.length}; the limit is ${MAX_ROW_LENGTH}`);
    }
    try {
      await driver.setItem(key, text);
    } catch (error) {
      if (isQueryRow(key)) throw error;
      // The database may be full. Query results can be fetched again; the user's work cannot.
      await removeKeys(await findKeys(isQueryRow));
      await driver.setItem(key, text);
    }
  }

  async function readPrefix(prefix: string): Promise<Row[]> {
    const keys = await findReadableKeys(prefix);
    const pairs = keys.length > 0 ? await driver.multiGet(keys) : [];
    return pairs.flatMap(([key, text]): Row[] => (text === null ? [] : [[key, text]]));
  }

  return {
    readRow: (key) => runOperation(() => driver.getItem(key)),
    readRows: (prefix) => runOperation(() => readPrefix(prefix)),
    listKeys: (prefix) => runOperation(() => findReadableKeys(prefix)),
    writeRow: (key, text) => runOperation(() => writeText(key, text)),
    removeRows: (keys) => runOperation(() => removeKeys(keys)),
    removePrefix: (prefix) =>
      runOperation(async () => removeKeys(await findKeys((key) => key.startsWith(prefix)))),
    quarantineRow: (key, text) =>
      runOperation(async () => {
        await driver.setItem(`${key}${QUARANTINE_MARKER}${hashString(text)}`, text);
        await removeKeys([key]);
      }),
  };
}
