import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { localeAtom } from '../../../state/profile/selectors.js';
import { createStylesHook, SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { useAlertPresentation } from '../useAlertPresentation.js';

/** The full text of one alert. `isMuted` drops the color of instructions that no longer apply. */
export function AlertCard({ alert, isCurrent = false, isMuted }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const { title, body, label, icon, tone, campusNames } = useAlertPresentation(alert);
  const styles = useStyles(isMuted ? 'neutral' : tone);
  const labelStyle = isMuted ? styles.mutedLabel : styles.label;

  return (
    <Card style={styles.card}>
      <View style={[styles.header, isMuted && styles.mutedHeader]}>
        <Icon source={icon} size={22} color={labelStyle.color} />
        <Text variant="titleMedium" style={labelStyle}>
          {label}
        </Text>
      </View>
      <View style={styles.content}>
        <Text role="heading" variant={isCurrent ? 'headlineSmall' : 'titleMedium'} selectable>
          {title}
        </Text>
        <Text variant="bodyMedium" color="secondaryText">
          {[formatDateTime(alert.sentAt, locale), campusNames].filter(Boolean).join(' · ')}
        </Text>
        <Text selectable style={styles.body}>
          {body}
        </Text>
        {alert.isTruncated && (
          <Notice
            tone="neutral"
            title={t('alerts.truncated.title')}
            message={t('alerts.truncated.message')}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: tone.fill,
  },
  mutedHeader: { paddingVertical: SPACING.sm, backgroundColor: tone.container },
  label: { flex: 1, color: tone.onFill },
  mutedLabel: { flex: 1, color: tone.accent },
  content: { gap: SPACING.xs, padding: SPACING.lg },
  body: { marginTop: SPACING.sm },
}));
