import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

import { DOCUMENTS, getEmail } from './fixtures';

interface SignIn {
  provider?: 'password' | 'custom';
  email?: string;
}

/** Loads firestore.rules and the fixtures into a project of the test file's own. */
export function setUpRules(suiteName: string) {
  let environment: RulesTestEnvironment;
  const clients = new Map<string, Firestore>();

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${suiteName}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(DOCUMENTS)) batch.set(doc(firestore, path), data);
      await batch.commit();
    });
  });
  afterAll(() => environment.cleanup());

  /** A `userId` of `null` is signed out. A child signs in with a custom token by default. */
  function getClient(userId: string | null, signIn: SignIn = {}) {
    const cacheKey = JSON.stringify([userId, signIn]);
    if (!clients.has(cacheKey)) {
      const { provider = userId?.startsWith('child-') ? 'custom' : 'password' } = signIn;
      const context = userId
        ? environment.authenticatedContext(userId, {
            email: signIn.email ?? getEmail(userId),
            firebase: { sign_in_provider: provider },
          })
        : environment.unauthenticatedContext();
      clients.set(cacheKey, context.firestore() as unknown as Firestore);
    }
    return clients.get(cacheKey)!;
  }

  function getRef(userId: string | null, path: string, signIn?: SignIn) {
    return doc(getClient(userId, signIn), path);
  }

  return { getClient, getRef };
}
