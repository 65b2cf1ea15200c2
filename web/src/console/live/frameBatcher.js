export const FRAME_BATCH_INTERVAL_MS = 200;

/**
 * Returns `addFrame(frame)`, which calls `onFrames(frames)` at most once per
 * FRAME_BATCH_INTERVAL_MS. The first frame after an idle interval is delivered synchronously.
 */
export function createFrameBatcher(onFrames) {
  const frames = [];
  let timer = null;
  let lastFlushTimeMs = -Infinity;

  function flushFrames() {
    clearTimeout(timer);
    timer = null;
    lastFlushTimeMs = performance.now();
    onFrames(frames.splice(0));
  }

  // Only a frame starts a timer, because a hidden tab delays chained timers by up to a minute.
  return function addFrame(frame) {
    frames.push(frame);
    const delayMs = lastFlushTimeMs + FRAME_BATCH_INTERVAL_MS - performance.now();
    if (delayMs <= 0) {
      flushFrames();
    } else {
      timer ??= setTimeout(flushFrames, delayMs);
    }
  };
}
