import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuizRequest } from '../../domain/practice/practiceQuiz';
import type { Passage } from '../../domain/quran/passage';
import type { FamilyId, TopicId, TopicOrFamilyId } from '../../domain/tajweed/syllabus';

interface ClassParams {
  classId: string;
}

interface QuizParams {
  quizId: string;
}

interface MemberParams extends ClassParams {
  userId: string;
}

/** Prefills a form with the email typed on the previous one. A link never holds it. */
interface EmailParams {
  email?: string;
}

export type TabParams = {
  Home: undefined;
  Classes: undefined;
  Practice: undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type GuestRouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: EmailParams | undefined;
  ForgotPassword: EmailParams | undefined;
};

/** Routes that are open with or without an account. */
export type PublicRouteParams = {
  Syllabus: undefined;
  SelfQuizSetup: { topicId?: TopicOrFamilyId } | undefined;
  /** `request` starts a quiz and is then cleared. A link only resumes the stored quiz. */
  PracticeQuiz: { request?: QuizRequest } | undefined;
  PracticeResult: { attemptId: string };
  FlashcardSetup: undefined;
  Flashcards: undefined;
  Lesson: { topicId: TopicId };
  PassagePicker: undefined;
  PassageReader: Passage;

  About: undefined;
  NotFound: undefined;
};

export type AccountRouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  PastAttempts: undefined;

  SwitchAccount: undefined;
  Family: undefined;
  Child: { childId: string };
  DeleteAccount: undefined;

  CreateClass: undefined;
  JoinClass: { code?: string } | undefined;
  ClassDetail: ClassParams;
  ClassMembers: ClassParams;
  ClassSettings: ClassParams;
  Member: MemberParams;
  ClassQuiz: QuizParams;
  ClassQuizResult: QuizParams;

  QuizBuilder: QuizParams;
  /** `shouldStart` drafts at once with the default settings, and is then cleared. */
  AiDraft: QuizParams & { shouldStart?: boolean };
  WorksheetScan: QuizParams;
  ImportQuestions: QuizParams;
  BankPicker: QuizParams;
  DraftReview: QuizParams;
  QuizPreview: QuizParams;

  Submissions: QuizParams;
  Grading: QuizParams & { userId?: string };
  QuizAnalysis: QuizParams;

  ClassInsights: ClassParams;
  TopicScores: ClassParams & { familyId?: FamilyId };
  Gradebook: ClassParams;
  StudentReport: MemberParams;
};

/** Params hold only ids, because they must survive in a link. */
export type RouteParams = GuestRouteParams & PublicRouteParams & AccountRouteParams;

export type RouteName = keyof RouteParams;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's documented way to type useNavigation.
    interface RootParamList extends RouteParams {}
  }
}
