import { auth } from './auth';
import { classroomCore } from './classroomCore';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { inbox } from './inbox';
import { practice } from './practice';
import { quiz } from './quiz';
import { validation } from './validation';

export const ar = {
  auth,
  classroom: classroomCore,
  common,
  errors,
  home,
  inbox,
  practice,
  quiz,
  validation,
};
