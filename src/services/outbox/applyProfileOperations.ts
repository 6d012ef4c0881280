import { buildUserDocument, type UserDocument } from '../../../domain/account/documents';
import { resolveProfileEdit } from '../../../domain/account/profileEdit';
import { addTopicResults } from '../../../domain/practice/mastery';
import type { OperationOf } from './operations';

export const PROFILE_OPERATION_KINDS = [
  'profileCreation',
  'profileChange',
  'practiceDay',
  'selfAttempt',
] as const;

type ProfileOperation = OperationOf<(typeof PROFILE_OPERATION_KINDS)[number]>;

function applyOperation(
  profile: UserDocument | undefined,
  operation: ProfileOperation,
): UserDocument | undefined {
  switch (operation.kind) {
    case 'profileCreation':
      return profile ?? buildUserDocument(operation.user, operation.createdAt);
    case 'profileChange':
      return profile && { ...profile, ...resolveProfileEdit(profile, operation) };
    case 'practiceDay':
      if (!profile || profile.practiceDays.includes(operation.day)) return profile;
      return { ...profile, practiceDays: [...profile.practiceDays, operation.day] };
    case 'selfAttempt': {
      if (!profile) return profile;
      const { topicTallies, attempt } = operation;
      const topicResults = addTopicResults(
        profile.topicResults ?? {},
        topicTallies,
        attempt.takenAt,
      );
      return { ...profile, topicResults };
    }
  }
}

/** Idempotent, so `profile` may already reflect some of `operations`. */
export function applyProfileOperations(
  profile: UserDocument | undefined,
  operations: ProfileOperation[],
): UserDocument | undefined {
  return operations.reduce(applyOperation, profile);
}
