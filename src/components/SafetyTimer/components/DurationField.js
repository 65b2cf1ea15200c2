import { MINUTE_MS } from '@quadlight/common/time.js';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateTimerPlan } from '../../../state/safetyTimer/actions.js';
import {
  plannedDurationMsAtom,
  suggestedDurationMsAtom,
} from '../../../state/safetyTimer/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { Chip } from '../../ui/Chip.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { Text } from '../../ui/Text.js';
import { formatTimerDuration } from '../timerText.js';

const COMMON_MINUTE_COUNTS = [30, 60];
const ALL_MINUTE_COUNTS = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];

export function DurationField() {
  const { t } = useTranslation();
  const store = useStore();
  const suggestedMs = useAtomValue(suggestedDurationMsAtom);
  const selectedMs = useAtomValue(plannedDurationMsAtom);
  const [isExpanded, setIsExpanded] = useState(false);
  const minuteCounts = isExpanded ? ALL_MINUTE_COUNTS : COMMON_MINUTE_COUNTS;
  const presetsMs = minuteCounts.map((minuteCount) => minuteCount * MINUTE_MS);
  const durationsMs = [...new Set([suggestedMs, selectedMs, ...presetsMs])].sort(
    (first, second) => first - second
  );
  const label = t('safetyTimer.setup.duration');

  return (
    <>
      <SectionHeader title={label} />
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {durationsMs.map((durationMs) => (
          <Chip
            key={durationMs}
            role="radio"
            label={formatTimerDuration(durationMs, t)}
            isChecked={durationMs === selectedMs}
            onPress={() => updateTimerPlan(store, { durationMs })}
          />
        ))}
        {!isExpanded && (
          <Chip label={t('safetyTimer.setup.otherDuration')} onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </>
  );
}

/** Repeats the choice beside the start button, because a small screen hides the field. */
export function DurationSummary() {
  const { t } = useTranslation();
  const duration = formatTimerDuration(useAtomValue(plannedDurationMsAtom), t);
  return (
    <Text variant="labelMedium" color="secondaryText" isCentered maxFontSizeMultiplier={1.5}>
      {t('safetyTimer.setup.durationSummary', { duration })}
    </Text>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
