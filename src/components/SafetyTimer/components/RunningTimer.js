import { TIMER_EXTENSION_MS } from '@quadlight/common/safetyTimers.js';
import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing.js';
import { TimerWarnings } from './TimerWarnings.js';
import { startHelpCountdown } from '../../../state/help/actions.js';
import { endTimer, extendTimer } from '../../../state/safetyTimer/actions.js';
import { isWalkActivity } from '../../../state/safetyTimer/rules.js';
import { openWalkingDirections } from '../../../state/ui/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsShortWindow } from '../../hooks/useIsCompact.js';
import { Button } from '../../ui/Button.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { WalkingDistance } from '../../ui/map/WalkingDistance.js';
import { ACTIVITY_ICONS } from '../appearances.js';
import { describePlace, formatCountdown, formatTimerDuration } from '../timerText.js';
import { useTimerStatus } from '../useTimerStatus.js';

const WORK_EXTENSION_MS = 30 * MINUTE_MS;

/** In a short window the status comes first, because the ring would push it out of view. */
function Countdown({ timer }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { remainingMs, deadlineText, notice } = useTimerStatus(timer);
  const clampedMs = Math.max(0, Math.min(remainingMs, timer.durationMs));
  const remainingText = t('safetyTimer.remaining', { duration: formatTimerDuration(clampedMs, t) });
  useAnnouncement(`${notice.title}. ${deadlineText}`);

  return (
    <>
      {isShortWindow && <Notice {...notice} />}
      <ProgressRing
        accessible
        role="timer"
        aria-label={`${remainingText}. ${deadlineText}`}
        fraction={clampedMs / timer.durationMs}>
        <Text
          variant={clampedMs < HOUR_MS ? 'displayLarge' : 'displayMedium'}
          maxFontSizeMultiplier={1}
          style={styles.digits}>
          {formatCountdown(clampedMs)}
        </Text>
        <Text variant="bodyMedium" color="secondaryText" isCentered maxFontSizeMultiplier={1.5}>
          {deadlineText}
        </Text>
      </ProgressRing>
      {!isShortWindow && <Notice {...notice} />}
    </>
  );
}

function ActivityRow({ timer: { activity, place, room } }) {
  const { t } = useTranslation();
  const store = useStore();
  const destination = isWalkActivity(activity) ? place : null;
  return (
    <ListRow
      isTonal
      icon={ACTIVITY_ICONS[activity]}
      title={t(`safetyTimer.activities.${activity}.title`)}
      description={[place && describePlace(activity, place, t), room].filter(Boolean).join(' · ')}
      trailing={
        destination && (
          <IconButton
            icon="map-outline"
            color="info"
            label={t('safetyTimer.directions')}
            onPress={() => openWalkingDirections(store, destination)}
          />
        )
      }>
      {destination && <WalkingDistance destination={destination} />}
    </ListRow>
  );
}

export function RunningTimer({ timer }) {
  const { t } = useTranslation();
  const store = useStore();
  const [runExtension, isExtending] = useAsyncAction(extendTimer);
  const extensionMs = timer.activity === 'work' ? WORK_EXTENSION_MS : TIMER_EXTENSION_MS;

  const footer = (
    <>
      <Button icon="check" label={t('safetyTimer.end')} onPress={() => endTimer(store)} />
      <View style={styles.buttonRow}>
        <Button
          variant="outlined"
          label={t('safetyTimer.extend', { duration: formatTimerDuration(extensionMs, t) })}
          isLoading={isExtending}
          onPress={() => runExtension(extensionMs)}
          style={styles.button}
        />
        <Button
          tone="emergency"
          icon="message-alert"
          label={t('safetyTimer.getHelp')}
          onPress={() => startHelpCountdown(store)}
          style={styles.button}
        />
      </View>
    </>
  );
  return (
    <Screen title={t('safetyTimer.title')} footer={footer}>
      <Countdown timer={timer} />
      <ConnectionNotice message={t('safetyTimer.offline')} />
      <TimerWarnings activity={timer.activity} />
      {timer.activity && <ActivityRow timer={timer} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
