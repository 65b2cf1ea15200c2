import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { contentsByUri, resetFileSystem } from './mocks/fileSystem.js';
import { photos } from '../../../src/adapters/photos.js';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'p1' }));
jest.mock('expo-file-system', () => require('./mocks/fileSystem.js'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/picked.heic';
const STORED_URI = 'file:///document/data/photos/p1.jpg';
const PICKER_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };

/** The saved file's content is the list of operations that produced it. */
function mockImage(size) {
  const createContext = (operations) => ({
    resize: (resize) => createContext({ resize }),
    renderAsync: async () => ({
      ...size,
      async saveAsync({ format }) {
        contentsByUri.set('file:///cache/saved.jpg', { ...operations, format });
        return { uri: 'file:///cache/saved.jpg' };
      },
    }),
  });
  ImageManipulator.manipulate.mockImplementation(() => createContext());
}

beforeEach(() => {
  resetFileSystem();
  contentsByUri.set(PICKED_URI, 'original');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  mockImage({ width: 800, height: 600 });
});

test.each([
  [{ width: 4000, height: 3000 }, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
])('a photo of %j is resized to %j', async (size, resize) => {
  mockImage(size);

  await photos.pickPhoto('library');

  expect(contentsByUri.get(STORED_URI)).toEqual({ resize, format: 'jpeg' });
});

test('a small photo is encoded again at its own size', async () => {
  await photos.pickPhoto('library');

  expect(contentsByUri.get(STORED_URI)).toEqual({ format: 'jpeg' });
});

test('no copy of a picked photo stays in the cache', async () => {
  await photos.pickPhoto('library');

  expect([...contentsByUri.keys()]).toEqual([STORED_URI]);
});

test('a cancelled camera resolves to null', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto('camera')).toBeNull();
});

test.each([
  [PICKER_RESULT, 'p1'],
  [{ code: 'ERR_FAILED' }, null],
  [null, null],
])('pending result %j is recovered as %s', async (pendingResult, photoId) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photos.recoverPendingPhoto()).toBe(photoId);
});

test('the upload part points to the stored file', async () => {
  const part = photos.createUploadPart(await photos.pickPhoto('library'));

  expect(part).toEqual({ uri: STORED_URI, name: 'photo.jpg', type: 'image/jpeg' });
});

test('a deleted photo has no upload part', async () => {
  const photoId = await photos.pickPhoto('library');

  await photos.deletePhoto(photoId);

  expect(photos.createUploadPart(photoId)).toBeNull();
});
