import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRow } from './components/LocationRow.js';
import { localCampusAtom } from '../../state/position/selectors.js';
import { updateTipDraft } from '../../state/tips/draft.js';
import { campusBuildingsAtom } from '../../state/tips/selectors.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { MapPointList } from '../ui/map/MapPointList.js';
import { MapScreen } from '../ui/map/MapScreen.js';
import { SearchBar } from '../ui/map/SearchBar.js';
import { useMapPointSearch } from '../ui/map/useMapPointSearch.js';

function PinSheet({ pin, onConfirm }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('tips.pin.title')}
      footer={pin && <Button icon="check" label={t('tips.pin.confirm')} onPress={onConfirm} />}>
      {pin ? <LocationRow location={pin} /> : <Text>{t('tips.pin.instruction')}</Text>}
    </Sheet>
  );
}

export function TipPinScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const mapRef = useRef(null);
  const campus = useAtomValue(localCampusAtom);
  const [pin, setPin] = useState(null);
  const [query, setQuery] = useState('');
  const buildings = useMapPointSearch(useAtomValue(campusBuildingsAtom), query);
  const isSearching = query.trim() !== '';

  function movePin({ lat, lng }) {
    setPin({ source: 'pin', lat, lng });
  }

  function selectBuilding({ lat, lng }) {
    setQuery('');
    movePin({ lat, lng });
    mapRef.current?.moveCamera({ lat, lng });
  }

  function confirmPin() {
    updateTipDraft(store, { location: pin });
    navigation.goBack();
  }

  useBackHandler(() => setQuery(''), isSearching);
  return (
    <MapScreen
      mapKey={campus.id}
      mapRef={mapRef}
      mapProps={{
        initialCamera: campus,
        markers: pin ? [{ ...pin, id: 'pin', kind: 'pin', label: t('tips.pin.marker') }] : [],
        onPress: movePin,
      }}
      header={<SearchBar label={t('map.searchBuildings')} query={query} onChangeQuery={setQuery} />}
      overlay={isSearching && <MapPointList mapPoints={buildings} onSelect={selectBuilding} />}
      sheet={!isSearching && <PinSheet pin={pin} onConfirm={confirmPin} />}
    />
  );
}
