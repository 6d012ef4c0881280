import type { Localized } from '../../domain/language';
import type { AyahQuote, Difficulty } from '../../domain/questions/question';
import type { TopicId } from '../../domain/tajweed/syllabus';

interface WrittenQuestionBase {
  /** `<topicId>-<two digits>`. Stored in user data: never delete, renumber or reuse one. */
  id: string;
  /** Keeps the question out of new quizzes. Stored quizzes and attempts still show it. */
  isWithdrawn?: boolean;
  topicId: TopicId;
  difficulty: Difficulty;
  prompt: Localized;
  ayah?: AyahQuote;
  explanation: Localized;
}

export interface WrittenMultipleChoice extends WrittenQuestionBase {
  type: 'mcq';
  answer: Localized;
  /** The wrong options. No option refers to another, so callers shuffle them with `answer`. */
  distractors: Localized<string[]>;
}

export interface WrittenTrueFalse extends WrittenQuestionBase {
  type: 'truefalse';
  isTrue: boolean;
}

export interface WrittenShortAnswer extends WrittenQuestionBase {
  type: 'short';
  /** Every accepted answer. The first is the one shown to the learner. */
  answerKeys: Localized<string[]>;
}

/** Plain JSON without nested arrays, so that Firestore can store it. */
export type WrittenQuestion = WrittenMultipleChoice | WrittenTrueFalse | WrittenShortAnswer;
