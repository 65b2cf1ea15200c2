import { isClosingKind } from '@quadlight/common/alerts.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { toEpochMs } from '@quadlight/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useAlertPresentation } from './useAlertPresentation.js';
import { dismissClosingNotice } from '../../state/alerts/actions.js';
import { undismissedClosingIdsAtom } from '../../state/alerts/atoms.js';
import { selectClosingThreads } from '../../state/alerts/rules.js';
import { relevantThreadsAtom } from '../../state/alerts/selectors.js';
import { languageAtom } from '../../state/profile/selectors.js';
import { formatAge } from '../../text/timeFormat.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useNow } from '../hooks/useNow.js';
import { Notice } from '../ui/Notice.js';

function ClosingNotice({ thread: { current, alerts }, now }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const language = useAtomValue(languageAtom);
  const { title, label, icon, tone, otherCampusNames } = useAlertPresentation(current);
  const heading = [label, otherCampusNames, formatAge(current.sentAt, now, t)].filter(Boolean);
  // The push of an all-clear can be the only part of its thread that has arrived.
  const endedAlert = alerts.findLast((alert) => !isClosingKind(alert.kind));
  const message = endedAlert
    ? t(`alerts.closes.${current.kind}`, { title: applyTranslation(endedAlert, language).title })
    : title;
  useAnnouncement(`${label}. ${message}`);

  return (
    <Notice
      tone={tone}
      icon={icon}
      title={heading.join(' · ')}
      message={message}
      actions={[
        {
          label: t('alerts.readMessage'),
          onPress: () => navigation.navigate('AlertDetail', { alertId: current.id }),
        },
        { label: t('common.dismiss'), onPress: () => dismissClosingNotice(store, current.id) },
      ]}
    />
  );
}

/** The undismissed all-clears and cancellations, except those that arrived before `since`. */
export function ClosingNotices({ since }) {
  const threads = useAtomValue(relevantThreadsAtom);
  const undismissedIds = useAtomValue(undismissedClosingIdsAtom);
  const now = useNow();

  // A copy from a push has no `receivedAt`.
  const hasArrivedSince = ({ current }) =>
    !since || toEpochMs(current.receivedAt ?? current.sentAt) >= toEpochMs(since);

  return selectClosingThreads(threads, { undismissedIds, now })
    .filter(hasArrivedSince)
    .map((thread) => <ClosingNotice key={thread.id} thread={thread} now={now} />);
}
