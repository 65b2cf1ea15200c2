import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { WalkingDistance } from './WalkingDistance.js';
import { MAP_POINT_APPEARANCES } from './mapPointTypes.js';
import { useMapPointTitle } from './useMapPointTitle.js';
import { EmptyState } from '../EmptyState.js';
import { List } from '../List.js';
import { ListRow } from '../ListRow.js';
import { Text } from '../Text.js';

export function MapPointList({ mapPoints, onSelect, ...listProps }) {
  const { t } = useTranslation();
  const getTitle = useMapPointTitle();

  function handlePress(mapPoint) {
    Keyboard.dismiss();
    onSelect(mapPoint);
  }

  function renderRow({ item: mapPoint }) {
    return (
      <ListRow
        title={getTitle(mapPoint)}
        onPress={() => handlePress(mapPoint)}
        {...MAP_POINT_APPEARANCES[mapPoint.type]}>
        {mapPoint.notes ? (
          <Text variant="bodyMedium" numberOfLines={2}>
            {mapPoint.notes}
          </Text>
        ) : null}
        <WalkingDistance destination={mapPoint} />
      </ListRow>
    );
  }

  return (
    <List
      data={mapPoints}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('map.noMatches')} message={t('map.noMatchesMessage')} />
      }
      {...listProps}
    />
  );
}
