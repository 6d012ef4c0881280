import type { PathConfigMap } from '@react-navigation/native';

import type { RouteParams } from './routes';

/** Keeps the `email` param out of the address bar and the browser's history. */
const HIDDEN_EMAIL_PARAM = { parse: { email: () => undefined }, stringify: { email: () => '' } };

export const ROUTE_PATHS: Required<PathConfigMap<RouteParams>> = {
  Welcome: 'welcome',
  SignUp: 'sign-up',
  SignIn: { path: 'sign-in', ...HIDDEN_EMAIL_PARAM },
  ForgotPassword: { path: 'forgot-password', ...HIDDEN_EMAIL_PARAM },

  Syllabus: 'topics',
  SelfQuizSetup: 'practice/setup',
  PracticeQuiz: {
    path: 'practice/quiz',
    parse: { request: () => undefined },
    stringify: { request: () => 'new' },
  },
  PracticeResult: 'practice/results/:attemptId',
  FlashcardSetup: 'flashcards/setup',
  Flashcards: 'flashcards',
  Lesson: 'topics/:topicId',
  PassagePicker: 'passages',
  PassageReader: { path: 'passages/:kind/:number', parse: { number: Number } },
  About: 'about',
  NotFound: '*',

  Tabs: {
    screens: {
      Home: '',
      Classes: 'classes',
      Practice: 'practice',
      Inbox: 'inbox',
      Profile: 'profile',
    },
  },

  PastAttempts: 'practice/results',

  SwitchAccount: 'switch-account',
  Family: 'family',
  Child: 'family/:childId',
  DeleteAccount: 'profile/delete',

  CreateClass: 'new-class',
  JoinClass: 'join/:code?',
  ClassDetail: 'classes/:classId',
  ClassMembers: 'classes/:classId/members',
  ClassSettings: 'classes/:classId/settings',
  Member: 'classes/:classId/members/:userId',
  ClassQuiz: 'quizzes/:quizId',
  ClassQuizResult: 'quizzes/:quizId/result',

  QuizBuilder: 'quizzes/:quizId/edit',
  // Drafting spends quota, so a link never starts it.
  AiDraft: { path: 'quizzes/:quizId/draft', parse: { shouldStart: () => undefined } },
  WorksheetScan: 'quizzes/:quizId/scan',
  ImportQuestions: 'quizzes/:quizId/import',
  BankPicker: 'quizzes/:quizId/bank',
  DraftReview: 'quizzes/:quizId/review',
  QuizPreview: 'quizzes/:quizId/preview',

  Submissions: 'quizzes/:quizId/submissions',
  Grading: 'quizzes/:quizId/grading',
  QuizAnalysis: 'quizzes/:quizId/analysis',

  ClassInsights: 'classes/:classId/insights',
  TopicScores: 'classes/:classId/insights/topics/:familyId?',
  Gradebook: 'classes/:classId/gradebook',
  StudentReport: 'classes/:classId/members/:userId/report',
};

export function createJoinLink(webUrl: string, joinCode: string): string {
  return `${webUrl}/join/${joinCode}`;
}
