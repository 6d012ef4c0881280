/** The Arabic word serves a phone that has no Latin keyboard. */
const CONFIRMATION_WORDS = ['DELETE', 'حذف'];

/** Whitespace, harakat and the invisible direction marks that keyboards insert. */
const IGNORED_CHARACTERS = /[\s\p{Mn}\p{Cf}]/gu;

export function isDeletionConfirmed(typedText: string): boolean {
  return CONFIRMATION_WORDS.includes(typedText.replace(IGNORED_CHARACTERS, ''));
}
