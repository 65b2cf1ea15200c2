import { screen } from '@testing-library/react-native';

import { SCREENS } from '../../../src/screens.js';
import { ringFakeCall } from '../../../src/state/toolbox/actions.js';
import { openScreen } from '../../../src/state/ui/actions.js';
import { NORTH_CAMPUS, renderMappedApp } from '../../support/app/campusMap.js';
import { renderDeliveredRequest } from '../../support/app/help.js';
import { setWindow } from '../../support/app/phone.js';
import { listUnnamedControls } from '../../support/app/queries.js';
import {
  closeEmergencyScreen,
  pressButton,
  pressControl,
  renderApp,
  renderOnboardedApp,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { answerInvitation, inviteFriend, prepareAcceptedWalk } from '../../support/app/walk.js';
import { openFriendWalk } from '../../support/app/walkScreens.js';

// Home and IncomingCall have no back button, and are tested separately.
const PUSHED_SCREEN_NAMES = SCREENS.map(({ name }) => name).filter(
  (name) => name !== 'Home' && name !== 'IncomingCall'
);

async function prepareDeclinedWalk(app) {
  await inviteFriend(app);
  await answerInvitation(app, 'decline');
}

beforeEach(() => setWindow({ width: 320, height: 568, fontScale: 2 }));

describe('at 200% text, every control has a role and a name', () => {
  test('on each step of onboarding', async () => {
    await renderApp();

    for (const name of ['Get started', 'North Campus', 'Continue', 'Student', 'Continue']) {
      await pressControl(/button|radio/, name);
      expect(listUnnamedControls()).toEqual([]);
    }
  });

  test('on Home', async () => {
    await server.sendAlert();

    await renderOnboardedApp();
    await closeEmergencyScreen();

    expect(listUnnamedControls()).toEqual([]);
  });

  test.each(PUSHED_SCREEN_NAMES)('on the %s screen', async (name) => {
    const { id: alertId } = await server.sendAlert();
    const { services, store } = await renderMappedApp();
    await closeEmergencyScreen();
    await services.movePhone(NORTH_CAMPUS);

    openScreen(store, name, { alertId, recipient: null });
    await screen.findByRole('button', { name: 'Back' });

    expect(listUnnamedControls()).toEqual([]);
  });

  test('on a fake call', async () => {
    const { store } = await renderOnboardedApp();

    ringFakeCall(store, 'Mom');
    await pressButton('Answer');

    expect(listUnnamedControls()).toEqual([]);
  });

  test('on an open help request', async () => {
    await renderDeliveredRequest();

    expect(listUnnamedControls()).toEqual([]);
  });

  test.each([
    ['Waiting for Sam', inviteFriend],
    ['Sam accepted. Where to?', prepareAcceptedWalk],
    ['Sam declined', prepareDeclinedWalk],
  ])('on the walk screen "%s"', async (title, prepareWalk) => {
    await openFriendWalk(prepareWalk);

    await screen.findByRole('heading', { name: title });

    expect(listUnnamedControls()).toEqual([]);
  });
});
