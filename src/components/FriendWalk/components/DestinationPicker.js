import { addDestinationBuilding } from '@quadlight/common/walks.js';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelWalkButton } from './CancelWalkButton.js';
import { StartSheet } from './StartSheet.js';
import { WalkMap } from './WalkMap.js';
import { WatcherChip } from './WatcherChip.js';
import { mapPointsAtom } from '../../../state/directory/selectors.js';
import { localCampusAtom } from '../../../state/position/selectors.js';
import { watcherNameAtom } from '../../../state/walks/selectors.js';
import { useCampusPoints } from '../../CampusMap/useCampusPoints.js';
import { useListMode } from '../../CampusMap/useListMode.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useServices } from '../../hooks/useServices.js';
import { Chip } from '../../ui/Chip.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { MapPointList } from '../../ui/map/MapPointList.js';
import { MissingMapPoints } from '../../ui/map/MissingMapPoints.js';
import { SearchBar } from '../../ui/map/SearchBar.js';
import { useMapPointSearch } from '../../ui/map/useMapPointSearch.js';
import { useWalkText } from '../useWalkText.js';

const DESTINATION_TYPES = ['building'];

function DestinationPrompt() {
  const { t } = useTranslation();
  const hasMap = useServices().map.isAvailable;
  const watcherName = useAtomValue(watcherNameAtom);
  const { title, message } = useWalkText('accepted');
  useAnnouncement(title);

  return (
    <Sheet title={title}>
      <Text>{hasMap ? t('walk.destination.hint', { watcherName }) : message}</Text>
      <CancelWalkButton variant="outlined" label={t('walk.cancel.action')} />
    </Sheet>
  );
}

export function DestinationPicker() {
  const { t } = useTranslation();
  const hasMap = useServices().map.isAvailable;
  const campus = useAtomValue(localCampusAtom);
  const districtPoints = useAtomValue(mapPointsAtom);
  const [query, setQuery] = useState('');
  const [destination, setDestination] = useState(null);
  const [isListMode, setIsListMode] = useListMode();
  const { mapPoints: buildings, markers } = useCampusPoints(campus.id, DESTINATION_TYPES);
  const matches = useMapPointSearch(buildings, query);
  const isSearching = query.trim() !== '';
  const isListShown = isSearching || (!destination && (isListMode || !hasMap));

  function selectBuilding(building) {
    setQuery('');
    setDestination({ lat: building.lat, lng: building.lng, label: building.name, building });
  }

  function selectPosition({ lat, lng }) {
    const { building } = addDestinationBuilding({ lat, lng }, districtPoints);
    setDestination({ lat, lng, label: building?.name ?? null, building });
  }

  function handleMarkerPress(markerId) {
    const building = buildings.find(({ id }) => id === markerId);
    if (building) {
      selectBuilding(building);
    }
  }

  const clearDestination = () => setDestination(null);
  useBackHandler(
    isSearching ? () => setQuery('') : clearDestination,
    isSearching || Boolean(destination)
  );

  const list =
    buildings.length > 0 ? (
      <MapPointList mapPoints={matches} onSelect={selectBuilding} />
    ) : (
      <MissingMapPoints />
    );
  const sheet = destination ? (
    <StartSheet destination={destination} onClose={clearDestination} />
  ) : (
    <DestinationPrompt />
  );
  return (
    <WalkMap
      destination={destination}
      markers={markers}
      mapProps={{ onPress: selectPosition, onMarkerPress: handleMarkerPress }}
      header={<SearchBar label={t('map.searchBuildings')} query={query} onChangeQuery={setQuery} />}
      chips={!isSearching && <WatcherChip />}
      overlay={isListShown && list}
      controls={
        hasMap &&
        !destination &&
        !isSearching && (
          <Chip
            icon={isListMode ? 'map' : 'office-building'}
            label={isListMode ? t('map.map') : t('map.filters.building')}
            onPress={() => setIsListMode(!isListMode)}
          />
        )
      }
      sheet={!isSearching && sheet}
    />
  );
}
