import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton, CallToggle } from './CallButton.js';
import { answerFakeCall, endFakeCall } from '../../../state/toolbox/actions.js';
import { SPACING } from '../../../styles/theme.js';

export function CallControls({ isAnswered }) {
  const { t } = useTranslation();
  const store = useStore();

  return (
    <View style={styles.controls}>
      {isAnswered && (
        <View style={styles.row}>
          <CallToggle icon="microphone-off" label={t('fakeCall.mute')} />
          <CallToggle icon="pause" label={t('fakeCall.hold')} />
          <CallToggle icon="volume-high" label={t('fakeCall.speaker')} />
        </View>
      )}
      <View style={styles.row}>
        <CallButton
          icon="phone-hangup"
          variant="end"
          label={isAnswered ? t('fakeCall.hangUp') : t('fakeCall.decline')}
          onPress={() => endFakeCall(store)}
        />
        {!isAnswered && (
          <CallButton
            icon="phone"
            variant="answer"
            label={t('fakeCall.answer')}
            onPress={() => answerFakeCall(store)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xxl, paddingBottom: SPACING.xxl },
  row: { flexDirection: 'row' },
});
