import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { requireTaughtClass, requireWritableClass } from './access';
import { deleteJoinCode, reserveJoinCode } from './joinCodes';

export function regenerateCode(
  context: CallContext,
  { classId, requestId }: ParsedInput<'regenerateCode'>,
): Promise<FunctionOutput<'regenerateCode'>> {
  const { db } = context;
  return runCallerTransaction(context, async (transaction) => {
    const classroom = await requireWritableClass(context, transaction, classId);
    if (classroom.joinCode) {
      const currentCode = await readDocument(transaction, db.joinCodes.doc(classroom.joinCode));
      if (currentCode?.requestId === requestId) return { joinCode: classroom.joinCode };
    }

    const joinCode = await reserveJoinCode(db, transaction, classId, requestId);
    deleteJoinCode(db, transaction, classroom);
    transaction.update(db.classes.doc(classId), { joinCode });
    return { joinCode };
  });
}

export function updateClass(
  context: CallContext,
  input: ParsedInput<'updateClass'>,
): Promise<void> {
  const { db } = context;
  const { classId } = input;
  return runCallerTransaction(context, async (transaction) => {
    const classroom = await requireTaughtClass(context, transaction, classId);
    const members = await transaction.get(db.memberships.where('classId', '==', classId).select());
    const name = input.name ?? classroom.name;
    const archived = input.archived ?? classroom.archived;
    const joinCode = archived
      ? null
      : (classroom.joinCode ?? (await reserveJoinCode(db, transaction, classId)));

    if (archived) deleteJoinCode(db, transaction, classroom);
    transaction.update(db.classes.doc(classId), { name, archived, joinCode });
    for (const member of members.docs) {
      transaction.update(member.ref, { className: name, classArchived: archived });
    }
  });
}
