import { enrollDutyDevice } from '../../support/paging.js';
import { createActiveWalk, postResponder } from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getField, getMessages, getQueueRows } from '../../support/web/locators.js';
import { dropNextResponse } from '../../support/web/network.js';
import { createHelpRequest, postMemberMessage } from '../../support/web/queueRecords.js';

async function getDetail({ dispatcher }, id) {
  return (await dispatcher.get(`/staff/help-requests/${id}`)).body;
}

test('a retried assignment gives one link, and acknowledges', async ({
  page,
  server,
  openConsole,
}) => {
  const { id } = await createHelpRequest(server);
  await openConsole(`/?request=${id}`);
  await getButton(page, 'Send an officer').click();
  await getField(page, 'Officer or unit').fill('City police');
  await dropNextResponse(page, '**/responders');
  await getButton(page, 'Assign').click();
  await page.getByText('The server did not answer').waitFor();

  await getButton(page, 'Assign').click();

  const url = await getField(page, 'Officer’s link').inputValue();
  await expect
    .poll(() => getDetail(server, id))
    .toMatchObject({ state: 'acknowledged', responders: [{ url }] });
});

test('a dispatcher sets and withdraws the status of an officer', async ({
  page,
  server,
  openConsole,
}) => {
  const { id } = await createHelpRequest(server);
  await postResponder(server.dispatcher, id);
  await openConsole(`/?request=${id}`);

  await getButton(page, 'On the way: Unit 12').click();
  await expect(getQueueRows(page)).toContainText('Officer on the way');
  await getButton(page, 'Withdraw: Unit 12').click();
  await getButton(page, 'Withdraw').click();

  await expect(getQueueRows(page)).not.toContainText('Officer');
});

test("acknowledging a cancellation keeps an officer's link", async ({
  page,
  server,
  openConsole,
}) => {
  const { id, device } = await createHelpRequest(server);
  await postResponder(server.dispatcher, id);
  await device.post(`/device/help-requests/${id}/cancel`);
  await openConsole(`/?request=${id}`);

  await getButton(page.getByRole('main'), 'Acknowledge').click();

  await getButton(page, 'Acknowledged').waitFor();
  expect(await getDetail(server, id)).toMatchObject({ closedAt: null, responderCount: 1 });
});

test('a link that did not reach a duty phone is reported', async ({
  page,
  server,
  openConsole,
}) => {
  const { id } = await createHelpRequest(server);
  const dutyDevice = await enrollDutyDevice(server);
  await dutyDevice.device.patch('/device', { pushToken: null });
  await page.setViewportSize({ width: 1366, height: 650 });
  await openConsole(`/?request=${id}`);

  await postResponder(server.dispatcher, id, { dutyDeviceId: dutyDevice.id });

  await expect(page.getByText('The link did not reach Unit 12')).toBeInViewport();
});

test('a queue row shows the newest message', async ({ page, server, openConsole }) => {
  const { device, conversationId } = await createHelpRequest(server);
  await openConsole();

  await postMemberMessage(device, conversationId, 'Man with a rifle, library 2nd floor');

  await expect(getQueueRows(page)).toContainText('Man with a rifle, library 2nd floor');
});

test("a page's link shows the newest message on a phone without scrolling", async ({
  page,
  server,
  openConsole,
}) => {
  const { id, device, conversationId } = await createHelpRequest(server);
  await postMemberMessage(device, conversationId, 'Man with a rifle');
  await page.setViewportSize({ width: 375, height: 667 });

  await openConsole(`/?request=${id}`);

  await expect(page.getByText('“Man with a rifle”').filter({ visible: true })).toBeInViewport();
});

test('a request opens its running Friend Walk', async ({ page, server, openConsole }) => {
  const { id, device } = await createHelpRequest(server);
  await createActiveWalk(device);
  await openConsole(`/?request=${id}`);

  await getButton(page, 'Open their Friend Walk').click();

  await expect(page.getByRole('dialog')).toContainText('555-555-0142');
});

test("a district's preset is sent in the member's language", async ({
  page,
  server,
  openConsole,
}) => {
  const { id, device } = await createHelpRequest(server);
  await device.patch('/device', { language: 'es' });
  await openConsole('/preset-replies', server.admin);
  await getButton(page, 'Add reply').click();
  await fillFields(page, { English: 'Lock the door.', Spanish: 'Cierra con llave.' });
  await getButton(page, 'Save').click();
  await page.getByText('Preset reply saved').waitFor();
  await openConsole(`/?request=${id}`);

  await getButton(page, 'Presets').click();
  await page.getByRole('menuitem', { name: 'Lock the door.' }).click();
  await getButton(page, 'Send').click();

  await expect(getMessages(page)).toContainText(['Cierra con llave.']);
});
