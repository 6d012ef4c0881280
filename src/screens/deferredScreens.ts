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
