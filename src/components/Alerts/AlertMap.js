import { getThreadStatus } from '@quadlight/common/alerts.js';
import { decodeFootprint } from '@quadlight/common/footprints.js';
import { offsetPosition } from '@quadlight/common/geometry.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertBuilding, useBuildingDistance } from './useAlertBuilding.js';
import { useAlertPresentation } from './useAlertPresentation.js';
import { findThread } from '../../state/alerts/rules.js';
import { alertThreadsAtom } from '../../state/alerts/selectors.js';
import { useNow } from '../hooks/useNow.js';
import { useServices } from '../hooks/useServices.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { MapCanvas } from '../ui/map/MapCanvas.js';
import { MapScreen } from '../ui/map/MapScreen.js';
import { MissingMapPoints } from '../ui/map/MissingMapPoints.js';

const BUILDING_ZOOM = 17;
const CIRCLE_RADIUS_M = 35;
const CIRCLE_SEGMENT_COUNT = 24;

/** Returns the outer rings of the footprint of `building`, or a circle if it has none. */
function listOutlines(building) {
  if (building.footprint) {
    return decodeFootprint(building.footprint).map(([outerRing]) =>
      outerRing.map(([lng, lat]) => ({ lat, lng }))
    );
  }
  const circle = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return offsetPosition(building, {
      eastM: CIRCLE_RADIUS_M * Math.cos(angle),
      northM: CIRCLE_RADIUS_M * Math.sin(angle),
    });
  });
  return [circle];
}

function getMapProps(building, { isHighlighted }) {
  const { id, name, lat, lng } = building;
  return {
    initialCamera: { lat, lng, zoom: BUILDING_ZOOM },
    initialHighlight: isHighlighted ? listOutlines(building) : [],
    markers: [{ id, kind: 'building', lat, lng, label: name }],
  };
}

/** The building of `alert` on a small map that opens the full one. */
export function AlertMapCard({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useServices();
  const building = useAlertBuilding(alert);
  const rowProps = {
    icon: 'map-marker',
    tone: useAlertPresentation(alert).tone,
    isTonal: true,
    title: alert.buildingName,
    description: useBuildingDistance(building),
  };

  if (!building || !map.isAvailable) {
    return alert.buildingName ? <ListRow {...rowProps} /> : null;
  }
  return (
    <Card
      accessibilityHint={t('alerts.openMap')}
      onPress={() => navigation.navigate('AlertMap', { alertId: alert.id })}
      style={styles.card}>
      <View aria-hidden style={styles.map}>
        <MapCanvas key={building.id} {...getMapProps(building, { isHighlighted: true })} />
      </View>
      <ListRow {...rowProps} style={styles.caption} />
    </Card>
  );
}

function BuildingSheet({ alert, building }) {
  const { title, label } = useAlertPresentation(alert);
  const distance = useBuildingDistance(building);
  return (
    <Sheet title={building.name}>
      <View>
        {distance && <Text variant="titleMedium">{distance}</Text>}
        <Text>{`${label} · ${title}`}</Text>
      </View>
    </Sheet>
  );
}

/** Follows the thread of `alertId`, whose update can name another building. */
export function AlertMapScreen({ route }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const now = useNow();
  const thread = findThread(useAtomValue(alertThreadsAtom), route.params.alertId);
  const building = useAlertBuilding(thread?.current);

  if (!building) {
    return (
      <Screen title={t('map.map')}>
        <MissingMapPoints />
      </Screen>
    );
  }
  const status = getThreadStatus(thread, now);
  return (
    <MapScreen
      mapKey={`${building.id} ${status}`}
      mapRef={mapRef}
      mapProps={getMapProps(building, { isHighlighted: status === 'active' })}
      header={<PillBar title={t('map.map')} />}
      sheet={<BuildingSheet alert={thread.current} building={building} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 180, pointerEvents: 'none' },
  caption: { borderWidth: 0 },
});
