/** What the script alone does not decide, for Hafs by way of ash-Shatibiyyah. */

/** Maps an ayah ref to the index of the listed word in it. */
export type WordTable = Readonly<Record<string, number>>;

interface WordLocation {
  ref: string;
  index: number;
}

export function isListedWord(table: WordTable, word: WordLocation): boolean {
  return table[word.ref] === word.index;
}

/** Verbs whose root lam follows hamzat al-wasl and precedes a moon letter. */
export const VERBS_RESEMBLING_ARTICLE: WordTable = { '33:68': 5, '41:26': 7 };

/** Al-Aykah, where the article is written without its alif. */
export const ARTICLE_WITHOUT_ALIF: WordTable = { '26:176': 2, '38:13': 4 };

/** 'Iwaja, whose fathatan is written as one fathah because of the saktah after it. */
export const IWAD_WITHOUT_TANWEEN: WordTable = { '18:1': 10 };

/** Maliyah, where the reader chooses between a saktah and merging the two ha's. */
export const OPTIONAL_SAKTAH: WordTable = { '69:28': 3 };

/** Firq, where the heavy letter after the ra has a kasrah. Stopping removes that kasrah. */
export const RA_EITHER_WHEN_CONTINUING: WordTable = { '26:63': 10 };

/** Misr and al-qitr, where a vowelless heavy letter separates the ra from a kasrah. */
export const RA_EITHER_AFTER_HEAVY_LETTER: WordTable = {
  '10:87': 7,
  '12:21': 4,
  '12:99': 9,
  '34:12': 9,
  '43:51': 9,
};

/** Yasr, asr, fa-asr and wa-nudhur, which have lost a final ya. */
export const RA_EITHER_BEFORE_OMITTED_YA: WordTable = {
  '11:81': 8,
  '15:65': 0,
  '20:77': 5,
  '26:52': 4,
  '44:23': 0,
  '54:16': 3,
  '54:18': 5,
  '54:21': 3,
  '54:30': 3,
  '54:37': 8,
  '54:39': 2,
  '89:4': 2,
};

/** Skeletons of verbs whose third letter has a dammah only because of the plural waw. */
export const TEMPORARY_DAMMAH_VERB_PATTERN = /^ٱ(مشو|قضو|بنو|ءتو)/;

/** Skeletons of ism, ibn and imru', which start with kasrah whatever their third letter has. */
export const KASRAH_NOUN_PATTERN = /^ٱ(سم|بن|مرء)/;

/** The skeleton of al-layl, whose article and first letter are written as one lam. */
export const SINGLE_LAM_NOUN_PATTERN = /ٱليل$/;

export function isRaReadBothWays(word: WordLocation): boolean {
  const tables = [
    RA_EITHER_WHEN_CONTINUING,
    RA_EITHER_AFTER_HEAVY_LETTER,
    RA_EITHER_BEFORE_OMITTED_YA,
  ];
  return tables.some((table) => isListedWord(table, word));
}
