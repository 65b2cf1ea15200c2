import { useTranslation } from 'react-i18next';

import { AlertBanners } from './components/AlertBanners.js';
import { CampusSwitchOffer } from './components/CampusSwitchOffer.js';
import { EmergencyButton } from './components/EmergencyButton.js';
import { HomeBar } from './components/HomeBar.js';
import { NoPushNotice } from './components/NoPushNotice.js';
import { NotificationsNotice } from './components/NotificationsNotice.js';
import { RefusedEntryNotices } from './components/RefusedEntryNotices.js';
import { TileGrid } from './components/TileGrid.js';
import { refreshAlerts } from '../../state/alerts/actions.js';
import { WalkBanner } from '../FriendWalk/WalkBanner.js';
import { HelpRequestBanner } from '../Help/HelpRequestBanner.js';
import { QuietNotice } from '../Help/QuietNotice.js';
import { DeletionNotice } from '../Settings/DeletionNotice.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { ConnectionNotice } from '../ui/ConnectionNotice.js';
import { Screen } from '../ui/Screen.js';

export function HomeScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Screen header={<HomeBar />} refreshControl={useRefreshControl(refreshAlerts)}>
      {/* With large text, a banner would push the button out of view. */}
      {isCompact && <EmergencyButton />}
      <AlertBanners />
      {!isCompact && <EmergencyButton />}
      <HelpRequestBanner />
      <QuietNotice />
      <ConnectionNotice message={t('home.offline')} />
      <DeletionNotice />
      <WalkBanner />
      <CampusSwitchOffer />
      <NotificationsNotice />
      <NoPushNotice />
      <RefusedEntryNotices />
      <TileGrid />
    </Screen>
  );
}
