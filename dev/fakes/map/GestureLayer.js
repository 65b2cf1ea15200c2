import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const TAP_MAX_DISTANCE = 6;
const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 300;

/** Turns drags, taps and the mouse wheel into map gestures. */
export function GestureLayer({ onTap, onPan, onZoom }) {
  const dragRef = useRef(null);

  function handleGrant({ nativeEvent: { pageX, pageY } }) {
    dragRef.current = { pageX, pageY, distance: 0 };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }) {
    const drag = dragRef.current;
    const offset = { x: pageX - drag.pageX, y: pageY - drag.pageY };
    dragRef.current = { pageX, pageY, distance: drag.distance + Math.hypot(offset.x, offset.y) };
    onPan(offset);
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    if (dragRef.current.distance <= TAP_MAX_DISTANCE) {
      onTap({ x: locationX, y: locationY });
    }
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onWheel={(event) => onZoom(-event.deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL)}
    />
  );
}

const styles = StyleSheet.create({ layer: { userSelect: 'none' } });
