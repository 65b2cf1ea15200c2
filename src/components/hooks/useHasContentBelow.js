import { useState } from 'react';

import { SPACING } from '../../styles/theme.js';

const BOTTOM_PADDING = SPACING.lg;

/** Returns whether a ScrollView has content below its viewport, and the props to give it. */
export function useHasContentBelow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const scrollProps = {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y),
  };
  return [contentHeight - viewportHeight - scrollOffset > BOTTOM_PADDING, scrollProps];
}
