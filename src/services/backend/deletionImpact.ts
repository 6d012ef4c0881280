import type { GuardianshipDocument } from '../../../domain/account/documents';
import type { WithId } from '../../../domain/api/collections';
import type { ClassDocument } from '../../../domain/classroom/documents';
import { isActiveTeacher } from '../../../domain/classroom/quizProgress';
import { fetchClass } from './classes';
import type { AccountConnection } from './connection';
import { fetchChildren } from './guardianships';
import { fetchOwnMemberships } from './memberships';

/** What is deleted together with an account. */
export interface DeletionImpact {
  /** The classes that have no other teacher. */
  classes: WithId<ClassDocument>[];
  children: GuardianshipDocument[];
}

export async function fetchDeletionImpact(connection: AccountConnection): Promise<DeletionImpact> {
  const [memberships, children] = await Promise.all([
    fetchOwnMemberships(connection),
    fetchChildren(connection),
  ]);
  const taughtClasses = await Promise.all(
    memberships.filter(isActiveTeacher).map(({ classId }) => fetchClass(connection, classId)),
  );
  const classes = taughtClasses
    .filter((classroom) => classroom !== null)
    .filter(({ teacherIds }) => teacherIds.length === 1);
  return { classes, children };
}
