import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createFile } from './createFile';

/**
 * Makes the camera return a 3000 × 4000 photo. Each image file holds the text `height <pixels>`.
 * The returned array receives every file that the camera and the resizers create.
 */
export function mockCameraPhoto() {
  const files = [];

  async function createImage(height) {
    const file = createFile(`${height}.jpg`, `height ${height}`);
    files.push(file);
    return { uri: file.uri, width: 0.75 * height, height };
  }

  function createManipulatorContext() {
    const resize = jest.fn();
    const saveAsync = () => createImage(resize.mock.lastCall[0].height);
    const release = jest.fn();
    return { resize, release, renderAsync: async () => ({ saveAsync, release }) };
  }

  launchCameraAsync.mockImplementation(async () => ({ assets: [await createImage(4000)] }));
  // The native resizer is not linked on iOS, so it has no implementation there.
  if (Platform.OS === 'ios') {
    ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  } else {
    NativeImageResizer.createResizedImage.mockImplementation((_uri, _width, height) =>
      createImage(height),
    );
  }
  return files;
}
