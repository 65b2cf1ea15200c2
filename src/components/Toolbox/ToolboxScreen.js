import { formatMinutesAndSeconds } from '@quadlight/common/durationFormat.js';
import { getElapsedMs, SECOND_MS } from '@quadlight/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolCard } from './components/ToolCard.js';
import { cancelScheduledFakeCall, startSiren, turnOnLight } from '../../state/toolbox/actions.js';
import { scheduledFakeCallAtom } from '../../state/toolbox/atoms.js';
import { SPACING } from '../../styles/theme.js';
import { EscortRow } from '../Escort/EscortOffers.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { useNow } from '../hooks/useNow.js';
import { ListRow } from '../ui/ListRow.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';

const TOOL_CARDS = [
  { textKey: 'flashlight', icon: 'flashlight', screen: 'Flashlight', startAction: turnOnLight },
  {
    textKey: 'alarm',
    icon: 'bullhorn',
    tone: 'emergency',
    screen: 'Alarm',
    startAction: startSiren,
  },
];

function ScheduledCallNotice({ call: { callerName, ringsAt } }) {
  const { t } = useTranslation();
  const store = useStore();
  const remainingMs = getElapsedMs(useNow(SECOND_MS), ringsAt);
  return (
    <Notice
      icon="phone-clock"
      title={t('fakeCall.scheduledTitle', { callerName })}
      message={t('fakeCall.ringsIn', { duration: formatMinutesAndSeconds(remainingMs) })}
      actions={[{ label: t('fakeCall.cancel'), onPress: () => cancelScheduledFakeCall(store) }]}
    />
  );
}

function ToolRow({ textKey, icon, screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`${textKey}.title`)}
      description={t(`${textKey}.summary`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export function ToolboxScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const scheduledCall = useAtomValue(scheduledFakeCallAtom);

  return (
    <Screen title={t('toolbox.title')}>
      <View style={[styles.cards, !isCompact && styles.row]}>
        {TOOL_CARDS.map((card) => (
          <ToolCard key={card.screen} {...card} style={!isCompact && styles.column} />
        ))}
      </View>
      <ToolRow textKey="safetyTimer" icon="timer-outline" screen="SafetyTimer" />
      <EscortRow />
      {scheduledCall ? (
        <ScheduledCallNotice call={scheduledCall} />
      ) : (
        <ToolRow textKey="fakeCall" icon="phone-incoming" screen="FakeCall" />
      )}
      <ToolRow textKey="guides" icon="book-open-variant" screen="Guides" />
      <SectionHeader title={t('toolbox.shortcuts')} />
      <ToolRow textKey="parkingSpot" icon="car" screen="ParkingSpot" />
      <ToolRow textKey="shareLocation" icon="map-marker-radius" screen="ShareLocation" />
      <ToolRow textKey="imOk" icon="check-circle" screen="ImOk" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
