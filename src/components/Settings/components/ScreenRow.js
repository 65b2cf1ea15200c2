import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from './SettingsRow.js';

/** A SettingsRow that opens `screen`. `textKey` has `title` and `summary`. */
export function ScreenRow({ screen, textKey, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      title={t(`${textKey}.title`)}
      description={t(`${textKey}.summary`)}
      onPress={() => navigation.navigate(screen)}
      {...rowProps}
    />
  );
}
