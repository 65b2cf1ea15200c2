import { View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { ListRow } from './ListRow.js';
import { createStylesHook, SPACING } from '../../styles/theme.js';

/** A single choice among `options`, each `{value, title, description?, icon?}`. */
export function RadioList({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(({ value: optionValue, ...rowProps }) => {
        const isChecked = optionValue === value;
        return (
          <ListRow
            key={optionValue}
            role="radio"
            aria-checked={isChecked}
            isTonal={!isChecked}
            style={isChecked && styles.checked}
            onPress={() => onChange(optionValue)}
            trailing={
              <Icon
                source={isChecked ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isChecked ? colors.primary : colors.outline}
              />
            }
            {...rowProps}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACING.sm },
  checked: { borderColor: colors.primary, backgroundColor: colors.infoContainer },
}));
