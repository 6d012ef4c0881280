import { auth } from './auth';
import { classroom } from './classroom';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { inbox } from './inbox';
import { practice } from './practice';
import { quiz } from './quiz';
import { validation } from './validation';

export const en = {
  auth,
  classroom,
  common,
  errors,
  home,
  inbox,
  practice,
  quiz,
  validation,
};
