// Every screen that a cold start does not open. They form one chunk of the web build, because
// Metro loads whatever two chunks share before the first screen.
import '../i18n/deferredCatalogs';

import { warmUpScreens } from './warmUp';

export { NotFoundScreen } from './common/NotFoundScreen';
export { ForgotPasswordScreen } from './guest/ForgotPasswordScreen';
export { SignInScreen } from './guest/SignInScreen';
export { SignUpScreen } from './guest/SignUpScreen';
export { ClassDetailScreen } from './common/ClassDetailScreen';
export { ClassesScreen } from './common/ClassesScreen';
export { MemberScreen } from './common/MemberScreen';
export { ClassQuizResultScreen } from './student/ClassQuizResultScreen';
export { ClassQuizScreen } from './student/ClassQuizScreen';
export { JoinClassScreen } from './student/JoinClassScreen';
export { ClassMembersScreen } from './teacher/ClassMembersScreen';
export { ClassSettingsScreen } from './teacher/ClassSettingsScreen';
export { CreateClassScreen } from './teacher/CreateClassScreen';
export { FlashcardSetupScreen } from './learner/FlashcardSetupScreen';
export { FlashcardsScreen } from './learner/FlashcardsScreen';
export { LessonScreen } from './learner/LessonScreen';
export { PassagePickerScreen } from './learner/PassagePickerScreen';
export { PassageReaderScreen } from './learner/PassageReaderScreen';
export { PastAttemptsScreen } from './learner/PastAttemptsScreen';
export { PracticeScreen } from './learner/PracticeScreen';
export { PracticeQuizScreen } from './learner/PracticeQuizScreen';
export { PracticeResultScreen } from './learner/PracticeResultScreen';
export { SelfQuizSetupScreen } from './learner/SelfQuizSetupScreen';
export { AiDraftScreen } from './teacher/authoring/AiDraftScreen';
export { BankPickerScreen } from './teacher/authoring/BankPickerScreen';
export { DraftReviewScreen } from './teacher/authoring/DraftReviewScreen';
export { ImportQuestionsScreen } from './teacher/authoring/ImportQuestionsScreen';
export { QuizBuilderScreen } from './teacher/authoring/QuizBuilderScreen';
export { QuizPreviewScreen } from './teacher/authoring/QuizPreviewScreen';
export { WorksheetScanScreen } from './teacher/authoring/WorksheetScanScreen';
export { GradingScreen } from './teacher/GradingScreen';
export { QuizAnalysisScreen } from './teacher/QuizAnalysisScreen';
export { SubmissionsScreen } from './teacher/SubmissionsScreen';
export { AboutScreen } from './common/AboutScreen';
export { ChildScreen } from './common/ChildScreen';
export { DeleteAccountScreen } from './common/DeleteAccountScreen';
export { FamilyScreen } from './common/FamilyScreen';
export { InboxScreen } from './common/InboxScreen';
export { ProfileScreen } from './common/ProfileScreen';
export { SwitchAccountScreen } from './common/SwitchAccountScreen';
export { AdultPasswordSheet } from './common/family/AdultPasswordSheet';
export { ClassInsightsScreen } from './teacher/insights/ClassInsightsScreen';
export { TopicScoresScreen } from './teacher/insights/TopicScoresScreen';
export { GradebookScreen } from './teacher/insights/GradebookScreen';
export { StudentReportScreen } from './teacher/insights/StudentReportScreen';
// Not a screen: it is here to keep the core text out of the first chunk.
export { QuranTextDownload } from '../components/quran/QuranTextDownload';

warmUpScreens();
