import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { Button } from '../Button.js';

export function SaveCheckbox({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'recipient.shouldSave' }).field;
  return (
    <Button
      role="checkbox"
      aria-checked={value}
      variant="text"
      icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t('recipients.saveForLater')}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xs },
});
