import type { Language } from '../../language';
import type { RandomSource } from '../../random';
import type { TopicId } from '../../tajweed/syllabus';
import type { BankQuestion } from '../question';
import { toBankQuestion, type Candidate } from './candidate';
import { interleaveStreams, streamGenerated, type Search } from './candidateStreams';
import { letterForm } from './forms/letterForms';
import { mannerForm } from './forms/mannerForm';
import type { QuestionForm } from './forms/questionForm';
import { claimForm, nameForm, wordForm } from './forms/recognitionForms';
import type { QuestionBank } from './questionBank';

/** One question a step, on one of its topics: first-year rules, and nothing to type. */
const SAMPLE_STEPS: readonly { form: QuestionForm; topicIds: readonly TopicId[] }[] = [
  { form: mannerForm, topicIds: ['lam-qamariyyah', 'lam-shamsiyyah'] },
  { form: letterForm, topicIds: ['qalqalah'] },
  { form: wordForm, topicIds: ['ghunnah'] },
  { form: claimForm, topicIds: ['madd-tabii', 'madd-muttasil'] },
  { form: nameForm, topicIds: ['ikhfa-haqiqi', 'izhar-halqi', 'idgham-ghunnah'] },
];

const MAX_SAMPLE_WORD_COUNT = 6;

/** A guest's quiz: five questions in five forms, from five families and five short ayat. */
export function buildSampleQuiz(
  bank: QuestionBank,
  language: Language,
  random: RandomSource,
): BankQuestion[] {
  const selected: Candidate[] = [];
  const search: Search = {
    bank,
    random,
    isAllowed: ({ occurrence }) =>
      occurrence !== undefined &&
      occurrence.analysis.words.length <= MAX_SAMPLE_WORD_COUNT &&
      selected.every((other) => other.occurrence?.analysis !== occurrence.analysis),
  };
  for (const { form, topicIds } of SAMPLE_STEPS) {
    const streams = topicIds.map((topicId) => streamGenerated(search, form, topicId));
    const candidate = interleaveStreams(streams, random).next().value;
    if (candidate) selected.push(candidate);
  }
  return selected.map((candidate) => toBankQuestion(candidate, language));
}
