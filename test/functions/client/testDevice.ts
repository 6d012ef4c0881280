import { expect, onTestFinished, vi } from 'vitest';
import { createConnectivity } from '../../../src/services/connectivity/connectivity';
import { startBackgroundSync } from '../../../src/services/session/backgroundSync';
import { createSessionServices } from '../../../src/services/session/sessionServices';
import { createDeviceStorage } from '../../../src/services/storage/deviceStorage';
import { createMemoryStorageDriver } from '../../support/memoryStorageDriver';

// The SDK's Node build has no AsyncStorage persistence. Its in-memory one outlives an app.
vi.mock('../../../src/services/backend/persistence', async () => ({
  authPersistence: (await import('firebase/auth')).inMemoryPersistence,
}));

function getPort(address) {
  return Number(address.split(':')[1]);
}

const BACKEND_CONFIG = {
  firebase: { projectId: process.env.GCLOUD_PROJECT, apiKey: 'test', appId: 'test' },
  emulators: {
    host: '127.0.0.1',
    authPort: getPort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestorePort: getPort(process.env.FIRESTORE_EMULATOR_HOST),
    functionsPort: getPort(process.env.FUNCTIONS_EMULATOR_HOST),
  },
};

export function createSignUpInput() {
  return {
    name: 'Maryam',
    email: `${crypto.randomUUID()}@shaddah.test`,
    password: crypto.randomUUID(),
    institutionName: 'Al-Noor',
  };
}

export function pollValue(getValue) {
  return expect.poll(getValue, { timeout: 30_000 });
}

/** Runs the app's session services against the emulators. Reusing `items` stands for a restart. */
export async function startDevice({ items = new Map(), isOnline = true, push } = {}) {
  const connectivity = createConnectivity(async () => true);
  connectivity.setHasNetwork(isOnline);
  const environment = {
    config: BACKEND_CONFIG,
    storage: createDeviceStorage(createMemoryStorageDriver(items)),
    connectivity,
    createId: () => crypto.randomUUID(),
    getLanguage: () => 'ar',
    cancelReminders: async () => undefined,
  };
  const { registry, operations } = createSessionServices(environment);
  const backgroundSync = startBackgroundSync(environment, registry, push);
  await registry.reload();

  async function stop() {
    backgroundSync.stop();
    await registry.stop();
  }
  onTestFinished(stop);

  function getRuntime() {
    return registry.getState().active.runtime;
  }

  return {
    ...operations,
    items,
    stop,
    getRuntime,
    setOnline: connectivity.setHasNetwork,
    getAccount: () => registry.getState().active?.account ?? null,
    findRows: (text) => [...items].filter((row) => row.join().includes(text)).map(([key]) => key),
    fetchProfile: () =>
      getRuntime().runRequest((backend, connection) => backend.fetchProfile(connection)),
    sendOperation: (operation) =>
      getRuntime().runRequest((backend, connection) =>
        backend.sendOperation(connection, operation),
      ),
    callFunction: (name, input) =>
      getRuntime().runRequest((backend, connection) =>
        backend.callFunction(connection, name, input),
      ),
  };
}

export async function startSignedInDevice(options) {
  const device = await startDevice(options);
  const credentials = createSignUpInput();
  await device.signUp(credentials);
  return { device, credentials, userId: device.getAccount().userId };
}
