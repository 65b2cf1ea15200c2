import { postAlert, postAlertPhoto } from '../../support/records.js';
import {
  fillAlert,
  getBuildingField,
  openMoreOptions,
  sendAlert,
} from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { selectOption } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { postMapPoint } from '../../support/web/mapData.js';
import {
  createBuildings,
  createHelpRequest,
  createPhoto,
  createTip,
  LIBRARY,
} from '../../support/web/queueRecords.js';

function startAlert(page) {
  return page.getByRole('link', { name: 'Start an alert' }).click();
}

test('a lockdown goes out from a help request in five clicks, with no typing', async ({
  page,
  server,
  openConsole,
}) => {
  const { body: building } = await postMapPoint(server.admin, {
    type: 'building',
    name: 'Library',
    ...LIBRARY,
  });
  const { id } = await createHelpRequest(server, LIBRARY);
  await openConsole(`/?request=${id}`);

  await startAlert(page);
  await getButton(page, 'Lockdown').click();
  await getButton(page, 'Library, where the sender is').click();
  const alert = await sendAlert(page, server);

  expect(alert).toMatchObject({
    body: expect.stringContaining('at Library, North Campus.'),
    campusIds: ['north'],
    buildingId: building.id,
  });
});

test('the building of a tip’s sender is offered, and not filled in', async ({
  page,
  server,
  openConsole,
}) => {
  await createBuildings(server);
  await openConsole(`/tips/${(await createTip(server, LIBRARY)).id}`);

  await startAlert(page);
  await getButton(page, 'Lockdown').click();

  await expect(getButton(page, 'Library, where the sender is')).toBeVisible();
  await expect(getBuildingField(page)).toHaveValue('');
});

test('the building field offers the buildings of the chosen campus', async ({
  page,
  server,
  openConsole,
}) => {
  await createBuildings(server);
  await postMapPoint(server.admin, { type: 'building', name: 'Gym', campusId: 'south' });
  await openConsole('/alerts/new?campus=north');
  await getButton(page, 'Lockdown').click();

  await getBuildingField(page).click();

  await expect(page.getByRole('option')).toHaveText([/^Arts/, /^Library/]);
});

test('an alert is sent with a guide and a described photo', async ({
  page,
  server,
  openConsole,
}) => {
  const { body: guide } = await server.admin.post('/staff/guides', {
    title: 'Gas leaks',
    bodyMarkdown: 'Leave.',
    isPublished: true,
  });
  const file = { name: 'van.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() };
  await openConsole('/alerts/new');
  await fillAlert(page);
  await openMoreOptions(page);

  await selectOption(page, 'Guide', 'Gas leaks');
  await page.getByLabel('Photo file').setInputFiles(file);
  await getField(page, 'Photo description').fill('A grey van');

  expect(await sendAlert(page, server)).toMatchObject({
    guideId: guide.id,
    photoAltText: 'A grey van',
  });
});

test('a photo is withdrawn from its alert’s page', async ({ page, server, openConsole }) => {
  const { body: photo } = await postAlertPhoto(server.admin, await createPhoto());
  const { body: alert } = await postAlert(server.admin, { photoId: photo.id, photoAltText: 'Van' });
  await openConsole(`/alerts/${alert.id}`);

  await getButton(page, 'Withdraw photo').click();
  await getButton(page, 'Withdraw').click();

  await expect(page.getByRole('region', { name: 'Photo' })).toContainText('was withdrawn');
});

test('a tip that answers an alert appears on the alert’s page', async ({
  page,
  server,
  openConsole,
}) => {
  const { body: alert } = await postAlert(server.admin);
  await openConsole(`/alerts/${alert.id}`);

  await createTip(server, { alertId: alert.id, description: 'I saw that van in Lot B.' });

  await expect(getRows(page, 'Tips')).toHaveText([/I saw that van/]);
});
