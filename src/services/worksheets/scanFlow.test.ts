import { expect, test, vi } from 'vitest';
import { runScanFlow } from './scanFlow';

const QUESTIONS = [{ prompt: 'Name the rule.' }];

function createScan(overrides = {}) {
  const temporaryFiles = new Set();
  const abortController = new AbortController();
  function createImage(uri) {
    temporaryFiles.add(uri);
    return { uri, width: 3000, height: 4000 };
  }
  const environment = {
    requestCameraPermission: vi.fn(async () => true),
    pickPhoto: vi.fn(async () => createImage('photo')),
    resizeImage: async () => createImage('resized'),
    readBase64: async (uri) => `base64 of ${uri}`,
    removeTemporaryFile: (uri) => temporaryFiles.delete(uri),
    extractQuestions: vi.fn(async () => QUESTIONS),
    ...overrides,
  };
  function runScan({ source = 'camera', cancelAtStage = null } = {}) {
    function onStage(stage) {
      if (stage === cancelAtStage) abortController.abort();
    }
    return runScanFlow(environment, { source, signal: abortController.signal, onStage });
  }
  return { environment, temporaryFiles, runScan };
}

test('a scan uploads the resized copy and returns its questions', async () => {
  const { environment, runScan } = createScan();

  expect(await runScan()).toEqual({ status: 'extracted', questions: QUESTIONS });
  expect(environment.extractQuestions).toHaveBeenCalledExactlyOnceWith('base64 of resized');
});

test('a successful scan leaves no temporary file', async () => {
  const { temporaryFiles, runScan } = createScan();

  await runScan();

  expect(temporaryFiles.size).toBe(0);
});

test.each(['resizeImage', 'readBase64', 'extractQuestions'])(
  'a failure of %s leaves no temporary file',
  async (stepName) => {
    const { temporaryFiles, runScan } = createScan({
      [stepName]: () => Promise.reject(new Error(stepName)),
    });

    await expect(runScan()).rejects.toThrow();

    expect(temporaryFiles.size).toBe(0);
  },
);

test.each(['resizing', 'extracting'])(
  'cancelling while %s leaves no temporary file',
  async (cancelAtStage) => {
    const { temporaryFiles, runScan } = createScan();

    expect(await runScan({ cancelAtStage })).toEqual({ status: 'cancelled' });
    expect(temporaryFiles.size).toBe(0);
  },
);

test('cancelling while resizing uploads nothing', async () => {
  const { environment, runScan } = createScan();

  await runScan({ cancelAtStage: 'resizing' });

  expect(environment.extractQuestions).not.toHaveBeenCalled();
});

test('closing the picker cancels the scan', async () => {
  const { runScan } = createScan({ pickPhoto: async () => null });

  expect(await runScan()).toEqual({ status: 'cancelled' });
});

test('a denied permission does not open the camera', async () => {
  const { environment, runScan } = createScan({ requestCameraPermission: async () => false });

  expect(await runScan()).toEqual({ status: 'denied' });
  expect(environment.pickPhoto).not.toHaveBeenCalled();
});

test('an existing picture needs no camera permission', async () => {
  const { environment, runScan } = createScan();

  await runScan({ source: 'library' });

  expect(environment.requestCameraPermission).not.toHaveBeenCalled();
});
