import { HELP_KIND_TRAITS } from '@quadlight/common/helpRequestKinds.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { QuietControl } from './QuietControl.js';
import { SendForHelpRow } from './SendForHelp.js';
import { CancelRequestButton } from './components/CancelRequestButton.js';
import { EmergencyNumberOffer } from './components/EmergencyNumberOffer.js';
import { EndedRequestActions, UndeliveredInputNotice } from './components/EndedRequest.js';
import { EscortDetails } from './components/EscortDetails.js';
import { LocationSharing } from './components/LocationSharing.js';
import { QuickAnswers } from './components/QuickAnswers.js';
import { StatusLine } from './components/StatusLine.js';
import { UnseenEmergencyBar, useUnseenEmergency } from './components/UnseenEmergencyBar.js';
import { isNetworkOnlineAtom } from '../../state/connection/atoms.js';
import { startHelpCountdown, submitHelpRequest } from '../../state/help/actions.js';
import { HELP_CONVERSATION_KEY, helpRequestAtom } from '../../state/help/atoms.js';
import { getHelpStatus, isRequestActive } from '../../state/help/rules.js';
import {
  canAnswerAfterCancellationAtom,
  hasHelpMessagesAtom,
  isHelpContactLostAtom,
  isSubmissionQueuedAtom,
  wasLastOffCampusAtom,
} from '../../state/help/selectors.js';
import { createStylesHook, SPACING } from '../../styles/theme.js';
import { ClosingNotices } from '../Alerts/ClosingNotices.js';
import { AlertBanners } from '../Home/components/AlertBanners.js';
import { InlineToast } from '../Root/Toast.js';
import { ExpiredTimerNotice } from '../SafetyTimer/ExpiredTimerNotice.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useNow } from '../hooks/useNow.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Notice } from '../ui/Notice.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';
import { TrackingNotice } from '../ui/TrackingNotice.js';
import { MessageInput } from '../ui/chat/MessageInput.js';
import { MessageThread } from '../ui/chat/MessageThread.js';
import { TypingIndicator } from '../ui/chat/TypingIndicator.js';

// `shouldOfferEmergencyNumber` is set for statuses in which dispatch may not see the request.
const STATUS_PRESENTATIONS = {
  sending: { icon: 'send', tone: 'info' },
  unreachable: { icon: 'cloud-off-outline', tone: 'warning', shouldOfferEmergencyNumber: true },
  failed: { icon: 'alert-circle', tone: 'warning', shouldOfferEmergencyNumber: true },
  waiting: { icon: 'timer-sand', tone: 'info' },
  noConsole: { icon: 'account-off', tone: 'warning', shouldOfferEmergencyNumber: true },
  unanswered: { icon: 'clock-alert', tone: 'warning', shouldOfferEmergencyNumber: true },
  acknowledged: { icon: 'account-check', tone: 'success' },
  enRoute: { icon: 'run-fast', tone: 'success' },
  onScene: { icon: 'police-badge', tone: 'success' },
  changeWaiting: { icon: 'timer-sand', tone: 'info' },
  changeNoConsole: { icon: 'account-off', tone: 'warning', shouldOfferEmergencyNumber: true },
  changeUnanswered: { icon: 'clock-alert', tone: 'warning', shouldOfferEmergencyNumber: true },
  cancelling: { icon: 'clock-outline', tone: 'neutral' },
  cancellationUnseen: { icon: 'timer-sand', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  resolved: { icon: 'check-circle', tone: 'neutral' },
};

const STATUS_MIN_HEIGHT = 72;

/** Returns `{status, icon, tone, isOutdated, shouldOfferEmergencyNumber}` for `request`. */
export function useHelpStatus(request) {
  const now = useNow(SECOND_MS);
  const isQueued = useAtomValue(isSubmissionQueuedAtom);
  const isOnline = useAtomValue(isNetworkOnlineAtom);
  const isContactLost = useAtomValue(isHelpContactLostAtom);
  const status = getHelpStatus(request, { now, isQueued, isOnline });
  const isOutdated = isContactLost && isRequestActive(request) && request.record !== null;
  const { icon, tone, shouldOfferEmergencyNumber = isOutdated } = STATUS_PRESENTATIONS[status];

  return { status, icon, tone, isOutdated, shouldOfferEmergencyNumber };
}

function StatusCard({ kind, status, icon, tone, isOutdated }) {
  const { t } = useTranslation();
  const store = useStore();
  const title = t(`help.statuses.${status}.title`, { context: kind });
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => submitHelpRequest(store, kind),
  };
  useAnnouncement(title);
  useAnnouncement(isOutdated && t('help.outdated'));

  return (
    <Notice icon={icon} tone={tone} actions={status === 'failed' ? [retryAction] : []}>
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      <Text variant="bodyMedium" color={isOutdated ? 'warning' : 'text'}>
        {isOutdated ? t('help.outdated') : t(`help.statuses.${status}.message`, { context: kind })}
      </Text>
    </Notice>
  );
}

/** Keeps an officer's status in view while the status card is about an unseen update. */
function ResponseNotice({ kind, status }) {
  const { t } = useTranslation();
  const title = t(`help.statuses.${status}.title`, { context: kind });
  return <Notice {...STATUS_PRESENTATIONS[status]} title={title} />;
}

function StatusPillBar({ request }) {
  const { t } = useTranslation();
  const { status, isOutdated } = useHelpStatus(request);
  const title = isOutdated
    ? t('common.notConnected')
    : t(`help.statuses.${status}.title`, { context: request.kind });
  return <PillBar title={title} />;
}

/** Shows the status, details and actions of `request`, most urgent first. */
function RequestPanel({ request, actions, barAlertId, style, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { shouldOfferEmergencyNumber, ...presentation } = useHelpStatus(request);
  const { kind, record } = request;
  const { isUrgent, isQuiet, isTracked } = HELP_KIND_TRAITS[kind];
  const isOffCampus = useAtomValue(wasLastOffCampusAtom);
  const isActive = isRequestActive(request);

  // A status change has no sound or vibration, so the panel scrolls the status card into view.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [presentation.status, shouldOfferEmergencyNumber, isOffCampus]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="requestPanel"
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={style}
      contentContainerStyle={styles.panelContent}>
      {isUrgent && isOffCampus && <EmergencyNumberOffer isOffCampus />}
      <UndeliveredInputNotice />
      <StatusCard kind={kind} {...presentation} />
      {isActive && record?.hasUnseenChange && record.responseStatus && (
        <ResponseNotice kind={kind} status={record.responseStatus} />
      )}
      <ExpiredTimerNotice />
      {actions}
      {isUrgent && shouldOfferEmergencyNumber && !isOffCampus && <EmergencyNumberOffer />}
      {isActive && !isUrgent && (
        <EscortDetails
          details={request.details}
          shouldOfferAlternatives={shouldOfferEmergencyNumber}
        />
      )}
      {/* An earlier all-clear would read as the answer to this request. */}
      <ClosingNotices since={request.requestedAt} />
      {isActive && isTracked && <TrackingNotice />}
      {isActive && isUrgent && <QuickAnswers request={request} />}
      {isActive && isTracked && <LocationSharing record={record} />}
      {isActive && isQuiet && <StatusLine icon="volume-off" message={t('help.quietNote')} />}
      {isActive && kind === 'call' && (
        <>
          <StatusLine
            icon="map-marker"
            message={record?.positionAt ? t('help.location.once') : t('help.location.missing')}
          />
          <SendForHelpRow title={t('help.start')} />
        </>
      )}
      {!isActive && isQuiet && <QuietControl note={t('help.quietEndNote')} />}
      <AlertBanners excludedAlertId={barAlertId} />
    </ScrollView>
  );
}

export function HelpRequestScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const request = useAtomValue(helpRequestAtom);
  const hasMessages = useAtomValue(hasHelpMessagesAtom);
  const canAnswer = useAtomValue(canAnswerAfterCancellationAtom);
  const [isStatusClipped, setIsStatusClipped] = useState(false);
  const emergency = useUnseenEmergency();
  usePositionWatch();

  if (!request) {
    const action = { label: t('help.start'), onPress: () => startHelpCountdown(store) };
    return (
      <Screen title={t('help.title')}>
        <EmptyState icon="message-alert" title={t('help.noRequest')} action={action} />
      </Screen>
    );
  }
  const isActive = isRequestActive(request);
  const titleBar = (
    <PillBar
      title={t('help.title', { context: request.kind })}
      trailing={isActive && <CancelRequestButton kind={request.kind} />}
    />
  );
  const endedActions = <EndedRequestActions request={request} />;
  const messageInput = (
    <MessageInput
      conversationKey={HELP_CONVERSATION_KEY}
      outboxType="helpMessage"
      placeholder={t('help.messagePlaceholder')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={isStatusClipped ? <StatusPillBar request={request} /> : titleBar}
      footer={isActive || canAnswer ? messageInput : endedActions}>
      <RequestPanel
        request={request}
        actions={canAnswer && endedActions}
        barAlertId={emergency?.alert.id}
        onLayout={({ nativeEvent }) =>
          setIsStatusClipped(nativeEvent.layout.height < STATUS_MIN_HEIGHT)
        }
        style={hasMessages && styles.panelAboveThread}
      />
      <View style={hasMessages && styles.thread}>
        {/* Below the panel, a toast neither covers the status nor moves the quick answers. */}
        <InlineToast />
        {emergency && <UnseenEmergencyBar {...emergency} />}
        {hasMessages ? (
          <MessageThread conversationKey={HELP_CONVERSATION_KEY} />
        ) : (
          <TypingIndicator conversationKey={HELP_CONVERSATION_KEY} />
        )}
      </View>
    </Screen>
  );
}

// With the keyboard open the panel shrinks first, and the pill bar then shows the status.
const useStyles = createStylesHook(({ colors }) => ({
  panelAboveThread: { flexGrow: 0, maxHeight: '60%' },
  thread: {
    flexGrow: 1,
    flexBasis: 168,
    maxHeight: '100%',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  panelContent: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
