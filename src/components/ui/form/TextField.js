import { countCharacters } from '@quadlight/common/text.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FieldError } from './FieldError.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { Text } from '../Text.js';

/**
 * The text input of the form field `name`. `maxLength` shows a character count and never cuts off
 * what was typed or pasted: the form's schema enforces the limit.
 */
export function TextField({ control, name, label, hint, maxLength, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text = value ?? '';
  const length = countCharacters(text);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="titleSmall" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={text}
        error={fieldState.invalid}
        maxFontSizeMultiplier={2}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
        contentStyle={inputProps.multiline && styles.multiline}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      <View style={styles.footer}>
        <View style={styles.message}>
          <FieldError message={fieldState.error?.message} />
          {hint && !fieldState.error && (
            <Text variant="bodyMedium" color="secondaryText">
              {hint}
            </Text>
          )}
        </View>
        {maxLength && (
          <Text
            variant="bodyMedium"
            color={length > maxLength ? 'emergency' : 'secondaryText'}
            aria-label={t('form.characterCountLabel', { length, maxLength })}>
            {t('form.characterCount', { length, maxLength })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.xs },
  label: { marginHorizontal: SPACING.xs },
  input: { backgroundColor: colors.surface },
  multiline: { minHeight: 120, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  outline: { borderRadius: RADIUS.field },
  footer: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: SPACING.xs },
  message: { flexGrow: 1, flexBasis: 160 },
}));
