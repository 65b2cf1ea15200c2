export function createFakeFiles({ photos, tileCache }) {
  const sharedFiles = [];
  return {
    /** `{fileName, content}` */
    sharedFiles,

    async shareJsonFile(fileName, content) {
      sharedFiles.push({ fileName, content });
    },
    async deleteAllFiles() {
      photos.photoFiles.clear();
      tileCache.storedManifest = null;
    },
  };
}
