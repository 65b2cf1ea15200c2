import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderOnboardedApp } from './renderApp.js';
import { server } from './server.js';
import { resumeChat } from '../../../src/state/chat/actions.js';

/** Launches the app, opens Chat with Security and waits for its conversation. */
export async function openChat(options) {
  const app = await renderOnboardedApp(options);
  await pressButton('Chat');
  await resumeChat(app.store);
  return app;
}

export async function typeMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

export async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

/** Sends a staff message to the district's only conversation. */
export async function replyAsStaff(body) {
  const [{ id }] = await server.queryRows('SELECT id FROM conversations');
  return server.requestAsStaff('POST', `/staff/conversations/${id}/messages`, { body });
}

/** Returns the rendered messages, oldest first, as "You: Hello" or "Staff: Hello". */
export function listShownMessages() {
  const elements = screen.queryAllByLabelText(/^(You|Staff): /);
  return elements.map((element) => element.props['aria-label']).reverse();
}

export function expectShownMessages(expectedMessages) {
  return waitFor(() => expect(listShownMessages()).toEqual(expectedMessages));
}

export function listStoredMessages() {
  return server.queryRows('SELECT sender, body, read_at FROM messages ORDER BY sent_at');
}
