import { MINUTE_MS } from '@quadlight/common/time.js';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { localeAtom } from '../../../state/profile/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { formatSpans, formatTimeZone, listOfficeDays } from '../../../text/officeHoursFormat.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useNow } from '../../hooks/useNow.js';
import { Badge } from '../../ui/Badge.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { WeeklyHours } from '../../ui/WeeklyHours.js';

const STATUS_TONES = { open: 'success', closed: 'warning', unknown: 'neutral' };

/** Shows `status` and today's office hours. A press opens the weekly schedule. */
export function OfficeHoursButton({ district, status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useAtomValue(localeAtom);
  const now = useNow(MINUTE_MS);
  const isCompact = useIsCompact();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [{ spans }] = listOfficeDays(district, now);
  const hours = formatSpans(spans, locale, t);
  const timeZone = formatTimeZone(now, district.timeZone, locale);
  const summary =
    spans.length > 0 ? t('chat.hours.summary', { hours, timeZone }) : t('chat.hours.showWeek');

  return (
    <>
      <Touchable
        accessibilityHint={t('chat.hours.showWeek')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <View style={styles.summary}>
          <Badge tone={STATUS_TONES[status]} label={t(`chat.hours.statuses.${status}`)} />
          {!isCompact && (
            <Text variant="bodyMedium" color="secondaryText" style={styles.hours}>
              {summary}
            </Text>
          )}
        </View>
        <Icon source="chevron-down" size={22} color={colors.secondaryText} />
      </Touchable>
      {isSheetOpen && (
        <ModalSheet title={t('chat.hours.title')} onClose={() => setIsSheetOpen(false)}>
          <WeeklyHours schedule={district} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  hours: { flexShrink: 1 },
});
