import { formatMinutesAndSeconds } from '@quadlight/common/durationFormat.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CallControls } from './components/CallControls.js';
import { CALL_COLORS, CallText } from './components/CallText.js';
import { endFakeCall } from '../../state/toolbox/actions.js';
import { activeFakeCallAtom } from '../../state/toolbox/atoms.js';
import { SPACING } from '../../styles/theme.js';
import { useNow } from '../hooks/useNow.js';
import { useScreenKeptOn } from '../hooks/useScreenKeptOn.js';

function CallTimer({ answeredAt }) {
  return (
    <CallText role="timer" variant="status">
      {formatMinutesAndSeconds(useNow(SECOND_MS) - answeredAt)}
    </CallText>
  );
}

function Caller({ call: { callerName, answeredAt } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.caller}>
      <Icon source="account-circle" size={112} color={CALL_COLORS.secondaryText} />
      <CallText role="heading" variant="name" numberOfLines={2}>
        {callerName}
      </CallText>
      {answeredAt ? (
        <CallTimer answeredAt={answeredAt} />
      ) : (
        <CallText variant="status">{t('fakeCall.incoming')}</CallText>
      )}
    </View>
  );
}

export function IncomingCallScreen({ navigation }) {
  const store = useStore();
  const call = useAtomValue(activeFakeCallAtom);
  const isFocused = useIsFocused();

  useScreenKeptOn(Boolean(call));
  useEffect(() => {
    Keyboard.dismiss();
    return () => endFakeCall(store);
  }, [store]);
  useEffect(() => {
    if (!call && isFocused) {
      navigation.goBack();
    }
  }, [call, isFocused, navigation]);

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {call && <Caller call={call} />}
      {call && <CallControls isAnswered={call.answeredAt !== null} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SPACING.lg, backgroundColor: CALL_COLORS.background },
  caller: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
