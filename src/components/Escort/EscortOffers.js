// The ways to the escort form. Each is hidden on a campus that offers no escorts.
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { escortScheduleAtom } from '../../state/help/selectors.js';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/ListRow.js';

export function EscortOfferButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useAtomValue(escortScheduleAtom) && (
      <Button
        variant="text"
        label={t('escort.offer')}
        onPress={() => navigation.navigate('Escort')}
      />
    )
  );
}

export function EscortRow({ isTonal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useAtomValue(escortScheduleAtom) && (
      <ListRow
        icon="account-supervisor"
        isTonal={isTonal}
        title={t('escort.title')}
        description={t('escort.summary')}
        onPress={() => navigation.navigate('Escort')}
      />
    )
  );
}
