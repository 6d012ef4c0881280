import { formatAyahRef } from './ayahRef';
import { findSurah, getSurah, SURAHS, type Surah } from './surahs';

export interface Passage {
  kind: 'surah' | 'juz';
  /** 1 to 114 for a surah, 1 to 30 for a juz. */
  number: number;
}

// prettier-ignore
const JUZ_START_REFS = [
  '1:1', '2:142', '2:253', '3:93', '4:24', '4:148', '5:82', '6:111', '7:88', '8:41',
  '9:93', '11:6', '12:53', '15:1', '17:1', '18:75', '21:1', '23:1', '25:21', '27:56',
  '29:46', '33:31', '36:28', '39:32', '41:47', '46:1', '51:31', '58:1', '67:1', '78:1',
];

export const JUZ_COUNT = JUZ_START_REFS.length;

export function isPassage(value: unknown): value is Passage {
  if (typeof value !== 'object' || value === null) return false;
  const { kind, number } = value as Partial<Passage>;
  if (typeof number !== 'number') return false;
  if (kind === 'surah') return findSurah(number) !== undefined;
  return kind === 'juz' && JUZ_START_REFS[number - 1] !== undefined;
}

export function getJuzStartRef(juzNumber: number): string {
  const ref = JUZ_START_REFS[juzNumber - 1];
  if (!ref) throw new RangeError(`juzNumber must be 1 to ${JUZ_COUNT}, got ${juzNumber}`);
  return ref;
}

function listSurahRefs(surah: Surah): string[] {
  return Array.from({ length: surah.ayahCount }, (_, index) =>
    formatAyahRef({ surah: surah.number, ayah: index + 1 }),
  );
}

export function listAllRefs(): string[] {
  return SURAHS.flatMap(listSurahRefs);
}

/** The refs of `passage` in mushaf order. Throws a `RangeError` if its number is out of range. */
export function listPassageRefs({ kind, number }: Passage): string[] {
  if (kind === 'surah') return listSurahRefs(getSurah(number));
  const startRef = getJuzStartRef(number);
  const endRef = JUZ_START_REFS[number];
  const lastSurahNumber = endRef ? parseInt(endRef, 10) : SURAHS.length;
  const refs = SURAHS.slice(parseInt(startRef, 10) - 1, lastSurahNumber).flatMap(listSurahRefs);
  return refs.slice(refs.indexOf(startRef), endRef ? refs.indexOf(endRef) : undefined);
}
