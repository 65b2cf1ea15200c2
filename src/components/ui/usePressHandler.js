// A frightened person taps twice. By the second tap, the first may have put another control under
// the finger, such as Cancel in place of Call.
import { useId, useLayoutEffect } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 400;
const DOUBLE_TAP_RADIUS_PT = 40;

// The last accepted press: `{controlId, pageX, pageY, timestamp}`.
let lastPress = null;
// For each mounted control, what `lastPress` was when it appeared.
const precedingPressesByControlId = new Map();

function isDoubleTap(press) {
  const elapsedMs = press.timestamp - lastPress.timestamp;
  const distancePt = Math.hypot(press.pageX - lastPress.pageX, press.pageY - lastPress.pageY);
  return elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_WINDOW_MS && distancePt <= DOUBLE_TAP_RADIUS_PT;
}

/** Tells whether `controlId` has appeared since `lastPress`, or was uncovered by it. */
function isNewControl(controlId) {
  return (
    precedingPressesByControlId.get(controlId) === lastPress ||
    !precedingPressesByControlId.has(lastPress.controlId)
  );
}

/** Records a press and returns true, unless it is the second tap on a new control. */
function acceptPress(controlId, { pageX, pageY, timestamp = Date.now() } = {}) {
  // A press from a screen reader or a keyboard has no coordinates.
  const press = pageX || pageY ? { controlId, pageX, pageY, timestamp } : null;
  if (press && lastPress && isDoubleTap(press) && isNewControl(controlId)) {
    return false;
  }
  lastPress = press;
  return true;
}

/** Returns `onPress` guarded against a second tap. A new `label` makes the control a new one. */
export function usePressHandler(onPress, label = '') {
  const controlId = `${useId()}${label}`;

  useLayoutEffect(() => {
    precedingPressesByControlId.set(controlId, lastPress);
    return () => precedingPressesByControlId.delete(controlId);
  }, [controlId]);

  return onPress && ((event) => acceptPress(controlId, event?.nativeEvent) && onPress(event));
}
