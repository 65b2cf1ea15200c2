// An in-memory expo-file-system. Like the real one, it throws on a missing file or directory.
export const contentsByUri = new Map();
const directoryUris = new Set();

export const Paths = { document: 'file:///document', cache: 'file:///cache' };

export function resetFileSystem() {
  contentsByUri.clear();
  directoryUris.clear();
}

function listUrisUnder(parentUri) {
  const uris = [...contentsByUri.keys(), ...directoryUris];
  return uris.filter((uri) => `${uri}/`.startsWith(`${parentUri}/`));
}

function requireExistingEntry(entry) {
  if (!entry.exists) {
    throw new Error(`${entry.uri} does not exist`);
  }
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(...this.uri.split('/').slice(0, -1));
  }

  get exists() {
    return listUrisUnder(this.uri).length > 0;
  }

  delete() {
    requireExistingEntry(this);
    for (const uri of listUrisUnder(this.uri)) {
      contentsByUri.delete(uri);
      directoryUris.delete(uri);
    }
  }
}

export class Directory extends Entry {
  create() {
    directoryUris.add(this.uri);
  }

  list() {
    const directories = [...directoryUris].map((uri) => new Directory(uri));
    return directories.filter((directory) => directory.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  write(content) {
    requireExistingEntry(this.parentDirectory);
    contentsByUri.set(this.uri, content);
  }

  textSync() {
    requireExistingEntry(this);
    return contentsByUri.get(this.uri);
  }

  moveSync(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    destination.write(this.textSync());
    this.delete();
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}
