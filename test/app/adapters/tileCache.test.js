import { contentsByUri, File, resetFileSystem } from './mocks/fileSystem.js';
import { createTileCache } from '../../../src/adapters/tileCache.js';

jest.mock('expo-file-system', () => require('./mocks/fileSystem.js'));

const TILES_URI = 'file:///document/data/tiles';
const { prefetchTiles } = createTileCache('https://safety.example.edu');

function createManifest(version, tileCount = 1) {
  return { version, tiles: Array.from({ length: tileCount }, (_, y) => [17, 5, y]) };
}

function failNextDownload() {
  File.downloadFileAsync.mockImplementationOnce(async (url, file) => {
    file.write('truncated');
    throw new Error('Connection lost');
  });
}

beforeEach(() => {
  resetFileSystem();
  File.downloadFileAsync.mockReset().mockImplementation(async (url, file) => file.write(url));
});

test('a tile is stored as z/x/y under its version', async () => {
  await prefetchTiles(createManifest('v1'));

  expect([...contentsByUri]).toEqual([
    [`${TILES_URI}/v1/17/5/0`, 'https://safety.example.edu/tiles/17/5/0.png?v=v1'],
  ]);
});

test('progress runs from zero to the tile count', async () => {
  const storedCounts = [];

  await prefetchTiles(createManifest('v1', 8), ({ storedCount }) => storedCounts.push(storedCount));

  expect(storedCounts).toEqual([0, 6, 8]);
});

test('a stored tile is not downloaded again', async () => {
  await prefetchTiles(createManifest('v1', 2));
  await prefetchTiles(createManifest('v1', 3));

  expect(File.downloadFileAsync).toHaveBeenCalledTimes(3);
});

test('a truncated download is replaced on the next prefetch', async () => {
  failNextDownload();
  await expect(prefetchTiles(createManifest('v1'))).rejects.toThrow('Connection lost');

  await prefetchTiles(createManifest('v1'));

  expect([...contentsByUri.values()]).toEqual([expect.stringContaining('/17/5/0.png')]);
});

test('a failed prefetch keeps the previous version', async () => {
  await prefetchTiles(createManifest('v1'));
  failNextDownload();

  await expect(prefetchTiles(createManifest('v2'))).rejects.toThrow('Connection lost');

  expect(contentsByUri.has(`${TILES_URI}/v1/17/5/0`)).toBe(true);
});

test('of two simultaneous versions only the later one remains', async () => {
  await Promise.all([prefetchTiles(createManifest('v1', 20)), prefetchTiles(createManifest('v2'))]);

  expect([...contentsByUri.keys()]).toEqual([`${TILES_URI}/v2/17/5/0`]);
});
