import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import {
  storedTilesAtom,
  tileDownloadPercentAtom,
  tileSyncStatusAtom,
} from '../../../state/directory/atoms.js';
import { campusIdAtom } from '../../../state/profile/selectors.js';
import { Chip } from '../../ui/Chip.js';

/** Says whether the map of `campusId` works offline. It is absent while all is well. */
export function OfflineMapStatus({ campusId }) {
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
