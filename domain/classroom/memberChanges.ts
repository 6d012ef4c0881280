import type { ClassDocument, MembershipDocument } from './documents';

/** The `setMember` fields of each change that a teacher can make. */
export const MEMBER_CHANGE_FIELDS = {
  promote: { role: 'teacher' },
  demote: { role: 'student' },
  readmit: { status: 'active' },
  remove: { status: 'removed' },
} as const;

export type MemberChange = keyof typeof MEMBER_CHANGE_FIELDS;

/** The changes to `member` that are offered to the teacher `teacherId`. */
export function listMemberChanges(
  classroom: Pick<ClassDocument, 'ownerId' | 'archived'>,
  member: Pick<MembershipDocument, 'userId' | 'role' | 'status'>,
  teacherId: string,
): MemberChange[] {
  if (classroom.archived || member.userId === classroom.ownerId) return [];
  if (member.status === 'removed') return ['readmit'];
  if (member.status === 'left') return ['remove'];
  const isOwner = teacherId === classroom.ownerId;
  if (member.role === 'teacher') return isOwner ? ['demote', 'remove'] : [];
  return isOwner ? ['promote', 'remove'] : ['remove'];
}
