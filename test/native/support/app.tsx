import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { App } from '../../../src/App';
import { getAppServices } from '../../../src/services/appServices';
import { resizeImage } from '../../../src/services/images/resizeImage';
import { LANGUAGE_STORE } from '../../../src/services/languagePreference';
import { SHARED_ID } from '../../../src/services/storage/keys';
import { replaceDocuments } from './firebase/firestore';
import { buildSchool, USER } from './school';

export const WEB_URL = 'https://shaddah.example.org';

const DEPENDENCIES = {
  firebase: { apiKey: 'key', projectId: 'demo-native', appId: 'app' },
  webUrl: WEB_URL,
  resizeImage,
};

/** React commits only when `act` returns, so each query that depends on another needs a pass. */
const FLUSH_PASS_COUNT = 12;
const FLUSH_PASS_MS = 100;

let linkListener;

export function getServices() {
  return getAppServices(DEPENDENCIES);
}

export async function flushUpdates() {
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_PASS_MS));
  }
}

export async function startGuestSession(language = 'en') {
  const { operations, registry, storage } = getServices();
  if (registry.getState().adult) await Promise.all([operations.signOut(), flushUpdates()]);
  await storage.getStore(LANGUAGE_STORE, SHARED_ID).update(() => language);
}

export async function startAccountSession(language = 'en') {
  await startGuestSession(language);
  replaceDocuments(buildSchool(language));
  const credentials = { email: USER.email, password: 'password' };
  await Promise.all([getServices().operations.signIn(credentials), flushUpdates()]);
}

export async function launchApp(url = 'shaddah://') {
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App dependencies={DEPENDENCIES} />);
  await flushUpdates();
  linkListener = Linking.addEventListener.mock.lastCall[1];
}

/** Delivers `url` to the running app. */
export async function openLink(url) {
  act(() => linkListener({ url }));
  await flushUpdates();
}

/** `name` is a regular expression's source, and must match the whole English name. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^\u200E?${name}$`) }));
  await flushUpdates();
}
