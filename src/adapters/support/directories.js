import { Directory, Paths } from 'expo-file-system';

// iOS moves the app's container on an update, so stored state holds names and never a full path.
// appConfig/withBackupExclusion.js keeps `Paths.document` out of iPhone backups.
export function getDataDirectory(...pathSegments) {
  return new Directory(Paths.document, 'data', ...pathSegments);
}

export function getTileDirectory(version) {
  return getDataDirectory('tiles', String(version));
}

export function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

export function ensureDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}
