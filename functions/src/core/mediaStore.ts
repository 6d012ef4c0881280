/** Holds a worksheet photo until its extraction ends. */
export interface MediaStore {
  /** Returns the id of the stored bytes. */
  put(bytes: Uint8Array): Promise<string>;
  get(id: string): Promise<Uint8Array>;
  remove(id: string): Promise<void>;
}
