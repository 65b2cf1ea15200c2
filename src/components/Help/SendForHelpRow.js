import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { startHelpCountdown } from '../../state/help/actions.js';
import { isLocationGrantedAtom } from '../../state/position/selectors.js';
import { ListRow } from '../ui/ListRow.js';

export function SendForHelpRow({ title }) {
  const { t } = useTranslation();
  const store = useStore();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);

  return (
    <ListRow
      icon="message-alert"
      tone="emergency"
      title={title}
      description={isLocationGranted ? t('help.summary.located') : t('help.summary.unlocated')}
      onPress={() => startHelpCountdown(store)}
    />
  );
}
