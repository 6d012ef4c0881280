import { LOOPBACK_HOST, type Ports } from './ports';
import type { Environment } from './processes';

/** The `demo-` prefix stops Firebase's tools from reaching any real project. */
export const PROJECT_ID = 'demo-shaddah';

/** The variables by which tests, benchmarks and the sample school find the emulators and the app. */
export function getNodeEnvironment(ports: Ports): Environment {
  return {
    APP_URL: `http://${LOOPBACK_HOST}:${ports.app}`,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
  };
}

/** The variables that Metro inlines into the dev entry. */
export function getDevEntryEnvironment(ports: Ports, host: string = LOOPBACK_HOST): Environment {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: host,
    EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(ports.functions),
  };
}
