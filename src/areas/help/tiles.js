export const TILES = [];
