import { screen } from '@testing-library/react-native';

import { helpRequestAtom } from '../../../src/state/help/atoms.js';
import { isRecordOutdated } from '../../../src/state/help/rules.js';
import {
  renderDeliveredRequest,
  runStaffAction,
  STATUS_TITLES,
  waitForStatus,
} from '../../support/app/help.js';
import { pressControl } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

async function renderRequestWithOfficer() {
  const { store } = await renderDeliveredRequest();
  const { id } = await runStaffAction('acknowledge');
  await waitForStatus('acknowledged');
  const earlierRecord = store.get(helpRequestAtom).record;
  const listPath = `/staff/help-requests/${id}/responders`;
  const responder = await server.requestAsStaff('POST', listPath, { label: 'Unit 12' });
  const responderPath = `${listPath}/${responder.id}`;
  await server.requestAsStaff('PUT', `${responderPath}/status`, { status: 'enRoute' });
  await waitForStatus('enRoute');
  return { store, earlierRecord, responderPath };
}

test("an officer's status is withdrawn with the officer", async () => {
  const { responderPath } = await renderRequestWithOfficer();

  await server.requestAsStaff('DELETE', responderPath);

  await waitForStatus('acknowledged');
  expect(screen.queryByText(STATUS_TITLES.enRoute)).toBeNull();
});

test("an unseen update is shown beside the officer's status", async () => {
  await renderRequestWithOfficer();

  await pressControl('checkbox', "I'm hurt");

  await waitForStatus('changeUnseen');
  expect(screen.getByText(STATUS_TITLES.enRoute)).toBeOnTheScreen();
});

test("a record from before the officer's status is outdated, whatever its server time", async () => {
  const { store, earlierRecord } = await renderRequestWithOfficer();

  const lateRecord = { ...earlierRecord, serverTime: '2999-01-01T00:00:00Z' };

  expect(isRecordOutdated(lateRecord, store.get(helpRequestAtom).record)).toBe(true);
});
