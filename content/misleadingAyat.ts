/** Ayah numbers by surah. A `surah:ayah` literal in content/ would add its text to the bundle. */
type AyahNumbersBySurah = Readonly<Record<number, readonly number[]>>;

/** The next ayah completes or limits the meaning. */
// prettier-ignore
const LIMITED_BY_NEXT_AYAH: AyahNumbersBySurah = {
  4: [145, 168], 15: [30, 39, 59], 18: [23], 23: [5], 26: [170, 224], 37: [134, 151], 38: [73, 82],
  70: [19, 29], 72: [26], 95: [5], 96: [6], 103: [2], 107: [4],
};

/** The ayah quotes a false claim or an evil counsel, and does not itself answer it. */
// prettier-ignore
const UNANSWERED_QUOTATIONS: AyahNumbersBySurah = {
  6: [29], 7: [60, 66, 76, 109], 12: [8, 9], 15: [6, 7, 15, 33], 16: [24], 17: [49], 18: [35, 36],
  19: [66, 88], 20: [63, 88], 21: [5], 23: [24, 25, 33, 34, 35, 36, 37, 38, 82, 83], 25: [5],
  26: [27, 29, 34, 35, 137, 138, 153, 154, 185, 186], 27: [67, 68], 34: [35], 36: [15],
  37: [15, 16, 17, 36, 53, 152, 153], 38: [4, 5, 6, 7, 76], 40: [24], 41: [26], 43: [52],
  44: [14, 35, 36], 50: [3], 51: [39], 54: [24, 25], 56: [47, 48], 68: [15, 24, 51], 71: [23],
  74: [24, 25], 79: [10, 11, 12, 24], 83: [13, 32], 89: [15, 16],
};

function listRefs(table: AyahNumbersBySurah): string[] {
  return Object.entries(table).flatMap(([surah, ayat]) => ayat.map((ayah) => `${surah}:${ayah}`));
}

/** Ayat that mislead when quoted alone. No question or lesson quotes one. */
export const MISLEADING_REFS: readonly string[] = [
  ...listRefs(LIMITED_BY_NEXT_AYAH),
  ...listRefs(UNANSWERED_QUOTATIONS),
];
