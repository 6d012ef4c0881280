import { getRandomIndex, shuffleItems, type RandomSource } from '../../random';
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
  /** Ends a generated stream after this many occurrences in a row yield nothing. */
  maxMissCount?: number;
  /** Called just before a candidate is yielded, so it can depend on what was yielded earlier. */
  isAllowed(candidate: Candidate): boolean;
}

/** A shuffle that costs only as much as is consumed. */
function* streamInRandomOrder<Item>(items: readonly Item[], random: RandomSource): Generator<Item> {
  const remaining = items.slice();
  while (remaining.length > 0) yield* remaining.splice(getRandomIndex(remaining.length, random), 1);
}

/** In random order, with one occurrence from every ayah before a second from any. */
export function* streamOccurrences(
  { bank, passage, random }: Pick<Search, 'bank' | 'passage' | 'random'>,
  topicId: TopicId,
): Generator<Occurrence, undefined> {
  const deferred: Occurrence[] = [];
  for (const ref of streamInRandomOrder(listSourceRefs(topicId, passage), random)) {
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
  let missCount = 0;
  for (const occurrence of streamOccurrences(search, foundTopicId)) {
    const candidate = generateCandidate(form, occurrence, topicId);
    if (candidate && search.isAllowed(candidate)) {
      missCount = 0;
      yield candidate;
    } else {
      missCount += 1;
      if (missCount === search.maxMissCount) return;
    }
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
