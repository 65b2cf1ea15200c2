import { formatCoordinates, offsetPosition } from '@quadlight/common/geometry.js';
import { screen } from '@testing-library/react-native';

import {
  CAMPUS_CENTER,
  PUBLIC_NUMBER,
  renderDeliveredRequest,
  renderOfflineRequest,
  runStaffAction,
  sendRequestFromHome,
  sendRoom,
  STATUS_TITLES,
  waitForStatus,
} from '../../support/app/help.js';
import { listTexts, listUnnamedControls } from '../../support/app/queries.js';
import { pressButton, pressControl, renderOnboardedApp } from '../../support/app/renderApp.js';

const OFF_CAMPUS_TITLE = `Off campus: call or text ${PUBLIC_NUMBER}`;

test('with no network the public number can be called', async () => {
  const { services } = await renderOfflineRequest();

  await pressButton(`Call ${PUBLIC_NUMBER}`);
  await pressButton('Call');

  expect(services.dialer.dialedNumbers).toEqual([PUBLIC_NUMBER]);
});

test('the text is prefilled with the answers, the room and the position', async () => {
  const { services } = await renderOfflineRequest();
  await pressControl('checkbox', "I'm hurt");
  await sendRoom('214');

  await pressButton(`Text ${PUBLIC_NUMBER}`);

  const [{ recipient, body }] = services.composers.composedMessages;
  expect(recipient).toBe(PUBLIC_NUMBER);
  expect(body.split('\n')).toEqual(
    expect.arrayContaining([
      "I'm hurt.",
      'Floor or room: 214',
      'At North Campus',
      formatCoordinates(CAMPUS_CENTER),
    ])
  );
});

test('without a position the text leaves room to type one', async () => {
  const { services } = await renderOnboardedApp();
  await sendRequestFromHome();

  await pressButton(`Text ${PUBLIC_NUMBER}`);

  expect(services.composers.composedMessages[0].body).toMatch(/I am at: $/);
});

test('a phone that cannot text says so', async () => {
  const { services } = await renderOfflineRequest();
  services.composers.outcome = 'unavailable';

  await pressButton(`Text ${PUBLIC_NUMBER}`);

  expect(await screen.findByText(/^This phone can't send a text/)).toBeOnTheScreen();
});

test.each([8, 3000])(
  'off campus with an accuracy of %i m, the offer stays above an acknowledgement',
  async (accuracyM) => {
    const { services } = await renderDeliveredRequest();

    await services.movePhone({ ...offsetPosition(CAMPUS_CENTER, { northM: 30_000 }), accuracyM });
    await runStaffAction('acknowledge');
    await waitForStatus('acknowledged');

    expect(listTexts(/^Off campus:|work everywhere|has seen this/)).toEqual([
      OFF_CAMPUS_TITLE,
      "Texting this number doesn't work everywhere. Call if you can.",
      STATUS_TITLES.acknowledged,
    ]);
  }
);

test('every control of the request screen has a role and a name', async () => {
  await renderOfflineRequest();

  expect(listUnnamedControls()).toEqual([]);
});
