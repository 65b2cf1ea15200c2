import { act, screen } from '@testing-library/react-native';

import { registerForPush } from '../../../src/state/device/actions.js';
import { renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';

const NOTICE_TITLE = 'Alerts arrive only while Quadlight is open';

function removePushSupport({ pushGateway }) {
  pushGateway.isSupported = false;
}

function simulateServerWithoutRelay({ httpClient }) {
  httpClient.interceptors.response.use((response) => {
    const device = response.data.device ?? response.data;
    if (device.isPushConfigured) {
      device.isPushConfigured = false;
    }
    return response;
  });
}

test('a phone with push shows no notice', async () => {
  await renderOnboardedApp();

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('a phone without a push token shows the notice until it gets one', async () => {
  const { services } = await renderOnboardedApp({ preparePhone: removePushSupport });
  await screen.findByText(NOTICE_TITLE);

  act(() => services.pushGateway.rotateToken('late-token'));

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('a server without a relay causes the notice', async () => {
  await renderOnboardedApp({ preparePhone: simulateServerWithoutRelay });

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test('an offline launch, which gets no token, shows no notice', async () => {
  const { services } = await renderOnboardedApp();
  services.network.setOnline(false);
  removePushSupport(services);

  const { store } = await restartApp(services);
  await act(() => registerForPush(store));

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});
