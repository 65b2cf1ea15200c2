import { waitFor } from '@testing-library/react-native';

import { NORTH_CAMPUS, renderMappedApp } from './campusMap.js';
import { fillField, pressButton } from './renderApp.js';
import { server } from './server.js';

export const JORDAN = { name: 'Jordan', channel: 'sms', value: '(916) 555-0142' };

/** Opens the screen of the Home tile `tileName`, on a phone at `position` (null for no fix). */
export async function openTileAt(tileName, position = NORTH_CAMPUS, preparePhone = undefined) {
  const app = await renderMappedApp({ preparePhone });
  if (position) {
    app.services.location.setPosition(position);
  }
  await pressButton(tileName);
  return app;
}

export function denyLocation({ permissions }) {
  permissions.setPromptAnswer('location', 'denied');
}

export async function waitForComposedMessage({ composers }) {
  await waitFor(() => expect(composers.composedMessages).toHaveLength(1));
  return composers.composedMessages[0];
}

/** Types Jordan's number into the recipient entry, and opens the composer. */
export async function composeText() {
  await fillField('Phone number', JORDAN.value);
  await pressButton('Open text message');
}

export function listShareEvents() {
  return server.queryRows('SELECT type, recipient, message, lat, lng FROM share_events');
}

export function listServerRecipients() {
  return server.queryRows('SELECT name, channel, value FROM recipients');
}
