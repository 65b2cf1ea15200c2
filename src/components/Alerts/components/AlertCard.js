import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { AlertBody } from './AlertBody.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { useServices } from '../../hooks/useServices.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { useAlertPresentation } from '../useAlertPresentation.js';

function AlertPhoto({ alert: { photoUrl, photoAltText } }) {
  const { t } = useTranslation();
  const { serverUrl } = useServices().config;
  const styles = useStyles('neutral');
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        tone="neutral"
        icon="image-off"
        title={t('alerts.photoFailed')}
        message={photoAltText}
        actions={[{ label: t('common.tryAgain'), onPress: () => setHasFailed(false) }]}
      />
    );
  }
  return (
    <>
      <Image
        role="img"
        alt={photoAltText}
        source={{ uri: `${serverUrl}${photoUrl}` }}
        resizeMode="contain"
        onError={() => setHasFailed(true)}
        style={styles.photo}
      />
      <Text aria-hidden variant="bodyMedium" color="secondaryText">
        {photoAltText}
      </Text>
    </>
  );
}

/** The full text of one alert. `isMuted` drops the color of instructions that no longer apply. */
export function AlertCard({ alert, isCurrent = false, isMuted }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const { title, label, icon, tone, campusNames, isUnconfirmed } = useAlertPresentation(alert);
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
        <View style={styles.body}>
          {isUnconfirmed && !isMuted && (
            <Notice tone="warning" icon="alert" message={t('alerts.unconfirmed.message')} />
          )}
          <AlertBody alert={alert} />
          {isCurrent && alert.photoUrl && <AlertPhoto key={alert.photoUrl} alert={alert} />}
        </View>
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
  body: { gap: SPACING.md, marginTop: SPACING.sm },
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.field,
    backgroundColor: tone.container,
  },
}));
