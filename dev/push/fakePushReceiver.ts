import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DevicePlatform } from '../../domain/account/documents';
import type { PushReceiver } from '../../domain/account/pushService';
import type { EmulatorSettings } from '../../src/config/dependencies';
import { memoizeAsync, waitAtMost } from '../../src/services/concurrency';
import { createId } from '../../src/services/ids';
import { takeMessages } from './mailboxClient';
import { requestPermission, showPush, subscribeToPushTaps } from './pushDisplay';

const TOKEN_KEY = 'shaddah-dev/pushToken';
const POLL_INTERVAL_MS = 1_500;
const POLL_TIMEOUT_MS = 10_000;

async function getDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? createId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function deliverMessages(emulators: EmulatorSettings, token: string): Promise<void> {
  for (const message of await takeMessages(emulators, token)) await showPush(message);
}

/** A poll fails while the device is offline. The messages wait for a later one. */
async function pollMailbox(emulators: EmulatorSettings, token: string): Promise<void> {
  await waitAtMost(deliverMessages(emulators, token), POLL_TIMEOUT_MS);
  setTimeout(() => pollMailbox(emulators, token), POLL_INTERVAL_MS);
}

/** Delivers what the fake sender recorded for this device's token. */
export function createFakePushReceiver(emulators: EmulatorSettings): PushReceiver {
  const startReceiving = memoizeAsync(async () => {
    const token = await getDeviceToken();
    void pollMailbox(emulators, token);
    return token;
  });

  return {
    async register() {
      if (!(await requestPermission())) return null;
      return { token: await startReceiving(), platform: Platform.OS as DevicePlatform };
    },
    onOpen: subscribeToPushTaps,
  };
}
