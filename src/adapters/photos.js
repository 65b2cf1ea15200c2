import { PHOTO_MAX_SIDE_PX } from '@quadlight/common/limits.js';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { deleteIfPresent, ensureDirectory, getDataDirectory } from './support/directories.js';

const JPEG_QUALITY = 0.8;

function getPhotoFile(photoId) {
  return new File(getDataDirectory('photos'), `${photoId}.jpg`);
}

// The picker may report a size of zero, so the size comes from the decoded image.
async function renderResizedImage(uri) {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) <= PHOTO_MAX_SIDE_PX) {
    return image;
  }
  const longerSide = image.width >= image.height ? 'width' : 'height';
  return ImageManipulator.manipulate(image)
    .resize({ [longerSide]: PHOTO_MAX_SIDE_PX })
    .renderAsync();
}

async function storePickedPhoto(pickerResult) {
  const pickedUri = pickerResult?.assets?.[0].uri;
  if (!pickedUri) {
    return null;
  }
  // Encoding again, even a small photo, converts HEIC and drops the GPS metadata.
  const image = await renderResizedImage(pickedUri);
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // The system may purge the cache while a tip waits in the outbox.
  const photoId = randomUUID();
  const photoFile = getPhotoFile(photoId);
  ensureDirectory(photoFile.parentDirectory);
  await new File(uri).move(photoFile);
  deleteIfPresent(new File(pickedUri));
  return photoId;
}

export const photos = {
  /**
   * `source` is 'library', or 'camera', which needs that permission. Resolves to the id of the
   * stored photo, or to null when the user cancels.
   */
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return storePickedPhoto(await launchPicker({ mediaTypes: ['images'] }));
  },

  /** Android can destroy the app while the picker is open. Resolves to that photo's id, or null. */
  recoverPendingPhoto: async () => storePickedPhoto(await ImagePicker.getPendingResultAsync()),

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  /** Returns a FormData value, or null for a missing file, whose upload would fail forever. */
  createUploadPart(photoId) {
    const { exists, uri } = getPhotoFile(photoId);
    return exists ? { uri, name: 'photo.jpg', type: 'image/jpeg' } : null;
  },

  deletePhoto: async (photoId) => deleteIfPresent(getPhotoFile(photoId)),
};
