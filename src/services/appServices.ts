import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { AppDependencies, BackendConfig } from '../config/dependencies';
import { createConnectivity, type Connectivity } from './connectivity/connectivity';
import { subscribeToNetworkState } from './connectivity/networkState';
import { probeServer } from './connectivity/probeServer';
import { clearTemporaryFiles } from './files/temporaryFiles';
import { createId } from './ids';
import { getDeviceLanguage, LANGUAGE_STORE } from './languagePreference';
import { subscribeToNotificationTaps, type NotificationTap } from './notificationTaps';
import { createObservable, type MutableObservable } from './observable';
import { getOutboxPrefix } from './outbox/entryStore';
import { reminderScheduler } from './reminders/reminderScheduler';
import { startBackgroundSync } from './session/backgroundSync';
import type { SessionEnvironment } from './session/environment';
import { createSessionServices, type SessionServices } from './session/sessionServices';
import { SESSION_STORE } from './session/storedSession';
import { createDeviceStorage, getStoreKey, type DeviceStorage } from './storage/deviceStorage';
import { subscribeToExternalChanges } from './storage/externalChanges';
import { GUEST_ID, SHARED_ID } from './storage/keys';

export interface AppServices extends SessionServices {
  dependencies: AppDependencies;
  storage: DeviceStorage;
  connectivity: Connectivity;
  /** The tap that is not opened yet. It outlives the account switch that it may need. */
  pendingTap: MutableObservable<NotificationTap | null>;
}

function getProbeUrl({ emulators }: BackendConfig): string {
  return emulators
    ? `http://${emulators.host}:${emulators.firestorePort}/`
    : 'https://firestore.googleapis.com/';
}

/** Applies a change that another browser tab made to `key`. */
function applyExternalChange({ registry, storage }: AppServices, key: string): void {
  if (key === getStoreKey(SESSION_STORE, SHARED_ID)) return void registry.reload();
  storage.reloadStore(key);
  for (const { runtime } of registry.getState().openAccounts) {
    if (key.startsWith(getOutboxPrefix(runtime.userId))) void runtime.outbox.load();
  }
}

/** Clears at start-up, at sign-out and on an account switch. */
function clearFilesOnAccountChange({ registry }: AppServices): void {
  let previousOwnerId: string | undefined;
  registry.subscribe(() => {
    const ownerId = registry.getState().active?.account.userId ?? GUEST_ID;
    if (ownerId !== previousOwnerId) clearTemporaryFiles();
    previousOwnerId = ownerId;
  });
}

function startAppServices(dependencies: AppDependencies): AppServices {
  const storage = createDeviceStorage(AsyncStorage);
  const connectivity = createConnectivity(() => probeServer(getProbeUrl(dependencies)));
  const languageStore = storage.getStore(LANGUAGE_STORE, SHARED_ID);
  const environment: SessionEnvironment = {
    config: dependencies,
    storage,
    connectivity,
    createId,
    getLanguage: () => languageStore.getState().value ?? getDeviceLanguage(),
    cancelReminders: reminderScheduler.cancelAccountReminders,
  };
  const services: AppServices = {
    ...createSessionServices(environment),
    dependencies,
    storage,
    connectivity,
    pendingTap: createObservable<NotificationTap | null>(null),
  };
  const { registry, publicSource, pendingTap } = services;
  const backgroundSync = startBackgroundSync(environment, registry, dependencies.push);

  onlineManager.setEventListener((setOnline) =>
    connectivity.subscribe(() => setOnline(connectivity.getState())),
  );
  subscribeToNetworkState(connectivity.setHasNetwork);
  subscribeToExternalChanges((key) => applyExternalChange(services, key));
  subscribeToNotificationTaps(dependencies.push, pendingTap.setState);
  clearFilesOnAccountChange(services);
  AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    connectivity.recheckReachability();
    backgroundSync.requestSync();
  });

  // Storage reads run in call order, so the language is loaded before the session is.
  void publicSource.start();
  void registry.reload().then(registry.resumeCleanups);
  return services;
}

let appServices: AppServices | undefined;

/**
 * Starts the services on the first call. They last as long as the process, so that a remount of
 * the React tree interrupts no delivery and opens no Firebase app twice.
 */
export function getAppServices(dependencies: AppDependencies): AppServices {
  appServices ??= startAppServices(dependencies);
  return appServices;
}
