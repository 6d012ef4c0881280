import type { ComponentType } from 'react';

import { WelcomeScreen } from '../screens/guest/WelcomeScreen';
import { HomeScreen } from '../screens/learner/HomeScreen';
import { deferScreen } from './deferScreen';
import type { AccountRouteParams, GuestRouteParams, PublicRouteParams, TabParams } from './routes';

export type ScreenTable<Params> = Partial<Record<keyof Params, ComponentType<object>>>;

export const GUEST_SCREENS: ScreenTable<GuestRouteParams> = {
  Welcome: WelcomeScreen,
  SignUp: deferScreen('SignUpScreen'),
  SignIn: deferScreen('SignInScreen'),
  ForgotPassword: deferScreen('ForgotPasswordScreen'),
};

export const PUBLIC_SCREENS: ScreenTable<PublicRouteParams> = {
  Syllabus: deferScreen('PracticeScreen'),
  SelfQuizSetup: deferScreen('SelfQuizSetupScreen'),
  PracticeQuiz: deferScreen('PracticeQuizScreen'),
  PracticeResult: deferScreen('PracticeResultScreen'),
  FlashcardSetup: deferScreen('FlashcardSetupScreen'),
  Flashcards: deferScreen('FlashcardsScreen'),
  Lesson: deferScreen('LessonScreen'),
  PassagePicker: deferScreen('PassagePickerScreen'),
  PassageReader: deferScreen('PassageReaderScreen'),
  About: deferScreen('AboutScreen'),
  NotFound: deferScreen('NotFoundScreen'),
};

/** In tab bar order. */
export const TAB_SCREENS: ScreenTable<TabParams> = {
  Home: HomeScreen,
  Classes: deferScreen('ClassesScreen'),
  Practice: deferScreen('PracticeScreen'),
  Inbox: deferScreen('InboxScreen'),
  Profile: deferScreen('ProfileScreen'),
};

export const ACCOUNT_SCREENS: ScreenTable<Omit<AccountRouteParams, 'Tabs'>> = {
  PastAttempts: deferScreen('PastAttemptsScreen'),
  SwitchAccount: deferScreen('SwitchAccountScreen'),
  Family: deferScreen('FamilyScreen'),
  Child: deferScreen('ChildScreen'),
  DeleteAccount: deferScreen('DeleteAccountScreen'),
  CreateClass: deferScreen('CreateClassScreen'),
  JoinClass: deferScreen('JoinClassScreen'),
  ClassDetail: deferScreen('ClassDetailScreen'),
  ClassMembers: deferScreen('ClassMembersScreen'),
  ClassSettings: deferScreen('ClassSettingsScreen'),
  Member: deferScreen('MemberScreen'),
  ClassQuiz: deferScreen('ClassQuizScreen'),
  ClassQuizResult: deferScreen('ClassQuizResultScreen'),
  QuizBuilder: deferScreen('QuizBuilderScreen'),
  AiDraft: deferScreen('AiDraftScreen'),
  WorksheetScan: deferScreen('WorksheetScanScreen'),
  ImportQuestions: deferScreen('ImportQuestionsScreen'),
  BankPicker: deferScreen('BankPickerScreen'),
  DraftReview: deferScreen('DraftReviewScreen'),
  QuizPreview: deferScreen('QuizPreviewScreen'),
  Submissions: deferScreen('SubmissionsScreen'),
  Grading: deferScreen('GradingScreen'),
  QuizAnalysis: deferScreen('QuizAnalysisScreen'),
  ClassInsights: deferScreen('ClassInsightsScreen'),
  TopicScores: deferScreen('TopicScoresScreen'),
  Gradebook: deferScreen('GradebookScreen'),
  StudentReport: deferScreen('StudentReportScreen'),
};
