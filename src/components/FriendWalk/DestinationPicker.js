import { addDestinationBuilding } from '@quadlight/common/walks.js';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WalkMap } from './components/WalkMap.js';
import { mapPointsAtom } from '../../state/directory/selectors.js';
import { localCampusAtom } from '../../state/position/selectors.js';
import { parkingSpotAtom } from '../../state/safetyTimer/atoms.js';
import { useCampusPoints } from '../CampusMap/useCampusPoints.js';
import { useListMode } from '../CampusMap/useListMode.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { useServices } from '../hooks/useServices.js';
import { Chip } from '../ui/Chip.js';
import { MapPointList } from '../ui/map/MapPointList.js';
import { MissingMapPoints } from '../ui/map/MissingMapPoints.js';
import { SearchBar } from '../ui/map/SearchBar.js';
import { useMapPointSearch } from '../ui/map/useMapPointSearch.js';

const DESTINATION_TYPES = ['building'];

/**
 * A full-screen map and building list. `onChange` receives a destination (see destinations.js), or
 * null from Android's back button. With `shouldOfferCar`, a saved parking spot is a choice too.
 */
export function DestinationPicker({ destination, onChange, shouldOfferCar, chips, sheet }) {
  const { t } = useTranslation();
  const hasMap = useServices().map.isAvailable;
  const campus = useAtomValue(localCampusAtom);
  const districtPoints = useAtomValue(mapPointsAtom);
  const parkingSpot = useAtomValue(parkingSpotAtom);
  const [query, setQuery] = useState('');
  const [isListMode, setIsListMode] = useListMode();
  const { mapPoints: buildings, markers } = useCampusPoints(campus.id, DESTINATION_TYPES);
  const matches = useMapPointSearch(buildings, query);
  const isSearching = query.trim() !== '';
  const isListShown = isSearching || (!destination && (isListMode || !hasMap));

  function selectBuilding(building) {
    setQuery('');
    onChange({ lat: building.lat, lng: building.lng, label: building.name, building });
  }

  function selectPosition({ lat, lng }) {
    const { building } = addDestinationBuilding({ lat, lng }, districtPoints);
    onChange({ lat, lng, label: building?.name ?? null, building });
  }

  function selectCar() {
    onChange({
      ...addDestinationBuilding(parkingSpot, districtPoints),
      label: t('parkingSpot.title'),
    });
  }

  function handleMarkerPress(markerId) {
    const building = buildings.find(({ id }) => id === markerId);
    if (building) {
      selectBuilding(building);
    }
  }

  useBackHandler(
    isSearching ? () => setQuery('') : () => onChange(null),
    isSearching || Boolean(destination)
  );

  const list =
    buildings.length > 0 ? (
      <MapPointList mapPoints={matches} onSelect={selectBuilding} />
    ) : (
      <MissingMapPoints />
    );
  const controls = (
    <>
      {shouldOfferCar && parkingSpot && (
        <Chip icon="car" label={t('parkingSpot.title')} onPress={selectCar} />
      )}
      {hasMap && (
        <Chip
          icon={isListMode ? 'map' : 'office-building'}
          label={isListMode ? t('map.map') : t('map.filters.building')}
          onPress={() => setIsListMode(!isListMode)}
        />
      )}
    </>
  );
  return (
    <WalkMap
      destination={destination}
      markers={markers}
      mapProps={{ onPress: selectPosition, onMarkerPress: handleMarkerPress }}
      header={<SearchBar label={t('map.searchBuildings')} query={query} onChangeQuery={setQuery} />}
      chips={!isSearching && chips}
      overlay={isListShown && list}
      controls={!destination && !isSearching && controls}
      sheet={!isSearching && sheet}
    />
  );
}
