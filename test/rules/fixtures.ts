import { Timestamp } from 'firebase/firestore';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { buildUserDocument } from '../../domain/account/documents';
import {
  buildDraftQuestion,
  buildDraftQuiz,
  buildQuestionDocument,
} from '../../domain/classroom/draft';
import type { QuestionSource } from '../../domain/questions/question';

export const NOW = Timestamp.fromMillis(Date.UTC(2027, 0, 16));

export function getEmail(userId: string) {
  return `${userId.toLowerCase()}@shaddah.test`;
}

export function buildProfile(userId: string) {
  return buildUserDocument(
    { email: getEmail(userId), name: userId, institutionName: null, language: 'en' },
    NOW,
  );
}

export function buildQuiz(overrides = {}) {
  return {
    ...buildDraftQuiz({ classId: 'year3', authorId: 'teacher', createdAt: NOW }),
    ...overrides,
  };
}

export function buildQuestion(quizId: string, source: QuestionSource = 'manual') {
  return buildQuestionDocument(buildDraftQuestion(SAMPLE_QUESTIONS.mcq, source), quizId, 0);
}

export function buildAttempt(userId: string) {
  return {
    schemaVersion: 1,
    userId,
    topicIds: ['iqlab'],
    questionIds: ['iqlab-01'],
    responses: ['true'],
    language: 'en',
    correct: 1,
    total: 1,
    takenAt: NOW,
  };
}

export function buildSession(userId: string) {
  return { schemaVersion: 1, userId, topicIds: ['madd'], total: 5, withoutHelp: 3, endedAt: NOW };
}

export const REVIEW = {
  schemaVersion: 1,
  kind: 'card',
  topicId: 'iqlab',
  questionId: null,
  schedule: { stability: 1.5 },
  dueDay: '2027-01-17',
  reviewedAt: NOW,
  syncedAt: NOW,
};

function buildMembershipEntry(classId: string, userId: string, role: string, overrides = {}) {
  return {
    [`memberships/${classId}_${userId}`]: {
      classId,
      userId,
      role,
      name: userId,
      status: 'active',
      classArchived: false,
      ...overrides,
    },
  };
}

/** `child-a` and `child-b` are siblings. `child-grown` was handed over. `deleted` has a tombstone. */
export const DOCUMENTS: Record<string, object> = {
  'users/student': buildProfile('student'),
  'users/student/reviews/card': REVIEW,
  'users/deleted': buildProfile('deleted'),
  'users/child-a': { ...buildProfile('child-a'), email: null },
  'users/child-grown': buildProfile('child-grown'),
  'guardianships/child-a': { guardianId: 'guardian', childId: 'child-a' },
  'guardianships/child-b': { guardianId: 'guardian', childId: 'child-b' },
  'guardianships/child-c': { guardianId: 'outsider', childId: 'child-c' },
  'deletions/deleted': { requestedAt: NOW },

  'classes/year3': { name: 'Year 3', teacherIds: ['teacher', 'coTeacher'], joinCode: 'ABC234' },
  'joinCodes/ABC234': { classId: 'year3' },
  ...buildMembershipEntry('year3', 'teacher', 'teacher'),
  ...buildMembershipEntry('year3', 'coTeacher', 'teacher'),
  ...buildMembershipEntry('year3', 'student', 'student'),
  ...buildMembershipEntry('year3', 'child-a', 'student'),
  ...buildMembershipEntry('year3', 'child-b', 'student'),
  ...buildMembershipEntry('year3', 'child-grown', 'student'),
  ...buildMembershipEntry('year3', 'removed', 'student', { status: 'removed' }),
  ...buildMembershipEntry('year4', 'outsider', 'teacher'),
  ...buildMembershipEntry('year4', 'teacher', 'teacher'),
  ...buildMembershipEntry('year4', 'deleted', 'teacher'),
  ...buildMembershipEntry('archived', 'teacher', 'teacher', { classArchived: true }),

  'quizzes/draft': buildQuiz(),
  'quizzes/draft/questions/q1': buildQuestion('draft'),
  'quizzes/open': buildQuiz({ state: 'published', publishedAt: NOW, closesAt: NOW }),
  'quizzes/open/questions/q1': buildQuestion('open'),
  'quizzes/open/content/paper': { classId: 'year3' },
  'quizzes/open/content/key': { classId: 'year3' },
  'deletedDrafts/deleted': { classId: 'year3' },
  'submissions/open_student': {
    arrivedLate: true,
    classId: 'year3',
    quizId: 'open',
    userId: 'student',
    state: 'submitted',
    submittedAt: NOW,
  },
  'submissions/open_child-a': { classId: 'year3', quizId: 'open', userId: 'child-a' },
  'marks/open_student': { classId: 'year3', quizId: 'open', userId: 'student' },

  'selfAttempts/attempt': buildAttempt('student'),
  'flashcardSessions/session': buildSession('student'),
  'notifications/notification': {
    userId: 'student',
    text: 'New quiz',
    read: false,
    createdAt: NOW,
  },
  'deviceTokens/token': { userId: 'student', token: 'secret' },
  'rateLimits/student_ai_1': { userId: 'student', count: 1 },
  'topics/iqlab': { nameEn: 'Iqlab', revision: 1, updatedAt: NOW },
};
