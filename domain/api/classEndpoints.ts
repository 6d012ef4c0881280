import { z } from 'zod/v3';

import { institutionNameSchema } from '../account/accountFields';
import { classNameSchema, joinCodeSchema } from '../classroom/classroomFields';
import { MEMBER_ROLES, type MemberRole } from '../classroom/documents';
import { idSchema } from './commonFields';
import { declareOutput, type Endpoint } from './endpoint';

export const CLASS_ENDPOINTS = {
  createClass: {
    input: z.object({
      requestId: idSchema,
      name: classNameSchema,
      /** Defaults to the institution on the caller's profile. */
      institutionName: institutionNameSchema.nullish(),
    }),
    output: declareOutput<{ classId: string; joinCode: string }>(),
    errors: [
      'child_account',
      'profile_missing',
      'class_archived',
      'class_limit_reached',
      'daily_class_limit_reached',
    ],
  },
  regenerateCode: {
    input: z.object({ requestId: idSchema, classId: idSchema }),
    output: declareOutput<{ joinCode: string }>(),
    errors: ['not_teacher', 'class_archived'],
  },
  /** Archiving drops the join code; restoring issues a new one. */
  updateClass: {
    input: z.object({
      classId: idSchema,
      name: classNameSchema.nullish(),
      archived: z.boolean().nullish(),
    }),
    output: declareOutput(),
    errors: ['not_teacher'],
  },
  joinClass: {
    input: z.object({ code: joinCodeSchema }),
    output: declareOutput<{ classId: string; className: string; role: MemberRole }>(),
    errors: [
      'code_not_found',
      'too_many_guesses',
      'removed_from_class',
      'class_full',
      'class_limit_reached',
      'profile_missing',
    ],
  },
  /** For students and co-teachers. */
  leaveClass: {
    input: z.object({ classId: idSchema }),
    output: declareOutput(),
    errors: ['not_member', 'owner_must_stay'],
  },
  /** Any teacher removes or readmits a student. Only the owner changes roles or teachers. */
  setMember: {
    input: z.object({
      classId: idSchema,
      userId: idSchema,
      status: z.enum(['active', 'removed']).nullish(),
      role: z.enum(MEMBER_ROLES).nullish(),
    }),
    output: declareOutput(),
    errors: [
      'not_teacher',
      'not_owner',
      'owner_must_stay',
      'member_not_found',
      'child_account',
      'class_archived',
      'class_full',
      'teacher_limit_reached',
    ],
  },
} as const satisfies Record<string, Endpoint>;
