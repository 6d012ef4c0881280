import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import type { AppDependencies, EmulatorSettings } from '../src/config/dependencies';
import { resizeWithManipulator } from '../src/services/images/resizeWithManipulator';
import { createFakePushReceiver } from './push/fakePushReceiver';

const emulators: EmulatorSettings = {
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1',
  authPort: Number(process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT ?? 9099),
  firestorePort: Number(process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT ?? 8080),
  functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT ?? 5001),
};

const dependencies: AppDependencies = {
  firebase: { projectId: 'demo-shaddah', apiKey: 'demo-api-key', appId: 'demo-app' },
  emulators,
  webUrl: Platform.OS === 'web' ? window.location.origin : `http://${emulators.host}:8081`,
  resizeImage: resizeWithManipulator,
  push: createFakePushReceiver(emulators),
  // Benchmarks sum the `detail` of these marks.
  onDocumentsRead: (documentCount) => performance.mark('documentsRead', { detail: documentCount }),
};

function DevApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

registerRootComponent(DevApp);
