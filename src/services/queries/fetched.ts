/** What the query cache holds for each result. */
export interface Fetched<Value> {
  value: Value;
  /** When the request started. `value` reflects every write acknowledged before then. */
  fetchedAt: number;
}

/** The last document of a page, in a form that survives JSON. */
export interface PageCursor {
  id: string;
  /** The value of the order field. A timestamp is `[seconds, nanoseconds]`. */
  value: string | number | null | [number, number];
}

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: PageCursor | null;
}

export interface ValueListener<Value> {
  onValue: (value: Value) => void;
  onError: (error: unknown) => void;
}

export type Unsubscribe = () => void;
