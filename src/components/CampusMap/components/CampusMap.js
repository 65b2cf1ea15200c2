import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CampusPointList } from './CampusPointList.js';
import { MapControls } from './MapControls.js';
import { MapPointSheet } from './MapPointSheet.js';
import { OfflineMapStatus } from './OfflineMapStatus.js';
import { TypeFilterChips } from './TypeFilterChips.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { MapScreen } from '../../ui/map/MapScreen.js';
import { SearchBar } from '../../ui/map/SearchBar.js';
import { useCampusPoints } from '../useCampusPoints.js';
import { useListMode } from '../useListMode.js';

const SELECTED_POINT_ZOOM = 18;

export function CampusMap({ campus, onSelectCampus }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const [query, setQuery] = useState('');
  const [types, setTypes] = useState([]);
  const [selectedId, setSelectedId] = useState(null);
  const [isListMode, setIsListMode] = useListMode();
  const { mapPoints, markers, isCampusMapped } = useCampusPoints(campus.id, types);
  const selectedPoint = mapPoints.find((mapPoint) => mapPoint.id === selectedId);
  const isSearching = query.trim() !== '';
  const isListShown = !selectedPoint && (isListMode || isSearching);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    setSelectedId(null);
  }

  function showPoint({ id, lat, lng }) {
    setSelectedId(id);
    mapRef.current?.moveCamera({ lat, lng, zoom: SELECTED_POINT_ZOOM });
  }

  function toggleList() {
    setIsListMode(!isListShown);
    setQuery('');
  }

  const closeSheet = () => setSelectedId(null);
  useBackHandler(
    selectedPoint ? closeSheet : () => setQuery(''),
    Boolean(selectedPoint) || isSearching
  );

  return (
    <MapScreen
      mapRef={mapRef}
      mapProps={{
        initialCamera: { lat: campus.lat, lng: campus.lng, zoom: campus.zoom },
        markers,
        selectedMarkerId: selectedPoint?.id,
        onMarkerPress: setSelectedId,
        onPress: closeSheet,
      }}
      header={
        <SearchBar
          label={t('map.search', { campusName: campus.name })}
          query={query}
          onChangeQuery={changeQuery}
        />
      }
      chips={<TypeFilterChips types={types} onChange={setTypes} />}
      overlay={
        isListShown && (
          <CampusPointList
            mapPoints={mapPoints}
            query={query}
            isCampusMapped={isCampusMapped}
            onSelect={showPoint}
          />
        )
      }
      status={!isListShown && <OfflineMapStatus campusId={campus.id} />}
      controls={
        !selectedPoint && (
          <MapControls
            campus={campus}
            isListShown={isListShown}
            onSelectCampus={onSelectCampus}
            onToggleList={toggleList}
          />
        )
      }
      sheet={selectedPoint && <MapPointSheet mapPoint={selectedPoint} onClose={closeSheet} />}
    />
  );
}
