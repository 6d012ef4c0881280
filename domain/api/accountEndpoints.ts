import { z } from 'zod/v3';

import { emailSchema, nameSchema, newPasswordSchema } from '../account/accountFields';
import { DEVICE_PLATFORMS } from '../account/documents';
import { idSchema } from './commonFields';
import { declareOutput, type Endpoint } from './endpoint';

interface ChildQuiz {
  quizId: string;
  title: string;
  className: string;
}

export interface ChildProgress {
  practiceDays: string[];
  /** Quizzes that the child can take now, soonest due first. */
  dueQuizzes: (ChildQuiz & { dueAt: number | null })[];
  /** The latest released grades, newest first. */
  grades: (ChildQuiz & { score: number; comment: string | null; releasedAt: number })[];
}

/** Truncates instead of refusing, so that a long stack trace never loses the report. */
function createTruncatedSchema(maxLength: number): z.ZodType<string> {
  return z.string().transform((text) => text.slice(0, maxLength));
}

export const ACCOUNT_ENDPOINTS = {
  setName: {
    input: z.object({ name: nameSchema }),
    output: declareOutput(),
    errors: ['profile_missing'],
  },
  /** `tokenId` is the `deviceTokens` document that the owner deletes at sign-out. */
  registerDevice: {
    input: z.object({ token: z.string().min(1).max(4096), platform: z.enum(DEVICE_PLATFORMS) }),
    output: declareOutput<{ tokenId: string }>(),
    errors: ['child_account'],
  },
  /** Deletes the caller's data and children. The app then calls Auth's `deleteUser`. */
  deleteAccount: {
    input: z.object({}),
    output: declareOutput(),
    errors: ['child_account', 'recent_login_required'],
  },
  /** Needs no sign-in. Logged without the caller's identity. */
  reportCrash: {
    input: z.object({
      message: createTruncatedSchema(500),
      stack: createTruncatedSchema(8000),
      screen: createTruncatedSchema(80).nullish(),
      appVersion: createTruncatedSchema(40),
      platform: z.enum(DEVICE_PLATFORMS),
    }),
    output: declareOutput(),
    errors: [],
  },

  addChild: {
    input: z.object({ requestId: idSchema, name: nameSchema }),
    output: declareOutput<{ childId: string }>(),
    errors: ['child_account', 'child_limit_reached', 'not_guardian', 'profile_missing'],
  },
  /** Returns a token for `signInWithCustomToken`. Use it at once and never store it. */
  getChildToken: {
    input: z.object({ childId: idSchema }),
    output: declareOutput<{ token: string }>(),
    errors: ['not_guardian'],
  },
  getChildProgress: {
    input: z.object({ childId: idSchema }),
    output: declareOutput<ChildProgress>(),
    errors: ['not_guardian'],
  },
  renameChild: {
    input: z.object({ childId: idSchema, name: nameSchema }),
    output: declareOutput(),
    errors: ['not_guardian'],
  },
  deleteChild: {
    input: z.object({ childId: idSchema }),
    output: declareOutput(),
    errors: ['not_guardian', 'recent_login_required'],
  },
  /** Gives the child an email and password, and ends the guardianship and its sign-ins. */
  handOverChildAccount: {
    input: z.object({ childId: idSchema, email: emailSchema, password: newPasswordSchema }),
    output: declareOutput(),
    errors: ['not_guardian', 'child_token_active', 'recent_login_required', 'email_in_use'],
  },
} as const satisfies Record<string, Endpoint>;
