import { shareAsync } from 'expo-sharing';

import { contentsByUri, File, resetFileSystem } from './mocks/fileSystem.js';
import { fileStorage } from '../../../src/adapters/fileStorage.js';
import { files } from '../../../src/adapters/files.js';

jest.mock('expo-file-system', () => require('./mocks/fileSystem.js'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

test('file storage returns the last value written', async () => {
  await fileStorage.setItem('alerts', 'first');
  await fileStorage.setItem('alerts', 'second');

  expect(await fileStorage.getItem('alerts')).toBe('second');
});

test('a write that fails halfway leaves the previous value', async () => {
  await fileStorage.setItem('alerts', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
    contentsByUri.set(this.uri, 'sec');
    throw new Error('No space left');
  });

  await expect(fileStorage.setItem('alerts', 'second')).rejects.toThrow('No space left');

  expect(await fileStorage.getItem('alerts')).toBe('first');
});

test('a removed item reads as null', async () => {
  await fileStorage.setItem('alerts', 'first');

  await fileStorage.removeItem('alerts');

  expect(await fileStorage.getItem('alerts')).toBeNull();
});

test('the share sheet gets a file that holds the JSON', async () => {
  await files.shareJsonFile('data.json', { walks: [] });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(JSON.parse(contentsByUri.get(sharedUri))).toEqual({ walks: [] });
});

test('deleteAllFiles leaves no stored item or export', async () => {
  await fileStorage.setItem('alerts', 'first');
  await files.shareJsonFile('data.json', {});

  await files.deleteAllFiles();

  expect(contentsByUri.size).toBe(0);
});
