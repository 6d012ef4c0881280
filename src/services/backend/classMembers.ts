import { collection, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { MembershipDocument, MemberStatus } from '../../../domain/classroom/documents';
import type { Page, PageCursor, Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { watchDocuments } from './listeners';
import { readDocuments, readPage } from './reads';

type Member = WithId<MembershipDocument>;

export interface FirstMemberPage {
  members: Member[];
  /** Whether `members` is the whole roster. */
  isComplete: boolean;
}

const PAGE_SIZE = 50;

function queryMembers({ db }: AccountConnection, classId: string, status: MemberStatus): Query {
  return query(
    collection(db, COLLECTIONS.memberships),
    where('classId', '==', classId),
    where('status', '==', status),
  );
}

export function watchClassRoster(
  connection: AccountConnection,
  classId: string,
  listener: ValueListener<Member[]>,
): Unsubscribe {
  const rosterQuery = query(queryMembers(connection, classId, 'active'), orderBy('name'));
  return watchDocuments<MembershipDocument>(connection, rosterQuery, listener);
}

export function fetchMemberPage(
  connection: AccountConnection,
  classId: string,
  status: MemberStatus,
  cursor: PageCursor | null,
): Promise<Page<Member>> {
  return readPage<MembershipDocument>(connection, queryMembers(connection, classId, status), {
    orderField: 'name',
    direction: 'asc',
    pageSize: PAGE_SIZE,
    cursor,
  });
}

export function watchFirstMemberPage(
  connection: AccountConnection,
  classId: string,
  { onValue, onError }: ValueListener<FirstMemberPage>,
): Unsubscribe {
  return watchDocuments<MembershipDocument>(
    connection,
    query(queryMembers(connection, classId, 'active'), orderBy('name'), limit(PAGE_SIZE)),
    { onValue: (members) => onValue({ members, isComplete: members.length < PAGE_SIZE }), onError },
  );
}

/** A membership of any status. It is queried, because getting a missing one is denied. */
export async function fetchMember(
  connection: AccountConnection,
  classId: string,
  userId: string,
): Promise<Member | null> {
  const [member] = await readDocuments<MembershipDocument>(
    connection,
    query(
      collection(connection.db, COLLECTIONS.memberships),
      where('classId', '==', classId),
      where('userId', '==', userId),
    ),
  );
  return member ?? null;
}
