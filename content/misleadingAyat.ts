/** Ayah numbers by surah. A `surah:ayah` literal in content/ would add its text to the bundle. */
type AyahNumbersBySurah = Readonly<Record<number, readonly number[]>>;

/** Waqf qabih: the next ayah completes or limits the meaning. */
// prettier-ignore
const LIMITED_BY_NEXT_AYAH: AyahNumbersBySurah = {
  2: [159], 3: [87, 88], 4: [89, 97, 145, 168], 9: [3], 11: [10], 15: [14, 30, 39, 58, 59],
  17: [86], 18: [23], 19: [59, 71], 23: [5, 55], 24: [4], 26: [96, 170, 224, 225, 226],
  36: [43], 37: [58, 127, 134, 151, 167], 38: [73, 82], 43: [26], 44: [34, 41], 53: [19, 20],
  69: [44], 70: [19, 20, 21, 29], 72: [26], 74: [38], 95: [5], 96: [6], 103: [2], 107: [4],
};

/** Ibtida' qabih: the speaker, the condition or the denial is in an earlier ayah. */
// prettier-ignore
const DEPENDENT_ON_PREVIOUS_AYAH: AyahNumbersBySurah = {
  6: [156], 7: [17, 110, 124, 173], 17: [75, 91, 92], 20: [58], 23: [56],
  26: [19, 40, 54, 55, 97, 98, 187], 36: [24], 37: [59, 144, 168, 169], 39: [57], 43: [53],
  44: [49], 53: [21], 68: [38], 69: [45, 46], 74: [44, 45, 46],
};

/** The ayah quotes a false claim or an evil counsel, and neither answers nor condemns it. */
// prettier-ignore
const UNANSWERED_QUOTATIONS: AyahNumbersBySurah = {
  2: [11, 14], 3: [72], 4: [118], 5: [24], 6: [23, 29],
  7: [12, 16, 20, 21, 60, 66, 70, 76, 82, 90, 109, 123, 127, 132], 8: [31, 32], 10: [76, 78],
  11: [27, 32, 53, 62, 79, 87, 91], 12: [8, 9, 17, 32, 95], 15: [6, 7, 15, 33], 16: [24],
  17: [49, 61, 62, 90], 18: [34, 35, 36], 19: [27, 46, 66, 88], 20: [57, 63, 71, 88, 91, 120],
  21: [5, 53, 59, 68], 23: [24, 25, 33, 34, 35, 36, 37, 38, 47, 82, 83], 25: [5, 7],
  26: [23, 27, 29, 34, 35, 44, 49, 71, 74, 111, 116, 136, 137, 138, 153, 154, 167, 185, 186],
  27: [13, 49, 56, 67, 68], 28: [36, 38], 33: [12], 34: [7, 34, 35, 43], 36: [15, 18, 47],
  37: [15, 16, 17, 36, 52, 53, 97, 152, 153], 38: [4, 5, 6, 7, 16, 76], 40: [24, 26, 29],
  41: [5, 14, 26], 43: [22, 23, 24, 30, 31, 49, 52], 44: [14, 35, 36], 46: [22], 50: [3], 51: [39],
  52: [30], 54: [24, 25], 56: [47, 48], 68: [15, 24, 51], 71: [23], 74: [24, 25],
  79: [10, 11, 12, 24], 83: [13, 32], 89: [15, 16],
};

function listRefs(table: AyahNumbersBySurah): string[] {
  return Object.entries(table).flatMap(([surah, ayat]) => ayat.map((ayah) => `${surah}:${ayah}`));
}

/** Ayat that mislead when quoted alone. No new question or lesson quotes one. */
export const MISLEADING_REFS: readonly string[] = [
  ...listRefs(LIMITED_BY_NEXT_AYAH),
  ...listRefs(DEPENDENT_ON_PREVIOUS_AYAH),
  ...listRefs(UNANSWERED_QUOTATIONS),
];

/**
 * Adjacent words, spelled by `getSkeleton`, that mislead without the rest of their ayah. A question
 * has the learner read its two highlighted words, and a result shows them alone.
 */
// prettier-ignore
export const MISLEADING_WORD_PAIRS: ReadonlySet<string> = new Set([
  // A denial without its exception or its condition.
  'لا ءلاه', 'وما ٱللاه', 'لم يرحمنا',
  // A false claim without its speaker.
  'ٱبن ٱللاه', 'ءبناء ٱللاه', 'ءني ءلاه',
  // What the ayah denies or forbids, without the denial.
  'ءلاه غيرهو', 'دونهي ءلاه', 'ءبغيكم ءلاه', 'تتخذو ءلاهين', 'يخلف ٱللاه', 'ظلمهم ٱللاه', 'يحيف ٱللاه',
  'يضر ٱللاه', 'يضرو ٱللاه', 'نعجز ٱللاه', 'معجزي ٱللاه', 'تخونو ٱللاه', 'فيسبو ٱللاه', 'يعصون ٱللاه',
  // The end of one clause and the start of the next.
  'مريم ٱللاهم',
]);
