export const auth = {
  signIn: 'Sign in',
  signUp: 'Sign up',
  name: 'Name',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{minPasswordLength}} characters.',
  showPassword: 'Show what I typed',
  hidePassword: 'Hide what I typed',
  institution: 'School or madrasa (optional)',
  language: 'Language',

  signInTitle: 'Welcome back',
  signInMessage: 'Your streak and your classes are waiting.',
  signInForLink: 'Sign in or create an account to open your link.',
  forgotPassword: 'Forgot password?',
  needAccount: 'New here? Create an account',

  signUpTitle: 'Create your account',
  signUpMessage: 'One account to learn, to teach, or both.',
  haveAccount: 'I already have an account',

  resetTitle: 'Reset your password',
  resetMessage: 'We’ll email you a link to choose a new one.',
  sendResetLink: 'Send reset link',
  resetSent: 'If {{email}} has an account, a link is on its way. Check your spam folder too.',
  backToSignIn: 'Back to sign in',
};
