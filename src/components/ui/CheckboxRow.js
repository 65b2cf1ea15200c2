import { Icon, useTheme } from 'react-native-paper';

import { ListRow } from './ListRow.js';

export function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      isTonal={!isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          source={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? colors.primary : colors.outline}
        />
      }
      {...rowProps}
    />
  );
}
