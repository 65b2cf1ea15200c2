import { isMutedAt } from '@quadlight/common/helpRequests.js';
import { formatCount } from '@quadlight/common/text.js';
import { createContext, use, useEffect, useRef } from 'react';
import { useNavigate } from 'react-router';

import { playMessageTone } from '../../ui/sound.js';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import { isRoutineEscort, needsAcknowledgement } from '../helpRequests/helpRequestRules.js';
import { useSocketEvent } from '../live/SocketProvider.jsx';
import { getServerNow } from '../live/serverClock.js';
import { useQueue } from '../live/useQueue.js';
import { useIsSignedIn } from '../session/SessionGate.jsx';

const AlarmContext = createContext(null);

function isAlarming(record) {
  return record.isAlarming;
}

/** Returns the alarms of `queue`, most urgent first. `key` changes when a record alarms again. */
function listAlarms({ helpRequests, walks, capDrafts, missedAlerts, chats, tips }) {
  return [
    ...helpRequests
      .filter(isAlarming)
      .sort(compareHelpRequests)
      .map(({ id, alarmedAt }) => ({
        key: `${id}:${alarmedAt}`,
        noun: 'help request',
        path: `/?request=${id}`,
      })),
    ...walks.filter(isAlarming).map(({ id, flaggedAt }) => ({
      key: `${id}:${flaggedAt}`,
      noun: 'flagged walk',
      path: `/?walk=${id}`,
    })),
    ...capDrafts.filter(isAlarming).map(({ id, receivedAt }) => ({
      key: `${id}:${receivedAt}`,
      noun: 'incoming alert',
      path: `/alerts/drafts/${id}`,
    })),
    ...chats
      .filter(isAlarming)
      .map(({ id }) => ({ key: id, noun: 'urgent chat', path: `/chats/${id}` })),
    ...tips
      .filter(isAlarming)
      .map(({ id }) => ({ key: id, noun: 'urgent tip', path: `/tips/${id}` })),
    ...missedAlerts.filter(isAlarming).map(({ id, sendAt }) => ({
      key: `${id}:${sendAt}`,
      noun: 'unsent scheduled alert',
      path: `/alerts/scheduled/${id}`,
    })),
  ];
}

/** Returns, for example, "2 help requests and 1 flagged walk". */
function summarizeAlarms(alarms) {
  const phrases = Array.from(new Set(alarms.map(({ noun }) => noun)), (noun) =>
    formatCount(alarms.filter((alarm) => alarm.noun === noun).length, noun)
  );
  return new Intl.ListFormat('en').format(phrases);
}

function showNotification(summary, onClick) {
  if (window.Notification?.permission !== 'granted') {
    return null;
  }
  try {
    // The notification may appear on a locked screen, so `body` names no person or location.
    const notification = new Notification('Quadlight alarm', {
      body: `${summary} waiting`,
      tag: 'alarm',
      renotify: true,
      requireInteraction: true,
    });
    notification.addEventListener('click', onClick);
    return notification;
  } catch {
    // Chrome on Android has the permission but refuses this constructor.
    return null;
  }
}

/** Raises one browser notification for each new alarm, and removes it after the last. */
function useAlarmNotification(alarms, summary) {
  const navigate = useNavigate();
  const notifiedKeysRef = useRef(new Set());
  const notificationRef = useRef(null);

  useEffect(() => {
    const newAlarm = alarms.find(({ key }) => !notifiedKeysRef.current.has(key));
    notifiedKeysRef.current = new Set(alarms.map(({ key }) => key));
    if (newAlarm) {
      notificationRef.current = showNotification(summary, () => {
        window.focus();
        navigate(newAlarm.path);
      });
    } else if (alarms.length === 0) {
      notificationRef.current?.close();
    }
  }, [alarms, summary, navigate]);
}

/** Plays a short tone for each message from a member, unless its help request is muted. */
function useMessageTone(helpRequests) {
  useSocketEvent('message:new', ({ sender, conversationId }) => {
    const helpRequest = helpRequests.find((record) => record.conversationId === conversationId);
    const isMuted = helpRequest && isMutedAt(helpRequest, getServerNow());
    if (sender === 'user' && !isMuted) {
      playMessageTone();
    }
  });
}

/** Plays a short tone when an escort is asked for or cancelled, unless its phone is muted. */
function useEscortTone(helpRequests) {
  const announcedKeysRef = useRef(new Set());

  useEffect(() => {
    const keys = helpRequests
      .filter((record) => isRoutineEscort(record) && needsAcknowledgement(record))
      .filter((record) => !isMutedAt(record, getServerNow()))
      .map(({ id, alarmedAt, state }) => `${id}:${alarmedAt}:${state}`);
    if (keys.some((key) => !announcedKeysRef.current.has(key))) {
      playMessageTone();
    }
    announcedKeysRef.current = new Set(keys);
  }, [helpRequests]);
}

export function AlarmProvider({ children }) {
  const queue = useQueue();
  const alarms = useIsSignedIn() ? listAlarms(queue) : [];
  const summary = summarizeAlarms(alarms);
  useAlarmNotification(alarms, summary);
  useMessageTone(queue.helpRequests);
  useEscortTone(queue.helpRequests);

  return <AlarmContext value={{ alarms, summary }}>{children}</AlarmContext>;
}

export function useAlarms() {
  return use(AlarmContext);
}
