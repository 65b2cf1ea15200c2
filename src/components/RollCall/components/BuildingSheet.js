import { isAlertForCampuses } from '@quadlight/common/alerts.js';
import { getRemainingDistanceM } from '@quadlight/common/footprints.js';
import { useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { mapPointsAtom } from '../../../state/directory/selectors.js';
import { knownPositionAtom } from '../../../state/position/selectors.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { RadioList } from '../../ui/RadioList.js';
import { TextField } from '../../ui/form/TextField.js';
import { useMapPointSearch } from '../../ui/map/useMapPointSearch.js';

const MAX_OPTION_COUNT = 20;

/** Nearest first. The position is read once, so that a new fix moves no row under a finger. */
function useBuildings(alert) {
  const store = useStore();
  const mapPoints = useAtomValue(mapPointsAtom);

  return useMemo(() => {
    const position = store.get(knownPositionAtom);
    return mapPoints
      .filter(
        ({ type, campusId }) =>
          type === 'building' && (!alert || isAlertForCampuses(alert, [campusId]))
      )
      .map((building) => ({
        ...building,
        distanceM: position ? getRemainingDistanceM(position, building) : 0,
      }))
      .sort(
        (first, second) =>
          first.distanceM - second.distanceM || first.name.localeCompare(second.name)
      );
  }, [store, mapPoints, alert]);
}

/** Offers the buildings of the campuses of `alert`, or of every campus without one. */
export function BuildingSheet({ alert, buildingId, onChange, onClose }) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' });
  const buildings = useBuildings(alert);
  const matches = useMapPointSearch(buildings, query);
  const options = (query.trim() ? matches : buildings)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ id, name }) => ({ value: id, title: name }));

  return (
    <ModalSheet title={t('rollCall.building.title')} onClose={onClose}>
      <TextField
        control={control}
        name="query"
        label={t('rollCall.building.search')}
        autoCorrect={false}
      />
      <RadioList
        label={t('rollCall.building.title')}
        options={[...options, { value: null, title: t('rollCall.building.unlisted') }]}
        value={buildingId}
        onChange={onChange}
      />
    </ModalSheet>
  );
}
