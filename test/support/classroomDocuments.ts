import { SCHEMA_VERSION, type WithId } from '../../domain/api/collections';
import { MAX_TIME } from '../../domain/api/time';
import type { MembershipDocument, QuizDocument } from '../../domain/classroom/documents';
import { buildDraftQuiz } from '../../domain/classroom/draft';

export function buildPublishedQuiz(id: string, dueAt: number | null): WithId<QuizDocument> {
  const draft = buildDraftQuiz({ classId: 'year3', authorId: 'teacher', title: id, createdAt: 0 });
  return { ...draft, id, state: 'published', publishedAt: 0, dueAt, closesAt: dueAt ?? MAX_TIME };
}

export function buildMembership(overrides: Partial<MembershipDocument> = {}): MembershipDocument {
  return {
    schemaVersion: SCHEMA_VERSION,
    classId: 'year3',
    userId: 'student',
    role: 'student',
    status: 'active',
    name: 'Yusra',
    className: 'Year 3',
    classArchived: false,
    joinedAt: 0,
    lastSubmittedAt: null,
    workStatuses: {},
    scores: {},
    retryDeadlines: {},
    topicStats: {},
    ...overrides,
  };
}
