import { addDuration, DAY_MS } from '@quadlight/common/time.js';
import { Platform } from 'react-native';

import { createRelayNotifications } from '../../../server/src/infrastructure/adapters/relayNotifications.js';

/** Returns a district-wide alert in the server's format, sent `ageMs` ago. */
export function createAlert({ id, ageMs = 0, ...fields }) {
  const sentAt = addDuration(Date.now(), -ageMs);
  return {
    id,
    parentId: null,
    kind: 'alert',
    mode: 'live',
    title: `Title of ${id}`,
    body: `Body of ${id}`,
    translations: {},
    severity: 'info',
    campusIds: [],
    sentAt: sentAt.toISOString(),
    expiresAt: addDuration(sentAt, DAY_MS).toISOString(),
    ...fields,
  };
}

/** Returns what the server gives the relay to push `alert` to a phone of the platform under test. */
export function createRelayPush(alert) {
  const devices = [{ pushToken: 'token', platform: Platform.OS, language: 'en', isQuiet: false }];
  const content = { data: { alertId: alert.id }, ...alert, devices };
  return createRelayNotifications(content, { now: new Date() })[0];
}
