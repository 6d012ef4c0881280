import type { TopicId } from '../../tajweed/syllabus';
import type { Candidate } from './candidate';
import {
  interleaveStreams,
  streamGenerated,
  streamWritten,
  type CandidateStream,
  type Search,
} from './candidateStreams';
import type { ConflictSet } from './conflicts';
import { QUESTION_FORMS } from './forms';
import type { QuestionForm } from './forms/questionForm';
import { claimForm } from './forms/recognitionForms';
import { listSourceOccurrences, listSourceRefs } from './questionBank';

/** A form whose keys are used up would otherwise try every remaining ayah. */
const MAX_MISS_COUNT = 20;

function isFormSuitable(form: QuestionForm, topicId: TopicId, { difficulty }: Search): boolean {
  const formDifficulty = form.getDifficulty(topicId);
  return difficulty ? formDifficulty === difficulty : formDifficulty !== undefined;
}

function hasOccurrence({ bank, passage }: Search, topicId: TopicId): boolean {
  return listSourceRefs(topicId, passage).some(
    (ref) => listSourceOccurrences(bank, ref, topicId, passage).length > 0,
  );
}

/** One stream for each form whose key the chosen topics would otherwise give away. */
function listCounterExampleStreams(
  search: Search,
  topicId: TopicId,
  chosenTopicIds: readonly TopicId[],
): CandidateStream[] {
  return QUESTION_FORMS.filter((form) => isFormSuitable(form, topicId, search)).flatMap((form) => {
    const counterTopicIds = form.listCounterTopics(topicId);
    const isAlreadyMixed = counterTopicIds.some((other) => chosenTopicIds.includes(other));
    // A false claim is always a counter-example, so claims need them in every quiz.
    if (isAlreadyMixed && form !== claimForm) return [];
    const streams = counterTopicIds
      .filter((other) => isFormSuitable(form, other, search))
      .map((other) => streamGenerated(search, form, topicId, other));
    return streams.length > 0 ? [interleaveStreams(streams, search.random)] : [];
  });
}

/** Rotates through the topic's forms. A counter-example never follows another. */
function* streamTopic(
  search: Search,
  topicId: TopicId,
  chosenTopicIds: readonly TopicId[],
): CandidateStream {
  const forms = QUESTION_FORMS.filter((form) => isFormSuitable(form, topicId, search));
  const exampleStreams = forms.map((form) => streamGenerated(search, form, topicId));
  if (search.passage) {
    if (forms.length === 0 || !hasOccurrence(search, topicId)) return;
  } else {
    // Written questions take two turns in each rotation.
    const written = streamWritten(search, topicId);
    exampleStreams.push(written, written);
  }

  const counterExampleStreams = listCounterExampleStreams(search, topicId, chosenTopicIds);
  // At this rate a form has about as many counter-examples as examples.
  const counterExampleRate = counterExampleStreams.length / exampleStreams.length;
  const examples = interleaveStreams(exampleStreams, search.random);
  const counterExamples = interleaveStreams(counterExampleStreams, search.random);
  while (true) {
    const counterExample = search.random() < counterExampleRate && counterExamples.next().value;
    if (counterExample) yield counterExample;
    const example = examples.next().value;
    if (!example) return;
    yield example;
  }
}

/** Takes up to `count` questions, one topic at a time, and adds each to `conflicts`. */
export function selectCandidates(
  scope: Omit<Search, 'isAllowed'>,
  topicIds: readonly TopicId[],
  count: number,
  conflicts: ConflictSet,
): Candidate[] {
  const search: Search = {
    ...scope,
    maxMissCount: MAX_MISS_COUNT,
    isAllowed: (candidate) => !conflicts.conflictsWith(candidate),
  };
  const stream = interleaveStreams(
    topicIds.map((topicId) => streamTopic(search, topicId, topicIds)),
    search.random,
  );
  const selected: Candidate[] = [];
  while (selected.length < count) {
    const candidate = stream.next().value;
    if (!candidate) break;
    conflicts.add(candidate);
    selected.push(candidate);
  }
  return selected;
}
