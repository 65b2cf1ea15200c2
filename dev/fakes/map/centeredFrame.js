/** Returns the style of a square of side `size`, centered on `point`. */
export function getCenteredFrame(point, size) {
  const [left, top] = [point.x - size / 2, point.y - size / 2];
  return { position: 'absolute', left, top, width: size, height: size };
}
