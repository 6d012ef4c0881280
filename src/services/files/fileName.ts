/** At four bytes a character, this stays under the 255-byte limit of a file name. */
const MAX_STEM_LENGTH = 60;

/** Keeps the letters, digits and hyphens of `title`, which may be any text that a user typed. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  const stem = [...words.join(' ')].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem}.${extension}`;
}
