import { DARK_COLORS } from '@quadlight/common/colors.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { receiveAlert } from '../../../src/state/alerts/actions.js';
import { createAlert } from '../../support/app/alerts.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  COUNTDOWN_MS,
  expectQueuedRequest,
  renderDeliveredRequest,
  sendRequestFromHome,
  startCountdownFromHome,
  waitForStatus,
} from '../../support/app/help.js';
import { listTexts } from '../../support/app/queries.js';
import {
  closeEmergencyScreen,
  fillField,
  pressButton,
  pressControl,
  renderOnboardedApp,
  restartApp,
  waitForSync,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { openTipForm } from '../../support/app/tips.js';

const findPrompt = () => screen.findByTestId('fullScreenPrompt');
const queryPrompt = () => screen.queryByTestId('fullScreenPrompt');

async function renderEmergency(fields) {
  const app = await renderOnboardedApp();
  const alert = await server.sendAlert(fields);
  await findPrompt();
  return { ...app, alert };
}

test('with notifications denied, an emergency fills the screen at the next opening', async () => {
  await server.sendAlert();

  await renderOnboardedApp({
    preparePhone: ({ permissions }) => permissions.setPromptAnswer('notifications', 'denied'),
  });

  expect(await findPrompt()).toHaveTextContent(/Gas leak in Science/);
});

test('a closed emergency does not return after a restart', async () => {
  const { services } = await renderEmergency();
  await closeEmergencyScreen();

  await waitForSync((await restartApp(services)).store);

  expect(queryPrompt()).toBeNull();
});

test('an update fills the screen again', async () => {
  const { alert } = await renderEmergency();
  await closeEmergencyScreen();

  await server.sendFollowUp(alert.id);

  expect(await findPrompt()).toHaveTextContent(/Gas leak update/);
});

test('the back button returns to what was being typed', async () => {
  await openTipForm();
  await fillField('Description', 'A half-written tip');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await server.sendAlert();
  await findPrompt();

  const [, handleBackPress] = addListener.mock.lastCall;
  handleBackPress();

  expect(await screen.findByDisplayValue('A half-written tip')).toBeOnTheScreen();
});

test.each([
  ['call', () => pressButton('Call College Police')],
  ['help', startCountdownFromHome],
])('an emergency waits for the end of a %s countdown', async (_, startCountdown) => {
  const { store } = await renderOnboardedApp();
  await startCountdown();

  act(() => receiveAlert(store, createAlert({ id: 'lockdown', severity: 'emergency' })));
  expect(queryPrompt()).toBeNull();
  await pressButton('Cancel');

  expect(await findPrompt()).toBeOnTheScreen();
});

test('an emergency does not cover an open help request', async () => {
  await renderDeliveredRequest();

  await server.sendAlert();
  await screen.findByText('Gas leak in Science');

  expect(await waitForStatus('noConsole')).toBeOnTheScreen();
});

test('"I need help" sends a silent request', async () => {
  await renderEmergency();

  await pressButton('I need help');
  await advanceTimers(COUNTDOWN_MS);

  await expectQueuedRequest({ kind: 'silent' });
});

test('"Keep quiet" darkens the screen', async () => {
  await renderEmergency();

  await pressButton('Keep quiet');

  expect(queryPrompt()).toHaveStyle({ backgroundColor: DARK_COLORS.emergencyContainer });
});

test('numbered lines show as steps', async () => {
  await renderEmergency({ body: '1. Get away.\n2. Lock the door.' });

  expect(listTexts(/^(\d|Get away\.|Lock the door\.)$/)).toEqual([
    '1',
    'Get away.',
    '2',
    'Lock the door.',
  ]);
});

test('a hint shows until instructions that do not fit are scrolled to their end', async () => {
  const queryHint = () => screen.queryByText('Scroll for more', { includeHiddenElements: true });
  await renderEmergency();
  const instructions = screen.getByTestId('emergencyInstructions');
  fireEvent(instructions, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(instructions, 'contentSizeChange', 320, 500);
  expect(queryHint()).not.toBeNull();

  fireEvent.scroll(instructions, { nativeEvent: { contentOffset: { y: 200 } } });

  expect(queryHint()).toBeNull();
});

test('a phone number in the body can be tapped', async () => {
  const { services } = await renderEmergency({ body: 'Call (555) 555-0142.' });

  await pressControl('link', '(555) 555-0142');

  expect(services.links.openedUrls).toEqual(['tel:5555550142']);
});

describe('an all-clear', () => {
  const ENDED_TEXT = 'This ends: Gas leak in Science';

  test('stays on Home, across a restart, until it is dismissed', async () => {
    const { alert, services } = await renderEmergency();
    await server.sendFollowUp(alert.id, { kind: 'allClear' });
    await screen.findByText(ENDED_TEXT);
    await restartApp(services);

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(ENDED_TEXT)).toBeNull());
  });

  test('shows no toast on the help screen during another emergency', async () => {
    const { store } = await renderDeliveredRequest();
    const alerts = [
      createAlert({ id: 'leak', severity: 'emergency', ageMs: 2000 }),
      createAlert({ id: 'lockdown', severity: 'emergency', ageMs: 1000 }),
      createAlert({ id: 'leakEnd', parentId: 'leak', kind: 'allClear' }),
    ];

    act(() => alerts.forEach((alert) => receiveAlert(store, alert)));

    expect(await screen.findByText('New alert: Title of lockdown')).toBeOnTheScreen();
  });

  test('does not show on a help request that is made afterwards', async () => {
    const { alert } = await renderEmergency();
    await server.sendFollowUp(alert.id, { kind: 'allClear' });
    await screen.findByText(ENDED_TEXT);

    await sendRequestFromHome();

    await waitForStatus('noConsole');
    expect(screen.queryByText(ENDED_TEXT)).toBeNull();
  });

  test('shows on the help screen', async () => {
    await renderDeliveredRequest();
    const alert = await server.sendAlert();

    await server.sendFollowUp(alert.id, { kind: 'allClear' });

    expect(await screen.findByText(ENDED_TEXT)).toBeOnTheScreen();
  });
});
