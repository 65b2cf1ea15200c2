export function createFakeFiles({ fileStorage, photos, tileCache }) {
  const sharedFiles = [];
  return {
    /** `{fileName, content}` */
    sharedFiles,

    async shareJsonFile(fileName, content) {
      sharedFiles.push({ fileName, content });
    },
    async deleteAllFiles() {
      fileStorage.items.clear();
      photos.photoFiles.clear();
      tileCache.storedManifest = null;
    },
  };
}
