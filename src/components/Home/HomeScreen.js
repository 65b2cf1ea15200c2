import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBanners } from './components/AlertBanners.js';
import { EmergencyButton } from './components/EmergencyButton.js';
import { HomeBar } from './components/HomeBar.js';
import { RefusedEntryNotices } from './components/RefusedEntryNotices.js';
import { TileGrid } from './components/TileGrid.js';
import { refreshAlerts } from '../../state/alerts/actions.js';
import { isPushUnavailableAtom } from '../../state/alerts/selectors.js';
import { confirmCall, startPoliceCountdown } from '../../state/calls/actions.js';
import { localPoliceContactAtom } from '../../state/calls/selectors.js';
import { permissionsAtom } from '../../state/permissions/atoms.js';
import { visitedCampusAtom } from '../../state/position/selectors.js';
import { saveProfile } from '../../state/profile/actions.js';
import { SPACING } from '../../styles/theme.js';
import { ClosingNotices } from '../Alerts/ClosingNotices.js';
import { OutdatedAlertsNotice } from '../Alerts/OutdatedAlertsNotice.js';
import { WalkBanner } from '../FriendWalk/WalkBanner.js';
import { HelpRequestBanner } from '../Help/HelpRequestBanner.js';
import { QuietNotice } from '../Help/QuietNotice.js';
import { RollCallBanners } from '../RollCall/RollCallBanners.js';
import { TimerBanner } from '../SafetyTimer/TimerBanner.js';
import { DeletionNotice } from '../Settings/DeletionNotice.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { NotificationsNotice } from '../ui/NotificationsNotice.js';
import { Screen } from '../ui/Screen.js';

// The height of HomeBar and of the first row of tiles, with the spacing around them.
const BAR_AND_TILE_HEIGHT = 192;

function CampusSwitchOffer() {
  const { t } = useTranslation();
  const store = useStore();
  const campus = useAtomValue(visitedCampusAtom);
  const localPolice = useAtomValue(localPoliceContactAtom);
  const [declinedCampusId, setDeclinedCampusId] = useState(null);
  usePositionWatch();

  if (!campus || campus.id === declinedCampusId) {
    return null;
  }
  return (
    <Notice
      icon="map-marker-radius"
      title={t('home.switchOffer.title', { campusName: campus.name })}
      message={t('home.switchOffer.message')}
      actions={[
        {
          label: t('home.switchOffer.accept'),
          onPress: () => saveProfile(store, { campusId: campus.id }),
        },
        { label: t('common.notNow'), onPress: () => setDeclinedCampusId(campus.id) },
        localPolice && {
          label: t('call.callName', { name: localPolice.name }),
          icon: 'phone',
          onPress: () => confirmCall(store, localPolice),
        },
      ].filter(Boolean)}
    />
  );
}

function NoPushNotice() {
  const { t } = useTranslation();
  const isPushUnavailable = useAtomValue(isPushUnavailableAtom);
  // Without the permission, NotificationsNotice already shows an equivalent warning.
  const hasPermission = useAtomValue(permissionsAtom).notifications.status === 'granted';

  if (!isPushUnavailable || !hasPermission) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t('home.noPush.title')}
      message={t('home.noPush.message')}
    />
  );
}

function CallPoliceButton() {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <Button
      variant="outlined"
      tone="emergency"
      icon="phone"
      label={t('home.tiles.callPolice')}
      onPress={() => startPoliceCountdown(store)}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const safeAreaHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const [topSectionHeight, setTopSectionHeight] = useState(0);
  const isCallTileClipped = topSectionHeight + BAR_AND_TILE_HEIGHT > safeAreaHeight;

  return (
    <Screen
      header={<HomeBar />}
      footer={isCallTileClipped && <CallPoliceButton />}
      refreshControl={useRefreshControl(refreshAlerts)}>
      <View
        testID="homeTopSection"
        onLayout={({ nativeEvent }) => setTopSectionHeight(nativeEvent.layout.height)}
        style={styles.topSection}>
        {/* With large text, a banner would push the button out of view. */}
        {isCompact && <EmergencyButton />}
        <AlertBanners />
        {!isCompact && <EmergencyButton />}
        <HelpRequestBanner />
        <RollCallBanners />
        <ClosingNotices />
        <QuietNotice />
        <OutdatedAlertsNotice message={t('home.offline')} />
        <DeletionNotice />
        <WalkBanner />
        <TimerBanner />
        <CampusSwitchOffer />
        <NotificationsNotice />
        <NoPushNotice />
        <RefusedEntryNotices />
      </View>
      <TileGrid />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSection: { gap: SPACING.md },
});
