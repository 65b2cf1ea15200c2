import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button.js';

export function TimerOfferButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      icon="timer-outline"
      label={t('safetyTimer.offer')}
      onPress={() => navigation.navigate('SafetyTimer')}
    />
  );
}
