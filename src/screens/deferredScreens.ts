// Every screen that a cold start does not open. They form one chunk of the web build, because
// Metro loads whatever two chunks share before the first screen.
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
