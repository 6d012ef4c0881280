import type { Localized } from '../../domain/language';
import type { AyahQuote } from '../../domain/questions/question';
import type { FamilyId, TopicId } from '../../domain/tajweed/syllabus';

/** A topic as written in its family's data file. Qur'anic text appears only by reference. */
export interface TopicData {
  id: TopicId;
  /** The transliterated term, such as "Izhar halqi". */
  nameEn: string;
  nameAr: string;
  /** `nameAr` with its harakat, revealed on a flashcard. */
  vowelledNameAr: string;
  /** The term in plain English, such as "Clear noon". */
  glossEn: string;
  /** The full explanation. */
  ruleTextEn: string;
  ruleTextAr: string;
  /** One sentence that fits two lines on a phone. */
  summary: Localized;
  /** The front of a flashcard. It fits only this topic and does not contain its name. */
  clue: Localized;
  /** The letters that a learner memorises for the rule. Empty when it has none. */
  letters: string[];
  /** Every permitted length in counts, ascending. Empty when the rule has no length. */
  counts: number[];
  commonMistake: Localized;
  /** The first is the shortest suitable whole ayah. A cross-word rule highlights both words. */
  examples: [AyahQuote, ...AyahQuote[]];
}

export interface Topic extends TopicData {
  /** The verbatim text of the ayah in `examples[0]`. */
  exampleAr: string;
}

export interface Family {
  id: FamilyId;
  nameEn: string;
  nameAr: string;
  /** A name that fits a chip or a column header. */
  shortName: Localized;
  topicIds: readonly TopicId[];
}
