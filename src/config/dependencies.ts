import type { PushReceiver } from '../../domain/account/pushService';
import type { ImageResizer } from '../services/images/imageResizer';
import type { FirebaseSettings, Settings } from './settings';

export interface EmulatorSettings {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

/** Plain values, so that an entry point can set them without importing Firebase. */
export interface BackendConfig {
  firebase: FirebaseSettings;
  emulators?: EmulatorSettings;
  /** Called with the billed document count of each Firestore read, rule lookups excluded. */
  onDocumentsRead?: (documentCount: number) => void;
}

/** What an entry point hands to the app. */
export interface AppDependencies extends Settings, BackendConfig {
  resizeImage: ImageResizer;
  /** Without it the device is not registered, and notifications appear in the Inbox only. */
  push?: PushReceiver;
}
