import { postAlert } from '../../support/records.js';
import { startTestRelay } from '../../support/relay.js';
import { startTestServer } from '../../support/server.js';

/** Starts a test server whose real push gateway posts to `relay`. */
export async function startServerWithRelay() {
  const relay = await startTestRelay();
  const server = await startTestServer({ environment: { PUSH_RELAY_URL: relay.url } });
  return {
    ...server,
    relay,
    registerPhone: (pushToken, profile) =>
      server.registerDevice({ pushToken, platform: 'android', ...profile }),
    async deliverAlert(fields) {
      const { body: alert } = await postAlert(server.dispatcher, fields);
      await server.drainJobs();
      return alert;
    },
    async getDelivery(alertId) {
      return (await server.dispatcher.get(`/staff/alerts/${alertId}`)).body.delivery;
    },
    stop: () => relay.stop().then(server.stop),
  };
}
