import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { SCHEMA_VERSION } from '../../../domain/api/collections';
import { generateJoinCode } from '../../../domain/classroom/joinCode';
import type { Database, StoredClass } from '../core/database';
import { readDocument } from '../core/firestore';

const RANDOM_RANGE = 2 ** 32;

function getSecureRandom(): number {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}

/** Reserves an unused code. It reads, so it must precede the transaction's other writes. */
export async function reserveJoinCode(
  db: Database,
  transaction: Transaction,
  classId: string,
  requestId: string | null = null,
): Promise<string> {
  let code: string;
  do {
    code = generateJoinCode(getSecureRandom);
  } while (await readDocument(transaction, db.joinCodes.doc(code)));

  transaction.create(db.joinCodes.doc(code), { schemaVersion: SCHEMA_VERSION, classId, requestId });
  return code;
}

export function deleteJoinCode(
  db: Database,
  transaction: Transaction,
  classroom: StoredClass,
): void {
  if (classroom.joinCode) transaction.delete(db.joinCodes.doc(classroom.joinCode));
}
