import { expect, test, vi } from 'vitest';
import { removeTemporaryFile } from './temporaryFiles';

const deletedUris = vi.hoisted(() => []);

vi.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///app/cache/' } },
  File: class {
    exists = true;
    constructor(readonly uri) {}
    delete() {
      deletedUris.push(this.uri);
    }
  },
}));

test('a file in the cache directory is deleted', () => {
  removeTemporaryFile('file:///app/cache/ImagePicker/photo.jpg');

  expect(deletedUris).toContain('file:///app/cache/ImagePicker/photo.jpg');
});

test.each(['file:///storage/DCIM/photo.jpg', 'content://media/images/7'])(
  'the original %s is not deleted',
  (uri) => {
    removeTemporaryFile(uri);

    expect(deletedUris).not.toContain(uri);
  },
);
