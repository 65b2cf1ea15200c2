import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { SPACING } from '../../styles/theme.js';
import {
  formatDistrictTime,
  formatSpans,
  formatWeekday,
  listOfficeDays,
} from '../../text/officeHoursFormat.js';
import { useNow } from '../hooks/useNow.js';

/** Lists the next seven days of `schedule`, which is `{officeHours, closedDates, timeZone}`. */
export function WeeklyHours({ schedule }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const now = useNow();

  function renderDay({ date, spans }, dayIndex) {
    const isToday = dayIndex === 0;
    const variant = isToday ? 'titleMedium' : 'bodyLarge';
    return (
      <View key={dayIndex} accessible style={styles.day}>
        <Text variant={variant} style={styles.weekday}>
          {isToday ? t('chat.hours.today') : formatWeekday(date, locale)}
        </Text>
        <Text variant={variant} style={styles.hours}>
          {formatSpans(spans, locale, t)}
        </Text>
      </View>
    );
  }

  return (
    <>
      {listOfficeDays(schedule, now).map(renderDay)}
      <Text variant="bodyMedium" color="secondaryText">
        {t('chat.hours.zoneNote', { time: formatDistrictTime(now, schedule.timeZone, locale) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  weekday: { flexGrow: 1, textTransform: 'capitalize' },
  hours: { flexShrink: 1 },
});
