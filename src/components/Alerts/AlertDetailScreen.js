import {
  getThreadStatus,
  isClosingKind,
  isUrgentAlert,
  selectActiveThreads,
} from '@quadlight/common/alerts.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { AlertBanner } from './AlertBanner.js';
import { AlertMapCard } from './AlertMap.js';
import { OutdatedAlertsNotice } from './OutdatedAlertsNotice.js';
import { AlertCard } from './components/AlertCard.js';
import { refreshAlerts } from '../../state/alerts/actions.js';
import { alertSyncStatusAtom } from '../../state/alerts/atoms.js';
import { findThread } from '../../state/alerts/rules.js';
import { alertThreadsAtom, areAlertsOutdatedAtom } from '../../state/alerts/selectors.js';
import { confirmCall, startPoliceCountdown } from '../../state/calls/actions.js';
import { localPoliceContactAtom } from '../../state/calls/selectors.js';
import { translatedGuidesAtom } from '../../state/directory/selectors.js';
import { startHelpCountdown } from '../../state/help/actions.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { openTipForAlert } from '../../state/tips/draft.js';
import { formatDateTime } from '../../text/timeFormat.js';
import { ContactRow } from '../Emergency/ContactRow.js';
import { QuietControl } from '../Help/QuietControl.js';
import { useNow } from '../hooks/useNow.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/ListRow.js';
import { MissingContent } from '../ui/MissingContent.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';

function isActiveEmergency(thread, now) {
  return getThreadStatus(thread, now) === 'active' && thread.current.severity === 'emergency';
}

function HelpButton() {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <Button
      tone="emergency"
      icon="message-alert"
      label={t('alerts.needHelp')}
      onPress={() => startHelpCountdown(store)}
    />
  );
}

function CallActions() {
  const { t } = useTranslation();
  const store = useStore();
  const localPolice = useAtomValue(localPoliceContactAtom);

  return (
    <>
      <ListRow
        icon="phone"
        tone="emergency"
        title={t('call.callPolice')}
        onPress={() => startPoliceCountdown(store)}
      />
      {localPolice && (
        <ContactRow contact={localPolice} onPress={() => confirmCall(store, localPolice)} />
      )}
    </>
  );
}

function ShelterActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <QuietControl note={t('quiet.summary')} />
      <ListRow
        icon="check-circle"
        tone="success"
        isTonal
        title={t('alerts.tellSomeone')}
        onPress={() => navigation.navigate('ImOk')}
      />
    </>
  );
}

function TipRow({ alertId }) {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <ListRow
      icon="message-alert"
      title={t('alerts.tip.start')}
      description={t('alerts.tip.summary')}
      onPress={() => openTipForAlert(store, alertId)}
    />
  );
}

function GuideRow({ guideId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guide = useAtomValue(translatedGuidesAtom).find(({ id }) => id === guideId);
  return (
    guide && (
      <ListRow
        icon="book-open-variant"
        isTonal
        title={guide.title}
        description={t('alerts.readGuide')}
        onPress={() => navigation.navigate('Guide', { guideId })}
      />
    )
  );
}

/** Marks a drill or a test. It rules out a real emergency only if the phone would know of one. */
function ModeNotice({ mode }) {
  const { t } = useTranslation();
  const now = useNow();
  const areAlertsOutdated = useAtomValue(areAlertsOutdatedAtom);
  const realAlerts = selectActiveThreads(useAtomValue(alertThreadsAtom), now)
    .map((thread) => thread.current)
    .filter(isUrgentAlert);
  const hasRealAlert = realAlerts.length > 0;
  const isOnlyDrill = mode === 'drill' && !hasRealAlert && !areAlertsOutdated;

  return (
    <>
      {realAlerts.map((alert) => (
        <AlertBanner key={alert.id} alert={alert} now={now} />
      ))}
      <Notice
        icon="information"
        title={t(`alerts.modeNotices.${isOnlyDrill ? 'onlyDrill' : mode}`)}
        message={hasRealAlert && t('alerts.modeNotices.realAlert', { count: realAlerts.length })}
      />
    </>
  );
}

function ThreadDetail({ thread, now }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const status = getThreadStatus(thread, now);
  const { current } = thread;
  const earlierAlerts = thread.alerts.filter((alert) => alert !== current);
  // Information about a crime is still of use after its warning has expired.
  const isWarning = current.severity === 'warning' && !isClosingKind(current.kind);

  return (
    <>
      {current.mode !== 'live' && <ModeNotice mode={current.mode} />}
      {status === 'expired' && (
        <Notice
          tone="neutral"
          icon="clock-outline"
          message={t('alerts.expiredAt', { time: formatDateTime(current.expiresAt, locale) })}
        />
      )}
      <AlertCard alert={current} isCurrent isMuted={status === 'expired'} />
      {isActiveEmergency(thread, now) && <CallActions />}
      {isWarning && <TipRow alertId={current.id} />}
      {status === 'active' && <AlertMapCard alert={current} />}
      {status === 'active' && <GuideRow guideId={current.guideId} />}
      {isActiveEmergency(thread, now) && <ShelterActions />}
      {status === 'active' && <OutdatedAlertsNotice />}
      {earlierAlerts.length > 0 && <SectionHeader title={t('alerts.earlier')} />}
      {earlierAlerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} isMuted />
      ))}
    </>
  );
}

/** Shows the whole thread of `alertId`, so that an old notification opens the latest update. */
export function AlertDetailScreen({ route }) {
  const { t } = useTranslation();
  const thread = findThread(useAtomValue(alertThreadsAtom), route.params.alertId);
  const now = useNow();

  return (
    <Screen
      title={t('alerts.detailTitle')}
      footer={thread && isActiveEmergency(thread, now) && <HelpButton />}
      refreshControl={useRefreshControl(refreshAlerts)}>
      {thread ? (
        <ThreadDetail thread={thread} now={now} />
      ) : (
        <MissingContent
          statusAtom={alertSyncStatusAtom}
          syncAction={refreshAlerts}
          textKey="alerts.missingAlert"
          icon="bell-outline"
        />
      )}
    </Screen>
  );
}
