import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { getDestinationDistanceM } from '@quadlight/common/walks.js';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { freshPositionAtom } from '../../../state/position/selectors.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { endWalk } from '../../../state/walks/actions.js';
import { isFarFromDestination } from '../../../state/walks/rules.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { useWalkText } from '../useWalkText.js';

function EarlyArrivalSheet({ distanceM, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const distance = formatDistance(distanceM, useAtomValue(localeAtom));
  return (
    <ConfirmSheet
      {...useWalkText('earlyArrival', { distance })}
      action={{ label: t('walk.earlyArrival.confirm'), onPress: onConfirm }}
      cancelLabel={t('walk.cancel.keep')}
      onCancel={onCancel}
    />
  );
}

/** Requires confirmation far from `destination`, because the friend stops watching on an arrival. */
export function ArriveButton({ destination }) {
  const { t } = useTranslation();
  const store = useStore();
  const [unconfirmedDistanceM, setUnconfirmedDistanceM] = useState(null);
  const reportArrival = () => endWalk(store, 'arrive');

  function handlePress() {
    const position = store.get(freshPositionAtom);
    if (position && isFarFromDestination(position, destination)) {
      setUnconfirmedDistanceM(getDestinationDistanceM(position, destination));
    } else {
      reportArrival();
    }
  }

  return (
    <>
      <Button icon="check" label={t('walk.arrive')} onPress={handlePress} />
      {unconfirmedDistanceM !== null && (
        <EarlyArrivalSheet
          distanceM={unconfirmedDistanceM}
          onConfirm={reportArrival}
          onCancel={() => setUnconfirmedDistanceM(null)}
        />
      )}
    </>
  );
}
