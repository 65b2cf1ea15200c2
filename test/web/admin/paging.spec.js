import { enrollDutyDevice, putEscalationSteps } from '../../support/paging.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getRows } from '../../support/web/locators.js';

test('an admin enrolls a duty phone and puts it in a step', async ({
  page,
  server,
  openConsole,
}) => {
  const device = await server.registerDevice({ pushToken: 'patrol', platform: 'ios' });
  await openConsole('/paging', server.admin);

  await getButton(page, 'Add a duty phone').click();
  await fillFields(page, { 'Whose phone is it?': 'Patrol 1' });
  await getButton(page, 'Get a code').click();
  await device.post('/device/test-enrollment', {
    code: await page.getByRole('code').textContent(),
  });
  await getButton(page, 'Test: Patrol 1').waitFor();
  await getButton(page, 'Add a step').click();
  await page.getByRole('checkbox', { name: 'Patrol 1' }).check();
  await fillFields(page, {
    'Seconds after the alarm': '45',
    'Email addresses': 'Chief@example.edu',
  });
  await getButton(page, 'Save').click();

  await expect(getRows(page, 'Steps')).toHaveText([
    /After 45 seconds.*Patrol 1, chief@example.edu/,
  ]);
});

test('a test page reports the result for each recipient', async ({ page, server, openConsole }) => {
  const { id, device } = await enrollDutyDevice(server, 'Patrol');
  await putEscalationSteps(server, { delayS: 0, dutyDeviceIds: [id] });
  await device.delete('/device');
  await openConsole('/paging', server.admin);

  await getButton(page, 'Send a test page').click();
  await getButton(page, 'Send now').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    'Patrol: The phone can no longer be reached.',
    'duty@example.edu: Sent.',
  ]);
});

test('a dispatcher is warned of an unreachable duty phone', async ({
  page,
  server,
  openConsole,
}) => {
  await (await enrollDutyDevice(server)).device.delete('/device/duty-enrollment');

  await openConsole();

  await expect(page.getByText('1 duty phone cannot be reached.')).toBeVisible();
});

test('WCAG 2.1 AA holds for the paging settings', async ({ page, server, openConsole }) => {
  const { id } = await enrollDutyDevice(server);
  await putEscalationSteps(server, { delayS: 0, dutyDeviceIds: [id] });

  await openConsole('/paging', server.admin);
  await getRows(page, 'Steps').waitFor();

  await expectAccessible(page.locator('body'));
});
