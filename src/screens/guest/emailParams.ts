import type { RouteParams } from '../../navigation/routes';

export function toEmailParams(typedEmail: string): RouteParams['SignIn' | 'ForgotPassword'] {
  return typedEmail ? { email: typedEmail } : undefined;
}
