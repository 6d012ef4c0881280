import type { VersionedDocument } from '../api/collections';
import type { EditTimes } from '../editTimes';
import type {
  Difficulty,
  QuestionContent,
  QuestionPrompt,
  QuestionResponse,
  QuestionSolution,
  QuestionSource,
  ReviewState,
} from '../questions/question';
import type { TopicOrFamilyId } from '../tajweed/syllabus';

export const MEMBER_ROLES = ['teacher', 'student'] as const;

export type MemberRole = (typeof MEMBER_ROLES)[number];
export type MemberStatus = 'active' | 'left' | 'removed';
export type QuizState = 'draft' | 'published' | 'closed';
export type WorkStatus = 'submitted' | 'held' | 'graded';
export type HeldReason = 'closed_by_teacher' | 'keys_released' | 'too_late';

export interface TopicTally {
  correct: number;
  total: number;
}

export type TopicStats = Partial<Record<TopicOrFamilyId, TopicTally>>;

/** `classes/{classId}`. Teachers only: students read the class's name from their membership. */
export interface ClassDocument<Time = number> extends VersionedDocument {
  name: string;
  institutionName: string | null;
  ownerId: string;
  teacherIds: string[];
  /** `null` while the class is archived or being deleted. */
  joinCode: string | null;
  archived: boolean;
  deleting: boolean;
  createdAt: Time;
}

export interface Absence<Time = number> {
  startedAt: Time;
  /** `null` while it lasts. */
  endedAt: Time | null;
}

/** `memberships/{classId}_{userId}`. */
export interface MembershipDocument<Time = number> extends VersionedDocument {
  classId: string;
  userId: string;
  role: MemberRole;
  status: MemberStatus;
  name: string;
  className: string;
  classArchived: boolean;
  joinedAt: Time;
  /** The periods since `joinedAt` without being an active student, oldest first. */
  absences?: Absence<Time>[];
  lastSubmittedAt: Time | null;
  /** By quiz id. A quiz that was not handed in has no entry. */
  workStatuses: Record<string, WorkStatus>;
  /** Released scores, 0-100, by quiz id. */
  scores: Record<string, number>;
  /** Deadlines of retries and extensions that are granted and not yet used, by quiz id. */
  retryDeadlines: Record<string, Time>;
  /** The attempt number of the last retry that was granted, by quiz id. */
  retryAttempts?: Record<string, number>;
  topicStats: TopicStats;
}

/** The fields of a draft that its author may update. */
export interface QuizSettings<Time = number> {
  /** May be empty in a draft. */
  title: string;
  /** May be `null` in a draft. */
  topicId: TopicOrFamilyId | null;
  difficulty: Difficulty;
  dueAt: Time | null;
}

/** `quizzes/{quizId}`. */
export interface QuizDocument<Time = number> extends VersionedDocument, QuizSettings<Time> {
  classId: string;
  authorId: string;
  /** Stays `published` when `dueAt` passes: display `getEffectiveQuizState`. */
  state: QuizState;
  /** Set by publishing; 0 in a draft. */
  questionCount: number;
  createdAt: Time;
  publishedAt: Time | null;
  /** `dueAt`, the time that a teacher closed it, or `MAX_TIME`. `null` in a draft. */
  closesAt: Time | null;
  /** The latest `dueAt` since publishing, with none counted as `MAX_TIME`. `null` in a draft. */
  latestDueAt: Time | null;
  /** When a student first received the keys. */
  firstReleasedAt: Time | null;
  remindedAt: Time | null;
  /** Of a draft, by the keys of `DraftChanges`. A deleted question keeps its entry. */
  editTimes?: EditTimes;
  /** How often the author has updated the draft. Absent means 0. */
  revision?: number;
}

/** `deletedDrafts/{quizId}`: a tombstone, which stops a resent creation from restoring the draft. */
export interface DeletedDraftDocument<Time = number> extends VersionedDocument {
  classId: string;
  /** Set only if the draft's author chose to delete it. */
  authorDeletedAt?: Time | null;
}

/** A question as it is edited, before it has a position in a quiz. */
export interface DraftQuestion extends QuestionContent {
  source: QuestionSource;
  reviewState: ReviewState;
  /** Words that OCR read with low confidence. */
  uncertainWords: string[];
  /** The bank question that it was made from. */
  bankId: string | null;
}

/** `quizzes/{quizId}/questions/{questionId}`. Teachers only. */
export interface QuestionDocument extends VersionedDocument, DraftQuestion {
  quizId: string;
  /** The first of `answerKeys`, or the empty string. */
  answerKey: string;
  order: number;
}

export interface PaperQuestion extends QuestionPrompt {
  id: string;
  order: number;
}

/** `quizzes/{quizId}/content/paper`: the approved questions, in order, without solutions. */
export interface PaperDocument extends VersionedDocument {
  classId: string;
  questions: PaperQuestion[];
}

export interface KeyEntry extends QuestionSolution {
  topicId: TopicOrFamilyId;
  /** A voided question counts towards neither the score nor the total. */
  voided: boolean;
}

/** By question id. */
export type QuizKey = Record<string, KeyEntry>;

/** `quizzes/{quizId}/content/key`. Teachers only. Includes corrections, unlike `questions`. */
export interface KeyDocument extends VersionedDocument {
  classId: string;
  keys: QuizKey;
  /** Rescoring after a correction has not finished. Any `correctKey` call resumes it. */
  regrading: boolean;
}

export interface SubmissionAnswer {
  questionId: string;
  response: QuestionResponse;
  /** `null` before release, and for a short answer unless it is blank. */
  autoCorrect: boolean | null;
  /** `null` before release. Overrides `autoCorrect`. */
  teacherMark: boolean | null;
}

/** `submissions/{quizId}_{userId}`. Unfinished work stays on the device. */
export interface SubmissionDocument<Time = number> extends VersionedDocument {
  quizId: string;
  classId: string;
  userId: string;
  quizTitle: string;
  state: 'submitted' | 'graded';
  /** One for each question of the paper, in its order. */
  answers: SubmissionAnswer[];
  /** The last released score. It stands while a retry waits to be graded. */
  score: number | null;
  comment: string | null;
  /** `null` unless `state` is `graded`. */
  keys: QuizKey | null;
  /** The last release's share of the membership's `topicStats`. */
  topicStats: TopicStats;
  /** One-based number of the attempt that `answers` holds. */
  attempt: number;
  attemptId: string;
  previousAttemptIds: string[];
  /** The deadline of a retry that is granted and not yet used. */
  retryDueAt: Time | null;
  /** The device's stamp, clamped between publication and `receivedAt`. */
  submittedAt: Time;
  receivedAt: Time;
  releasedAt: Time | null;
  arrivedLate: boolean;
  held: HeldReason | null;
  /** Rises with each release that changes the grade. */
  gradeVersion: number;
  /** The `editTimes` of the released marking. */
  editTimes?: EditTimes;
}

/** `marks/{quizId}_{userId}`: grading that is not released yet. Release deletes it. */
export interface MarksDocument extends VersionedDocument {
  classId: string;
  quizId: string;
  userId: string;
  attempt: number;
  /** The teacher's marks by question id. */
  marks: Record<string, boolean>;
  comment: string;
  /** Of each mark and the comment. */
  editTimes?: EditTimes;
}
