import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { QuietNotice } from './QuietNotice.js';
import { startQuietPeriod } from '../../state/quiet/actions.js';
import { isIncidentQuietAtom, quietUntilMsAtom } from '../../state/quiet/atoms.js';
import { ListRow } from '../ui/ListRow.js';

/** Offers a quiet period, explained by `note`, or shows the one in progress. */
export function QuietControl({ note }) {
  const { t } = useTranslation();
  const store = useStore();
  const isIncidentQuiet = useAtomValue(isIncidentQuietAtom);

  return useAtomValue(quietUntilMsAtom) === null && !isIncidentQuiet ? (
    <ListRow
      icon="volume-off"
      isTonal
      title={t('quiet.start')}
      description={note}
      onPress={() => startQuietPeriod(store)}
    />
  ) : (
    <QuietNotice />
  );
}
