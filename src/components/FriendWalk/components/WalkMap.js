import { getDistanceM } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { localCampusAtom, usablePositionAtom } from '../../../state/position/selectors.js';
import { walkPathAtom } from '../../../state/walks/atoms.js';
import { MapScreen } from '../../ui/map/MapScreen.js';
import { createDestinationMarker } from '../destinations.js';

// The camera refits only after a move this long, because a refit resets the user's pan and zoom.
const REFIT_DISTANCE_M = 50;

const cameraAnchorAtom = selectAtom(usablePositionAtom, (position, anchor) => {
  const isAnchorValid = anchor && position && getDistanceM(anchor, position) < REFIT_DISTANCE_M;
  return isAnchorValid ? anchor : position;
});

/** The destination's marker replaces that of the building under it. */
function addDestinationMarker(markers, destination, t) {
  const otherMarkers = markers.filter((marker) => getDistanceM(marker, destination) > 0);
  return [...otherMarkers, createDestinationMarker(destination, t)];
}

/** A MapScreen with the walked path, which keeps the walker and `destination` above the sheet. */
export function WalkMap({ destination, markers = [], mapProps, sheet, ...screenProps }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const { lat, lng, zoom } = useAtomValue(localCampusAtom);
  const path = useAtomValue(walkPathAtom);
  const anchor = useAtomValue(cameraAnchorAtom);
  const [sheetHeight, setSheetHeight] = useState(0);

  useEffect(() => {
    if (destination) {
      mapRef.current?.fitPositions(anchor ? [anchor, destination] : [destination]);
    } else if (anchor) {
      mapRef.current?.moveCamera({ lat: anchor.lat, lng: anchor.lng });
    }
  }, [anchor, destination, sheetHeight]);

  return (
    <MapScreen
      mapRef={mapRef}
      mapProps={{
        initialCamera: { lat, lng, zoom },
        markers: destination ? addDestinationMarker(markers, destination, t) : markers,
        path,
        ...mapProps,
      }}
      sheet={
        sheet && (
          <View
            onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
            style={styles.sheet}>
            {sheet}
          </View>
        )
      }
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
});
