import { screen } from '@testing-library/react-native';

import { renderDeliveredRequest, waitForStatus } from '../../support/app/help.js';
import { renderApp, terminateApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

test('a replayed launch tap does not cover the help screen, even after a later tap', async () => {
  const { services } = await renderDeliveredRequest();
  const { pushGateway } = services;
  const alert = await server.sendAlert();
  terminateApp(services);
  pushGateway.tapNotification({ alertId: alert.id });
  await renderApp(services);
  await screen.findByRole('heading', { name: alert.title });
  pushGateway.tapNotification({ helpRequestId: crypto.randomUUID() });
  await waitForStatus('noConsole');
  terminateApp(services);

  pushGateway.replayLaunchTap();
  await renderApp(services);

  expect(await waitForStatus('noConsole')).toBeOnTheScreen();
});
