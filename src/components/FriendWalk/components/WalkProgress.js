import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatMinutesAndSeconds } from '@quadlight/common/durationFormat.js';
import { getWalkingMinuteCount } from '@quadlight/common/geometry.js';
import { getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { getDestinationDistanceM } from '@quadlight/common/walks.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usablePositionAtom } from '../../../state/position/selectors.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { walkAtom } from '../../../state/walks/atoms.js';
import { SPACING } from '../../../styles/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { Text } from '../../ui/Text.js';

/** `value` is null while it is unknown. */
function Statistic({ value, label }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={`${value ?? t('walk.progress.unknown')} ${label}`}
      style={styles.statistic}>
      <Text variant="headlineSmall" style={styles.value}>
        {value ?? '–'}
      </Text>
      <Text variant="bodyMedium" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

function formatEstimate(distanceM, t) {
  const minuteCount = getWalkingMinuteCount(distanceM);
  return t('walk.progress.minutes', { minuteCount });
}

function RemainingStatistics({ destination }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const position = useAtomValue(usablePositionAtom);
  const distanceM = position && getDestinationDistanceM(position, destination);
  return (
    <>
      <Statistic
        value={position && formatDistance(distanceM, locale)}
        label={t('walk.progress.distance')}
      />
      <Statistic
        value={position && formatEstimate(distanceM, t)}
        label={t('walk.progress.estimate')}
      />
    </>
  );
}

function ElapsedStatistic() {
  const { t } = useTranslation();
  const walk = useAtomValue(walkAtom);
  const elapsedMs = getServerTimeAgeMs(walk.startedAt, useNow(SECOND_MS), walk.clockOffsetMs);
  return (
    <Statistic value={formatMinutesAndSeconds(elapsedMs)} label={t('walk.progress.elapsed')} />
  );
}

export function WalkProgress({ destination }) {
  return (
    <View style={styles.row}>
      <RemainingStatistics destination={destination} />
      <ElapsedStatistic />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: { flexGrow: 1, minWidth: 80 },
  value: { fontVariant: ['tabular-nums'] },
});
