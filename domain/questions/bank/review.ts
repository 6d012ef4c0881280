import type { Topic } from '../../../content/topics';
import type { Language } from '../../language';
import { getRandomIndex, type RandomSource } from '../../random';
import type { TopicId } from '../../tajweed/syllabus';
import type { AyahQuote, BankQuestion } from '../question';
import { findCandidate, toBankQuestion } from './candidate';
import {
  interleaveStreams,
  streamGenerated,
  streamOccurrences,
  streamWritten,
  type Search,
} from './candidateStreams';
import { QUESTION_FORMS } from './forms';
import { claimForm } from './forms/recognitionForms';
import type { QuestionBank } from './questionBank';
import { parseQuestionId } from './questionId';

export interface ReviewRequest {
  topicId: TopicId;
  /** The missed question, and any already in the review. Their ayat are excluded too. */
  excludedIds: readonly string[];
}

/**
 * Another question on the topic, from a different ayah. Falls back to a written question, and
 * returns `undefined` only when every question of the topic is excluded.
 */
export function findReviewQuestion(
  bank: QuestionBank,
  { topicId, excludedIds }: ReviewRequest,
  language: Language,
  random: RandomSource,
): BankQuestion | undefined {
  const excludedRefs = excludedIds.map(
    (id) => parseQuestionId(id)?.ref ?? findCandidate(bank, id)?.question.ayah?.ref,
  );
  const search: Search = {
    bank,
    random,
    isAllowed: ({ question: { id, ayah } }) =>
      !excludedIds.includes(id) && !(ayah && excludedRefs.includes(ayah.ref)),
  };
  // A claim about a word that has the rule is always true, which tests nothing.
  const streams = QUESTION_FORMS.filter(
    (form) => form !== claimForm && form.getDifficulty(topicId),
  ).map((form) => streamGenerated(search, form, topicId));
  const candidate =
    interleaveStreams(streams, random).next().value ?? streamWritten(search, topicId).next().value;
  return candidate && toBankQuestion(candidate, language);
}

/** An ayah of the core text with the topic's rule highlighted, for a flashcard. */
export function pickTopicExample(
  bank: QuestionBank,
  { id: topicId, examples }: Topic,
  random: RandomSource,
): AyahQuote {
  const isDerivable = QUESTION_FORMS.some((form) => form.getDifficulty(topicId));
  const occurrence = isDerivable && streamOccurrences({ bank, random }, topicId).next().value;
  if (occurrence) return { ref: occurrence.analysis.ref, words: [...occurrence.finding.words] };
  return examples[getRandomIndex(examples.length, random)] ?? examples[0];
}
