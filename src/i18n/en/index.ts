import { account } from './account';
import { auth } from './auth';
import { authoring } from './authoring';
import { classroom } from './classroom';
import { common } from './common';
import { errors } from './errors';
import { grading } from './grading';
import { home } from './home';
import { inbox } from './inbox';
import { insights } from './insights';
import { practice } from './practice';
import { quiz } from './quiz';
import { validation } from './validation';

export const en = {
  account,
  auth,
  authoring,
  classroom,
  common,
  errors,
  grading,
  home,
  inbox,
  insights,
  practice,
  quiz,
  validation,
};
