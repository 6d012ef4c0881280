import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import { SCHEMA_VERSION } from '../../../domain/api/collections';
import { getNextAbsences, type MemberState } from '../../../domain/classroom/absences';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import type { ServerContext } from '../core/context';
import type { Database, StoredMembership } from '../core/database';
import { countDocuments } from '../core/firestore';

type NewMembership = Pick<
  StoredMembership,
  'classId' | 'className' | 'userId' | 'name' | 'role' | 'joinedAt'
>;

export function buildMembership(membership: NewMembership): StoredMembership {
  return {
    schemaVersion: SCHEMA_VERSION,
    ...membership,
    status: 'active',
    classArchived: false,
    lastSubmittedAt: null,
    workStatuses: {},
    scores: {},
    retryDeadlines: {},
    topicStats: {},
  };
}

export function setMemberState(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  member: StoredMembership,
  state: MemberState,
): void {
  const absences = getNextAbsences(member, state, Timestamp.fromMillis(getNow()));
  transaction.update(db.getMembershipRef(member.classId, member.userId), { ...state, absences });
}

export function queryActiveMembers(db: Database, classId: string): Query<StoredMembership> {
  return db.memberships.where('classId', '==', classId).where('status', '==', 'active');
}

export function queryActiveMemberships(db: Database, userId: string): Query<StoredMembership> {
  return db.memberships.where('userId', '==', userId).where('status', '==', 'active');
}

export async function listStudentIds(db: Database, classId: string): Promise<string[]> {
  const students = queryActiveMembers(db, classId).where('role', '==', 'student');
  const { docs } = await students.select('userId').get();
  return docs.map((snapshot): string => snapshot.get('userId'));
}

/** A soft limit: counting inside a transaction would make simultaneous joins block each other. */
export async function requireClassCapacity(db: Database, classId: string): Promise<void> {
  const memberCount = await countDocuments(queryActiveMembers(db, classId));
  if (memberCount >= CLASSROOM_LIMITS.membersPerClass) throw new ApiError('class_full');
}

export async function requireUserCapacity(db: Database, userId: string): Promise<void> {
  const classCount = await countDocuments(queryActiveMemberships(db, userId));
  if (classCount >= CLASSROOM_LIMITS.classesPerUser) throw new ApiError('class_limit_reached');
}
