import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { localeAtom } from '../../../state/profile/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { Badge } from '../../ui/Badge.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { useAlertPresentation } from '../useAlertPresentation.js';

export const ThreadRow = memo(function ThreadRow({ thread: { current, alerts }, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useAtomValue(localeAtom);
  const { title, body, label, icon, tone, otherCampusNames } = useAlertPresentation(current);
  const rowTone = status === 'expired' ? 'neutral' : tone;

  return (
    <ListRow
      icon={icon}
      tone={rowTone}
      isTonal={status !== 'active'}
      title={title}
      description={formatDateTime(current.sentAt, locale)}
      onPress={() => navigation.navigate('AlertDetail', { alertId: current.id })}
      style={styles.row}>
      <Text variant="bodyMedium" numberOfLines={2} style={styles.body}>
        {body}
      </Text>
      <View style={styles.badges}>
        <Badge tone={rowTone} label={label} />
        {status === 'expired' && <Badge label={t('alerts.expired')} />}
        {otherCampusNames !== '' && <Badge label={otherCampusNames} />}
        {alerts.length > 1 && <Badge label={t('alerts.messageCount', { count: alerts.length })} />}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  body: { marginTop: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.sm },
});
