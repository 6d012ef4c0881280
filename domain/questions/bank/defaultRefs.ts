import { listPassageRefs } from '../../quran/passage';

let defaultRefs: readonly string[] | undefined;

/** The ayat that the default bank searches for every topic: al-Fatihah and juz 30. */
export function getDefaultRefs(): readonly string[] {
  defaultRefs ??= [
    ...listPassageRefs({ kind: 'surah', number: 1 }),
    ...listPassageRefs({ kind: 'juz', number: 30 }),
  ];
  return defaultRefs;
}
