import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Integrations, ServerContext } from './context';
import { Database } from './database';

export function createServerContext(
  app: App,
  integrations: Integrations,
  getNow: () => number,
): ServerContext {
  return { ...integrations, db: new Database(getFirestore(app)), auth: getAuth(app), getNow };
}
