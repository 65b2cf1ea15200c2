import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkOnlineAtom } from '../../../state/connection/atoms.js';
import { storedTilesAtom } from '../../../state/directory/atoms.js';
import { isQuietAtom } from '../../../state/quiet/atoms.js';
import { createStylesHook } from '../../../styles/theme.js';
import { useCurrentPosition } from '../../hooks/useCurrentPosition.js';
import { useServices } from '../../hooks/useServices.js';
import { EmptyState } from '../EmptyState.js';

/** Dims the map in quiet mode, because the campus tiles are light in every theme. */
function QuietOverlay() {
  const styles = useStyles();
  return useAtomValue(isQuietAtom) && <View testID="quietOverlay" style={styles.overlay} />;
}

/** The map with our tiles and the phone's position. It fills its parent and takes MapView's props. */
export function MapCanvas(mapViewProps) {
  const { t } = useTranslation();
  const { isAvailable, MapView } = useServices().map;
  const { status, position } = useCurrentPosition();
  const storedTiles = useAtomValue(storedTilesAtom);
  const isOnline = useAtomValue(isNetworkOnlineAtom);
  const isFocused = useIsFocused();

  if (!isAvailable) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('map.unavailable')}
        message={t('map.unavailableMessage')}
      />
    );
  }
  // Under another screen, Android's map ignores the removal of a marker and later shows it again.
  if (!isFocused) {
    return null;
  }
  return (
    <>
      <MapView
        accessibilityLabel={t('map.map')}
        position={status === 'fresh' ? position : null}
        tileVersion={storedTiles?.version ?? null}
        isOffline={!isOnline}
        style={StyleSheet.absoluteFill}
        {...mapViewProps}
      />
      <QuietOverlay />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.backdrop,
  },
}));
