/** expo-crypto would add its digests and ciphers to the first chunk. */
export function getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array {
  return crypto.getRandomValues(bytes);
}
