import type { WithId } from '../../../domain/api/collections';
import type { MembershipDocument } from '../../../domain/classroom/documents';
import { isActiveStudent, isActiveTeacher } from '../../../domain/classroom/quizProgress';
import { useMemberships } from '../useMemberships';
import { useServerQueries } from '../useServerQuery';
import { useAccount } from '../useSession';
import { createMemberQuery } from './useMember';

/** The student memberships of `userId` in classes that the viewer teaches, or all of one's own. */
export function useSharedMemberships(userId: string): WithId<MembershipDocument>[] {
  const isOwnAccount = useAccount().userId === userId;
  const ownMemberships = useMemberships().data ?? [];
  const taughtClasses = isOwnAccount ? [] : ownMemberships.filter(isActiveTeacher);
  const queries = useServerQueries(
    taughtClasses.map(({ classId }) => createMemberQuery(classId, userId)),
  );
  const memberships = isOwnAccount ? ownMemberships : queries.flatMap(({ data }) => data ?? []);
  return memberships.filter(isActiveStudent);
}
