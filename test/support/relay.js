import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Starts a stand-in for gorush with `core.sync: true` and `log.hide_token: false`. Like gorush, it
 * answers 200 even when every push failed. `beforeResponse(notification)` can delay the answer, or
 * resolve to fields that replace it.
 */
export async function startTestRelay() {
  const relay = { notifications: [], errorsByToken: new Map(), beforeResponse: () => {} };

  async function answerPush(request) {
    const [notification] = (await json(request)).notifications;
    relay.notifications.push(notification);
    const logs = notification.tokens
      .filter((token) => relay.errorsByToken.has(token))
      .map((token) => ({ type: 'failed-push', token, error: relay.errorsByToken.get(token) }));
    const overrides = await relay.beforeResponse(notification);
    return { success: 'ok', counts: notification.tokens.length, logs, ...overrides };
  }

  const listener = createServer(async (request, response) => {
    const body = request.url === '/api/push' ? await answerPush(request).catch(() => ({})) : {};
    response.end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(relay, {
    url: `http://127.0.0.1:${listener.address().port}`,
    listTokens: (alertId) =>
      relay.notifications
        .filter(({ data }) => data.body.alertId === alertId)
        .flatMap(({ tokens }) => tokens),
    stop() {
      listener.closeAllConnections();
      return new Promise((resolve) => listener.close(resolve));
    },
  });
}
