import type { Language } from '../../../domain/language';
import type { BackendConfig } from '../../config/dependencies';
import type { Connectivity } from '../connectivity/connectivity';
import type { DeviceStorage } from '../storage/deviceStorage';

/** What the session needs from the device. */
export interface SessionEnvironment {
  config: BackendConfig;
  storage: DeviceStorage;
  connectivity: Connectivity;
  createId: () => string;
  getLanguage: () => Language;
  cancelReminders: (ownerId: string) => Promise<void>;
}
