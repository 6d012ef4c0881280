import { initializeApp } from 'firebase-admin/app';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall, type CallableFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { COLLECTIONS } from '../../domain/api/collections';
import { API_CONTRACT, type FunctionName } from '../../domain/api/contract';
import type { Integrations, ServerContext } from './core/context';
import { createServerContext } from './core/createServerContext';
import { toHttpsError } from './core/httpsError';
import { sweepDeletions } from './deletion/sweepDeletions';
import { DEFAULT_OPTIONS, LONG_RUNNING_OPTIONS, OPTIONS_BY_FUNCTION } from './functionOptions';
import { invokeFunction } from './invokeFunction';
import { onGradeReleased, onQuizPublished, type DocumentUpdate } from './notifications/triggers';

function createCallable(
  server: ServerContext,
  name: FunctionName,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall({ ...DEFAULT_OPTIONS, ...OPTIONS_BY_FUNCTION[name] }, async (request) => {
    try {
      return await invokeFunction({ ...server, token: request.auth?.token }, name, request.data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** `retry` redelivers a failed event for up to 24 hours, so `handler` must be idempotent. */
function createUpdateTrigger<Document>(
  server: ServerContext,
  collection: string,
  handler: (server: ServerContext, update: DocumentUpdate<Document>) => Promise<void>,
): ReturnType<typeof onDocumentUpdated> {
  const options = { ...DEFAULT_OPTIONS, document: `${collection}/{id}`, retry: true };
  return onDocumentUpdated(options, async ({ data: change }) => {
    if (!change) return;
    await handler(server, {
      id: change.after.id,
      before: change.before.data() as Document,
      after: change.after.data() as Document,
    });
  });
}

/** Returns every Cloud Function by its deployed name, for an entry point to export. */
export function createFunctions(integrations: Integrations = {}): Record<string, unknown> {
  const server = createServerContext(initializeApp(), integrations, Date.now);
  const callableNames = Object.keys(API_CONTRACT) as FunctionName[];
  return {
    ...Object.fromEntries(callableNames.map((name) => [name, createCallable(server, name)])),
    onQuizPublished: createUpdateTrigger(server, COLLECTIONS.quizzes, onQuizPublished),
    onGradeReleased: createUpdateTrigger(server, COLLECTIONS.submissions, onGradeReleased),
    sweepDeletions: onSchedule(
      { ...DEFAULT_OPTIONS, ...LONG_RUNNING_OPTIONS, schedule: 'every 60 minutes' },
      () => sweepDeletions(server),
    ),
  };
}
