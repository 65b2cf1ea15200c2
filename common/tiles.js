export const TILE_MIN_ZOOM = 14;
export const TILE_MAX_ZOOM = 19;
// A tile covers a standard 256-point Web Mercator square at twice the pixel density.
export const TILE_SIZE_PX = 512;
