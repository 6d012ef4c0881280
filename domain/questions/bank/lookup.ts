import type { Language } from '../../language';
import { TOPIC_IDS, type TopicId } from '../../tajweed/syllabus';
import type { Passage } from '../../quran/passage';
import type { BankQuestion } from '../question';
import {
  findCandidate,
  generateCandidate,
  isWithdrawn,
  toBankQuestion,
  type Candidate,
} from './candidate';
import { QUESTION_FORMS } from './forms';
import { claimForm } from './forms/recognitionForms';
import { listNeighbours } from './neighbours';
import { listSourceOccurrences, listSourceRefs, type QuestionBank } from './questionBank';

/** Includes withdrawn questions. `undefined` if `id` is unknown or the bank's text lacks its ayah. */
export function findQuestion(
  bank: QuestionBank,
  id: string,
  language: Language,
): BankQuestion | undefined {
  const candidate = findCandidate(bank, id);
  return candidate && toBankQuestion(candidate, language);
}

/** Like `findQuestion`, for a new quiz: a withdrawn question gives `undefined`. */
export function findActiveQuestion(
  bank: QuestionBank,
  id: string,
  language: Language,
): BankQuestion | undefined {
  const candidate = findCandidate(bank, id);
  if (!candidate || isWithdrawn(bank, candidate)) return undefined;
  return toBankQuestion(candidate, language);
}

function listGenerated(bank: QuestionBank, topicId: TopicId, passage?: Passage): Candidate[] {
  return listSourceRefs(topicId, passage)
    .flatMap((ref) => listSourceOccurrences(bank, ref, topicId, passage))
    .flatMap((occurrence) => [
      ...QUESTION_FORMS.map((form) => generateCandidate(form, occurrence, topicId)),
      ...listNeighbours(topicId).map((claimed) =>
        generateCandidate(claimForm, occurrence, claimed),
      ),
    ])
    .filter((candidate) => candidate !== undefined);
}

/**
 * Expands the whole default bank, or a passage: for inspection and tests, not for a phone. Apart
 * from false claims, a counter-example repeats a question of another topic and is not listed again.
 */
export function listQuestions(
  bank: QuestionBank,
  language: Language,
  passage?: Passage,
): BankQuestion[] {
  const written = passage ? [] : bank.writtenQuestions.map((question) => ({ question }));
  const generated = TOPIC_IDS.flatMap((topicId) => listGenerated(bank, topicId, passage));
  return [...written, ...generated].map((candidate) => toBankQuestion(candidate, language));
}
