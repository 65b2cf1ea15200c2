// A 128 by 96 px drawing of a building.
const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYEpRUk//2wBDAQ4ODhMREyYVFSZPNS01T09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT0//wAARCABgAIADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAGAEBAQEBAQAAAAAAAAAAAAAAAAUEAwH/xAAZEQEBAAMBAAAAAAAAAAAAAAAAAgMREkH/2gAMAwEAAhEDEQA/AKsBuYwAAAAAAAAAAAAAAAAAEaCXRpna7VcqgS6oKnRNdAJcmdlVyqBLqgqdE10sgFlCAAAAAARoCIvgAAAAALIBbQAAAAAAEaAiL4l1Ql3SHLL4KhLqgsxegDm6rIBbQAAE0AiPQAAAFSA2tYACWAYmQAAAAAAAAABUgNrWAAlgGJkAAAAf/9k=';

/** `photoFiles` is a Map from photo id to JPEG bytes in base64. */
export function createFakePhotos(photoFiles) {
  const photos = {
    photoFiles,
    /** The `source` of each `pickPhoto` call. */
    pickedSources: [],
    /** The photo that the user picks, in base64. Null cancels the picker. */
    nextPhoto: SAMPLE_JPEG_BASE64,
    /** True simulates a photo that was picked while Android had destroyed the app. */
    hasPendingPhoto: false,

    async pickPhoto(source) {
      photos.pickedSources.push(source);
      return photos.nextPhoto && storePhoto();
    },
    async recoverPendingPhoto() {
      const photoId = photos.hasPendingPhoto ? storePhoto() : null;
      photos.hasPendingPhoto = false;
      return photoId;
    },
    getPhotoUri: (photoId) => `data:image/jpeg;base64,${photoFiles.get(photoId)}`,
    createUploadPart(photoId) {
      if (!photoFiles.has(photoId)) {
        return null;
      }
      const bytes = Uint8Array.from(atob(photoFiles.get(photoId)), (byte) => byte.charCodeAt(0));
      return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
    },
    async deletePhoto(photoId) {
      photoFiles.delete(photoId);
    },
  };

  function storePhoto() {
    const photoId = crypto.randomUUID();
    photoFiles.set(photoId, photos.nextPhoto);
    return photoId;
  }

  return photos;
}
