// Every screen that a cold start does not open. They form one chunk of the web build, because
// Metro loads whatever two chunks share before the first screen.
export { NotFoundScreen } from './common/NotFoundScreen';
export { ForgotPasswordScreen } from './guest/ForgotPasswordScreen';
export { SignInScreen } from './guest/SignInScreen';
export { SignUpScreen } from './guest/SignUpScreen';
