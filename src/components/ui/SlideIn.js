import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

const START_OFFSET = 48;
const ANIMATION = {
  toValue: 0,
  duration: 180,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};

/** Moves `children` up into position when it mounts. */
export function SlideIn({ children }) {
  const [translateY] = useState(() => new Animated.Value(START_OFFSET));
  const animatedStyle = { transform: [{ translateY }] };

  useEffect(() => {
    const animation = Animated.timing(translateY, ANIMATION);
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[styles.container, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, pointerEvents: 'box-none' },
});
