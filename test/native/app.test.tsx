import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, AppRegistry, Linking, Share } from 'react-native';
import { documentExporter } from '../../src/services/files/documentExporter';
import {
  flushUpdates,
  launchApp,
  pressButton,
  startAccountSession,
  startGuestSession,
  WEB_URL,
} from './support/app';
import { mockCameraPhoto } from './support/camera';
import { createFile } from './support/createFile';
import { initializeAuth } from './support/firebase/auth';
import { handleCall } from './support/firebase/functions';
import { getVisibleText } from './support/hostTree';
import { tapNotification } from './support/notifications';
import { JOIN_CODE, QUESTION, USER } from './support/school';

const JOIN_LINK = `${WEB_URL}/join/${JOIN_CODE}`;

beforeEach(() => startAccountSession());

it('persists the sign-in in AsyncStorage, under the account’s own Firebase app', () => {
  expect(initializeAuth).toHaveBeenCalledWith(
    expect.objectContaining({ name: `account-${USER.id}` }),
    { persistence: { storage: AsyncStorage } },
  );
});

it('changes the layout direction without a restart', async () => {
  await launchApp('shaddah://profile');
  fireEvent.press(screen.getByRole('radio', { name: /العربية/ }));
  await flushUpdates();
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});

it('opens the surah picker over the ayah picker and the question editor', async () => {
  await launchApp('shaddah://quizzes/draft/edit');
  await pressButton('Write a question');
  await pressButton('Quote an ayah');
  await pressButton('Surah: .*');
  expect(getVisibleText()).toContain('286 ayat');
});

it('moves the screen reader’s focus to the question', async () => {
  await launchApp('shaddah://quizzes/openQuiz');
  const [heading, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([heading.props.role, eventType]).toEqual(['heading', 'focus']);
});

describe('a join link', () => {
  it('is passed to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await launchApp('shaddah://classes/taughtClass');
    await pressButton('Share');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(JOIN_LINK) });
  });

  it('fills in the code when the launch URL arrives late', async () => {
    await launchApp(new Promise((resolve) => setTimeout(resolve, 600, JOIN_LINK)));
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue(JOIN_CODE);
  });

  it('fills in the code when the app starts again in the same process', async () => {
    await launchApp();
    screen.unmount();
    await launchApp(JOIN_LINK);
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue(JOIN_CODE);
  });
});

describe('a tapped reminder', () => {
  const reminder = { accountId: USER.id, target: { targetType: 'quiz', targetId: 'openQuiz' } };

  it('opens its quiz once the app has launched', async () => {
    tapNotification({ reminder });
    await launchApp();
    expect(getVisibleText()).toContain(QUESTION.prompt);
  });

  it('hides the sheet of the screen that it covers', async () => {
    await launchApp('shaddah://classes/taughtClass');
    await pressButton('Regenerate');
    const sheetTitle = screen.getByText(/Make a new code\?/);
    act(() => tapNotification({ reminder }));
    await flushUpdates();
    expect(sheetTitle).not.toBeOnTheScreen();
  });
});

describe('Worksheet Scan', () => {
  async function takePhoto({ granted }) {
    requestCameraPermissionsAsync.mockResolvedValue({ granted });
    await launchApp('shaddah://quizzes/draft/scan');
    await pressButton('Take a photo');
  }

  it('links to the system settings when the camera is denied', async () => {
    Linking.openSettings.mockResolvedValue();
    await takePhoto({ granted: false });
    await pressButton('Open settings');
    expect(launchCameraAsync).not.toHaveBeenCalled();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('sends the photo resized to 2,000 pixels', async () => {
    mockCameraPhoto();
    await takePhoto({ granted: true });
    expect(handleCall).toHaveBeenCalledWith('extractWorksheet', { image: btoa('height 2000') });
  });

  it('removes the photo and its resized copy', async () => {
    const files = mockCameraPhoto();
    await takePhoto({ granted: true });
    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });

  it('removes the photo of a scan that a restart interrupted', async () => {
    const file = createFile('abandoned.jpg', 'photo');
    getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri }] });
    await launchApp('shaddah://quizzes/draft/scan');
    expect(file.exists).toBe(false);
  });
});

it('removes the last export and an abandoned photo at sign-out', async () => {
  await startAccountSession();
  await documentExporter.exportCsv('Yusra,90', 'Gradebook');
  const files = [
    new File(shareAsync.mock.lastCall[0]),
    createFile(`${crypto.randomUUID()}.JPEG`, 'photo'),
  ];
  await startGuestSession();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

describe('the production entry', () => {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-native',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_WEB_URL: WEB_URL,
  };
  let RootComponent;

  beforeAll(() => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../index');
    RootComponent = registerComponent.mock.lastCall[1]();
  });

  async function launchWith(environment) {
    Object.assign(process.env, environment);
    Linking.getInitialURL.mockResolvedValue(null);
    render(<RootComponent />);
    await flushUpdates();
  }

  it('opens Home', async () => {
    await launchWith(settings);
    expect(getVisibleText()).toContain('Continue practice');
  });

  it('names a missing setting', async () => {
    await launchWith({ ...settings, EXPO_PUBLIC_WEB_URL: '' });
    expect(getVisibleText()).toContain('EXPO_PUBLIC_WEB_URL');
  });
});
