import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { localeAtom } from '../../../state/profile/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { CATEGORY_ICONS } from '../tipAppearances.js';

export function TipRow({
  tip: { category, description, writtenAt },
  badges,
  children,
  ...rowProps
}) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={t(`tips.categories.${category}`)}
      description={formatDateTime(writtenAt, locale)}
      style={styles.row}
      {...rowProps}>
      <View style={styles.content}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {description}
        </Text>
        <View style={styles.badges}>{badges}</View>
        {children}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  content: { gap: SPACING.sm, marginTop: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
