import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton.js';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}
