import { shuffleItems, type RandomSource } from '../../random';
import type { Passage } from '../../quran/passage';
import type { TopicId } from '../../tajweed/syllabus';
import type { Difficulty } from '../question';
import { generateCandidate, type Candidate } from './candidate';
import type { QuestionForm } from './forms/questionForm';
import type { Occurrence } from './occurrence';
import { listSourceOccurrences, listSourceRefs, type QuestionBank } from './questionBank';

/** Streams are lazy, so only the ayat that a quiz reaches are analysed. */
export type CandidateStream = Generator<Candidate, undefined>;

export interface Search {
  bank: QuestionBank;
  random: RandomSource;
  passage?: Passage;
  difficulty?: Difficulty;
  /** Called just before a candidate is yielded, so it can depend on what was yielded earlier. */
  isAllowed(candidate: Candidate): boolean;
}

/** In random order, with one occurrence from every ayah before a second from any. */
export function* streamOccurrences(
  { bank, passage, random }: Pick<Search, 'bank' | 'passage' | 'random'>,
  topicId: TopicId,
): Generator<Occurrence, undefined> {
  const deferred: Occurrence[] = [];
  for (const ref of shuffleItems(listSourceRefs(topicId, passage), random)) {
    const [first, ...rest] = shuffleItems(
      listSourceOccurrences(bank, ref, topicId, passage),
      random,
    );
    if (first) yield first;
    deferred.push(...rest);
  }
  yield* shuffleItems(deferred, random);
}

/** Questions of one form that test `topicId`, on words that have the rule `foundTopicId`. */
export function* streamGenerated(
  search: Search,
  form: QuestionForm,
  topicId: TopicId,
  foundTopicId: TopicId = topicId,
): CandidateStream {
  for (const occurrence of streamOccurrences(search, foundTopicId)) {
    const candidate = generateCandidate(form, occurrence, topicId);
    if (candidate && search.isAllowed(candidate)) yield candidate;
  }
}

export function* streamWritten(search: Search, topicId: TopicId): CandidateStream {
  const { bank, difficulty, random } = search;
  const questions = bank.writtenQuestions.filter(
    (question) =>
      question.topicId === topicId && (!difficulty || question.difficulty === difficulty),
  );
  for (const question of shuffleItems(questions, random)) {
    if (search.isAllowed({ question })) yield { question };
  }
}

/** Round-robin over `streams`, in a random order, until all are exhausted. */
export function* interleaveStreams(
  streams: readonly CandidateStream[],
  random: RandomSource,
): CandidateStream {
  const queue = shuffleItems(streams, random);
  for (let stream = queue.shift(); stream; stream = queue.shift()) {
    const candidate = stream.next().value;
    if (!candidate) continue;
    queue.push(stream);
    yield candidate;
  }
}
