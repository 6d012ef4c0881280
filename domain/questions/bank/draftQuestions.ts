import type { Language } from '../../language';
import type { Passage } from '../../quran/passage';
import { shuffleItems, type RandomSource } from '../../random';
import {
  expandTopicIds,
  getFamilyId,
  type TopicId,
  type TopicOrFamilyId,
} from '../../tajweed/syllabus';
import type { BankQuestion, Difficulty } from '../question';
import { findCandidate, toBankQuestion, type Candidate } from './candidate';
import { createConflictSet } from './conflicts';
import type { QuestionBank } from './questionBank';
import { selectCandidates } from './selection';

export interface DraftRequest {
  topicId: TopicOrFamilyId;
  difficulty: Difficulty;
  count: number;
  language: Language;
  /** Restricts the draft to one surah, which the bank's text must contain. */
  surah?: number;
  /** Ids from earlier drafts. Neither they nor questions that they give away are drafted. */
  excludedIds?: readonly string[];
}

/** The furthest that the drafter went beyond the request to find questions. */
export type DraftWidening = 'none' | 'difficulty' | 'family';

export interface Draft {
  /** Fewer than `count` when even the family has no more. An id reveals its question's key. */
  questions: BankQuestion[];
  widening: DraftWidening;
}

interface DraftStage {
  topicIds: TopicId[];
  difficulty: Difficulty;
  widening: DraftWidening;
}

const DIFFICULTIES_BY_DISTANCE: Record<Difficulty, readonly Difficulty[]> = {
  easy: ['easy', 'medium', 'hard'],
  medium: ['medium', 'easy', 'hard'],
  hard: ['hard', 'medium', 'easy'],
};

function listStages(request: DraftRequest): DraftStage[] {
  const topicIds = expandTopicIds([request.topicId]);
  const siblingIds = expandTopicIds([getFamilyId(request.topicId)]).filter(
    (id) => !topicIds.includes(id),
  );
  const difficulties = DIFFICULTIES_BY_DISTANCE[request.difficulty];
  return [
    ...difficulties.map((difficulty): DraftStage => ({
      topicIds,
      difficulty,
      widening: difficulty === request.difficulty ? 'none' : 'difficulty',
    })),
    ...difficulties.map((difficulty): DraftStage => ({
      topicIds: siblingIds,
      difficulty,
      widening: 'family',
    })),
  ];
}

export function draftQuestions(
  bank: QuestionBank,
  request: DraftRequest,
  random: RandomSource,
): Draft {
  const { count, language, surah, excludedIds = [] } = request;
  const passage: Passage | undefined =
    surah === undefined ? undefined : { kind: 'surah', number: surah };
  const conflicts = createConflictSet();
  excludedIds.flatMap((id) => findCandidate(bank, id) ?? []).forEach(conflicts.add);

  const selected: Candidate[] = [];
  let widening: DraftWidening = 'none';
  for (const stage of listStages(request)) {
    const scope = { bank, random, passage, difficulty: stage.difficulty };
    const added = selectCandidates(scope, stage.topicIds, count - selected.length, conflicts);
    if (added.length > 0) widening = stage.widening;
    selected.push(...added);
  }
  const questions = shuffleItems(selected, random).map((candidate) =>
    toBankQuestion(candidate, language),
  );
  return { questions, widening };
}
