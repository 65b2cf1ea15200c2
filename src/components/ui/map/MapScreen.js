import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LocationButton } from './LocationButton.js';
import { MapCanvas } from './MapCanvas.js';
import { CONTENT_MAX_WIDTH, createStylesHook, SPACING } from '../../../styles/theme.js';
import { KeyboardAvoidingFrame } from '../KeyboardAvoidingFrame.js';

/**
 * The frame of a full-screen map. From the top: `header` (a PillBar or SearchBar), a row of `chips`,
 * a `status` chip and `controls` beside the location button, and `sheet`. `overlay`, such as search
 * results, covers the map without unmounting it. `mapRef` and `mapProps` go to the MapView.
 * A new `mapKey` returns the map to its `initialCamera`.
 */
export function MapScreen({
  mapKey,
  mapRef,
  mapProps,
  header,
  chips,
  status,
  controls,
  overlay,
  sheet,
}) {
  const styles = useStyles();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);

  return (
    <View style={styles.screen}>
      <View aria-hidden={Boolean(overlay)} collapsable={false} style={StyleSheet.absoluteFill}>
        <MapCanvas key={mapKey} ref={mapRef} padding={{ top, bottom }} {...mapProps} />
      </View>
      <SafeAreaView edges={['top']} style={styles.statusBarScrim} />
      <KeyboardAvoidingFrame style={overlay ? styles.screen : styles.layer}>
        <SafeAreaView
          edges={['top', 'left', 'right']}
          onLayout={(event) => setTop(event.nativeEvent.layout.height)}
          style={styles.column}>
          <View style={styles.header}>{header}</View>
          {chips && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.chips}>
              {chips}
            </ScrollView>
          )}
        </SafeAreaView>
        <View style={[styles.column, styles.layer]}>{overlay}</View>
        <SafeAreaView
          edges={sheet ? [] : ['bottom']}
          onLayout={(event) => setBottom(event.nativeEvent.layout.height)}
          style={[styles.column, styles.footer]}>
          <View style={styles.controlRow}>
            <View style={styles.layer}>
              <View style={styles.controls}>{status}</View>
              <View style={styles.controls}>{controls}</View>
            </View>
            {!overlay && <LocationButton mapRef={mapRef} />}
          </View>
          {sheet}
        </SafeAreaView>
      </KeyboardAvoidingFrame>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Keeps the dark theme's light status bar text readable over the tiles, which are always light.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    width: '100%',
    opacity: 0.8,
    backgroundColor: colors.background,
  },
  layer: { flex: 1, pointerEvents: 'box-none' },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    pointerEvents: 'box-none',
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { flexShrink: 1, maxHeight: '70%' },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
