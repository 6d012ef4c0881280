import { format } from 'node:util';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('firebase/app', () => jest.requireActual('./firebase/app'));
jest.mock('firebase/auth', () => jest.requireActual('./firebase/auth'));
jest.mock('firebase/firestore', () => jest.requireActual('./firebase/firestore'));
jest.mock('firebase/functions', () => jest.requireActual('./firebase/functions'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// FlashList's setup mocks layout measurement. In 2.0.2 it also replaces `FlashList` with an export
// that does not exist, which the second line undoes.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// These libraries ship no mock that keeps state or returns a result.
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

// The date picker requires its Android modules at import.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

// The reachability probe must not leave the process.
globalThis.fetch = jest.fn();

/** Logged by the draggable list's CommonJS build. Metro bundles the library's source. */
const IGNORED_WARNING_PATTERN = /outdated JSX transform/;
const loggedMessages = [];

for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...values) => {
    const message = format(...values);
    if (!IGNORED_WARNING_PATTERN.test(message)) loggedMessages.push(message);
  });
}

afterEach(() => expect(loggedMessages.splice(0)).toEqual([]));
