import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CampusPointList } from './CampusPointList.js';
import { MapPointSheet } from './MapPointSheet.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import {
  storedTilesAtom,
  tileDownloadPercentAtom,
  tileSyncStatusAtom,
} from '../../../state/directory/atoms.js';
import { campusIdAtom } from '../../../state/profile/selectors.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { Chip } from '../../ui/Chip.js';
import { MapScreen } from '../../ui/map/MapScreen.js';
import { SearchBar } from '../../ui/map/SearchBar.js';
import { MAP_POINT_APPEARANCES } from '../../ui/map/mapPointTypes.js';
import { CampusPickerSheet } from '../../ui/profile/CampusPickerSheet.js';
import { useCampusPoints } from '../useCampusPoints.js';
import { useListMode } from '../useListMode.js';

const SELECTED_POINT_ZOOM = 18;

function TypeFilterChips({ types, onChange }) {
  const { t } = useTranslation();

  function toggleType(type) {
    onChange(
      types.includes(type) ? types.filter((otherType) => otherType !== type) : [...types, type]
    );
  }

  return Object.entries(MAP_POINT_APPEARANCES).map(([type, appearance]) => (
    <Chip
      key={type}
      label={t(`map.filters.${type}`)}
      isChecked={types.includes(type)}
      onPress={() => toggleType(type)}
      {...appearance}
    />
  ));
}

/**
 * Shows whether the tiles of `campusId` are stored: offline, during a download or after it fails.
 */
function OfflineMapStatus({ campusId }) {
  const { t } = useTranslation();
  const percent = useAtomValue(tileDownloadPercentAtom);
  const hasFailed = useAtomValue(tileSyncStatusAtom) === 'failed';
  const isStored = useAtomValue(storedTilesAtom)?.campusId === campusId;
  const isChosenCampus = useAtomValue(campusIdAtom) === campusId;
  const isDisconnected = useAtomValue(isDisconnectedAtom);

  if (isDisconnected) {
    const label = isStored ? t('map.offline.saved') : t('map.offline.pinsOnly');
    return <Chip icon="cloud-off-outline" tone="neutral" label={label} />;
  }
  if (isChosenCampus && percent !== null) {
    return <Chip icon="download" tone="info" label={t('map.offline.saving', { percent })} />;
  }
  if (isChosenCampus && hasFailed && !isStored) {
    return <Chip icon="alert" tone="warning" label={t('map.offline.notSaved')} />;
  }
  return null;
}

function MapControls({ campus, isListShown, onSelectCampus, onToggleList }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Chip
        icon={isListShown ? 'map' : 'format-list-bulleted'}
        label={isListShown ? t('map.map') : t('map.list')}
        onPress={onToggleList}
      />
      <Chip
        icon="swap-horizontal"
        label={campus.name}
        aria-label={t('map.switchCampus', { campusName: campus.name })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CampusPickerSheet
          title={t('map.pickerTitle')}
          campusId={campus.id}
          onSelect={onSelectCampus}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function CampusMap({ campus, onSelectCampus }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const [query, setQuery] = useState('');
  const [types, setTypes] = useState([]);
  const [selectedId, setSelectedId] = useState(null);
  const [isListMode, setIsListMode] = useListMode();
  const { campusPoints, mapPoints, markers } = useCampusPoints(campus.id, types, selectedId);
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
      mapKey={campus.id}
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
            campusPoints={campusPoints}
            types={types}
            query={query}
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
