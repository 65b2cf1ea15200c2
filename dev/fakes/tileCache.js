/** Records the manifest and downloads nothing. Offline, the fake map draws only these tiles. */
export function createFakeTileCache({ network, settings }) {
  return {
    get storedManifest() {
      return settings.get('tileManifest') ?? null;
    },
    set storedManifest(manifest) {
      settings.set('tileManifest', manifest);
    },

    async prefetchTiles(manifest, onProgress) {
      const totalCount = manifest.tiles.length;
      onProgress?.({ storedCount: 0, totalCount });
      if (!network.isOnline()) {
        throw new Error(`Cannot download tiles of version ${manifest.version} while offline`);
      }
      settings.set('tileManifest', manifest);
      onProgress?.({ storedCount: totalCount, totalCount });
    },
  };
}
