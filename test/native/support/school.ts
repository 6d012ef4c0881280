import { buildUserDocument } from '../../../domain/account/documents';
import { DAY_MS } from '../../../domain/api/time';
import {
  buildDraftQuestion,
  buildDraftQuiz,
  buildQuestionDocument,
} from '../../../domain/classroom/draft';
import { buildMembership, buildPublishedQuiz } from '../../support/classroomDocuments';
import { buildKeyedQuestion, buildStudentWork } from '../../support/gradingDocuments';

/** Teaches `taughtClass`, studies in `joinedClass` and is the guardian of `child`. */
export const USER = { id: 'maryam', name: 'Maryam', email: 'maryam@example.org' };
export const STUDENT_NAME = 'Yusra';
export const CHILD_NAME = 'Idris';
export const CLASS_NAME = 'Year 3';
export const JOIN_CODE = 'ABC234';
export const QUIZ_TITLE = 'Weekly quiz';
export const COMMENT = 'Clear and careful.';
export const QUESTION = buildKeyedQuestion({ ayah: { ref: '104:4', words: [1] } });

export const FUNCTION_RESULTS = {
  extractWorksheet: { questions: [] },
  getChildProgress: {
    practiceDays: [],
    dueQuizzes: [{ quizId: 'openQuiz', title: QUIZ_TITLE, className: CLASS_NAME, dueAt: null }],
    grades: [],
  },
};

const QUIZ_KEY = { [QUESTION.id]: QUESTION };
const TOPIC_STATS = { iqlab: { correct: 1, total: 1 } };

function buildMembershipDocuments(classId, userId, overrides) {
  const membership = buildMembership({ classId, userId, className: CLASS_NAME, ...overrides });
  return { [`memberships/${classId}_${userId}`]: membership };
}

function buildQuizDocuments(classId, quizId) {
  const quiz = buildPublishedQuiz(quizId, Date.now() + 3 * DAY_MS);
  const settings = { title: QUIZ_TITLE, topicId: 'iqlab', questionCount: 1 };
  return {
    [`quizzes/${quizId}`]: { ...quiz, ...settings, classId },
    [`quizzes/${quizId}/content/paper`]: { classId, questions: [QUESTION] },
    [`quizzes/${quizId}/content/key`]: { classId, keys: QUIZ_KEY, regrading: false },
  };
}

function buildSubmissionDocuments(classId, quizId, userId, overrides = {}) {
  const fields = { classId, quizId, quizTitle: QUIZ_TITLE, ...overrides };
  const { submission } = buildStudentWork(userId, ['Iqlab'], fields);
  return { [`submissions/${quizId}_${userId}`]: submission };
}

const GRADE = {
  state: 'graded',
  answers: [{ questionId: QUESTION.id, response: 'Iqlab', autoCorrect: null, teacherMark: true }],
  score: 100,
  comment: COMMENT,
  keys: QUIZ_KEY,
  topicStats: TOPIC_STATS,
  releasedAt: 0,
};

function buildTaughtClass(classId) {
  return {
    [`classes/${classId}`]: {
      name: CLASS_NAME,
      institutionName: null,
      ownerId: USER.id,
      teacherIds: [USER.id],
      joinCode: JOIN_CODE,
      archived: false,
      deleting: false,
      createdAt: 0,
    },
    ...buildMembershipDocuments(classId, USER.id, { role: 'teacher', name: USER.name }),
    ...buildMembershipDocuments(classId, 'student', {
      name: STUDENT_NAME,
      workStatuses: { ungradedQuiz: 'submitted', releasedQuiz: 'graded' },
      scores: { releasedQuiz: 100 },
      topicStats: TOPIC_STATS,
    }),
    ...buildQuizDocuments(classId, 'ungradedQuiz'),
    ...buildSubmissionDocuments(classId, 'ungradedQuiz', 'student'),
    ...buildQuizDocuments(classId, 'releasedQuiz'),
    ...buildSubmissionDocuments(classId, 'releasedQuiz', 'student', GRADE),
    'quizzes/draft': buildDraftQuiz({ classId, authorId: USER.id, topicId: 'iqlab', createdAt: 0 }),
    'quizzes/draft/questions/written': buildQuestionDocument(
      buildDraftQuestion(QUESTION, 'manual'),
      'draft',
      0,
    ),
    'quizzes/draft/questions/drafted': buildQuestionDocument(
      buildDraftQuestion({ ...QUESTION, type: 'mcq', options: ['Iqlab', 'Ikhfa'] }, 'ai_topic'),
      'draft',
      1,
    ),
  };
}

function buildJoinedClass(classId) {
  return {
    ...buildMembershipDocuments(classId, USER.id, {
      name: USER.name,
      className: 'Evening class',
      workStatuses: { gradedQuiz: 'graded' },
      scores: { gradedQuiz: 100 },
    }),
    ...buildQuizDocuments(classId, 'openQuiz'),
    ...buildQuizDocuments(classId, 'gradedQuiz'),
    ...buildSubmissionDocuments(classId, 'gradedQuiz', USER.id, GRADE),
  };
}

/** Firestore documents by path. */
export function buildSchool(language) {
  return {
    [`users/${USER.id}`]: buildUserDocument({ ...USER, language }, 0),
    'guardianships/child': {
      guardianId: USER.id,
      childId: 'child',
      name: CHILD_NAME,
      createdAt: 0,
    },
    'selfAttempts/attempt': {
      userId: USER.id,
      topicIds: ['iqlab'],
      questionIds: ['iqlab-01'],
      responses: ['ب'],
      language,
      correct: 1,
      total: 1,
      takenAt: Date.now() - DAY_MS,
    },
    'notifications/published': {
      userId: USER.id,
      kind: 'quiz_published',
      params: { className: CLASS_NAME, quizTitle: QUIZ_TITLE, memberName: '' },
      targetType: 'quiz',
      targetId: 'openQuiz',
      read: false,
      createdAt: Date.now() - DAY_MS,
      expireAt: Date.now() + DAY_MS,
    },
    ...buildTaughtClass('taughtClass'),
    ...buildJoinedClass('joinedClass'),
  };
}
