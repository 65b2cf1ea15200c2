import { MINUTE_MS } from '@quadlight/common/time.js';
import { waitFor } from '@testing-library/react-native';

import { openPage, signInAsDispatcher } from '../support/app/browser.js';
import { renderMappedApp } from '../support/app/campusMap.js';
import {
  CAMPUS_CENTER,
  sendRequestFromHome,
  sendRoom,
  waitForStatus,
} from '../support/app/help.js';
import { server } from '../support/app/server.js';

const PHONE_OPTIONS = { viewport: { width: 375, height: 667 }, hasTouch: true };

async function listPushes(pushToken) {
  const pushes = await server.listPushes();
  return pushes.filter(({ devices }) => devices.some((device) => device.pushToken === pushToken));
}

function waitForPush(pushToken, urlPart) {
  return waitFor(async () => {
    const push = (await listPushes(pushToken)).find(({ data }) => data.dutyUrl.includes(urlPart));
    expect(push).toBeDefined();
    return push;
  });
}

function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).tap();
}

test('with no console connected, a request reaches a supervisor and then an officer', async () => {
  const steps = [
    { delayS: 60, dutyDeviceIds: [await server.enrollDutyDevice('Patrol')] },
    { delayS: 120, dutyDeviceIds: [await server.enrollDutyDevice('Supervisor')] },
  ];
  await server.requestAsStaff('PUT', '/staff/escalation-steps', { steps });
  const { services } = await renderMappedApp();
  await services.movePhone(CAMPUS_CENTER);
  await sendRequestFromHome();
  await waitForStatus('noConsole');
  await sendRoom('214');

  await server.advanceClock(MINUTE_MS);
  const firstPage = await waitForPush('Patrol', '/console');
  expect(firstPage.title).toMatch(/^Help request, .*Library, North Campus$/);
  expect(await listPushes('Supervisor')).toEqual([]);
  await server.advanceClock(MINUTE_MS);
  const secondPage = await waitForPush('Supervisor', '/console');

  const consolePage = await openPage(secondPage.data.dutyUrl, PHONE_OPTIONS);
  await signInAsDispatcher(consolePage);
  await tapButton(consolePage.getByRole('main'), 'Acknowledge');
  await waitForStatus('acknowledged');
  await tapButton(consolePage, 'Send an officer');
  await consolePage.getByRole('radio', { name: 'Patrol' }).tap();
  await tapButton(consolePage, 'Assign');

  const linkPush = await waitForPush('Patrol', '/r/');
  const officerPage = await openPage(linkPush.data.dutyUrl, PHONE_OPTIONS);
  await officerPage.getByRole('heading', { name: /Library · Room 214/ }).waitFor();
  await waitForStatus('acknowledged');
  await tapButton(officerPage, 'On my way');
  await waitForStatus('enRoute');
  await tapButton(officerPage, 'On scene');
  await waitForStatus('onScene');

  await tapButton(consolePage, 'Resolve');
  await consolePage.getByRole('radio', { name: 'Helped' }).tap();
  await tapButton(consolePage.getByRole('dialog'), 'Resolve');
  await waitForStatus('resolved');
  await officerPage.getByRole('heading', { name: 'This link has ended' }).waitFor();

  expect(await officerPage.locator('body').innerText()).not.toMatch(/Library|214/);
  expect(services.pushGateway.shownNotifications).toEqual([]);
  expect(services.haptics.playedFeedback).toEqual([]);
});
