import { expect, test } from '../../support/web/fixtures.js';
import { fillFields, saveForm } from '../../support/web/interactions.js';
import { getButton, getField } from '../../support/web/locators.js';

async function saveDistrict(page, server) {
  await saveForm(page, 'Settings saved');
  return (await server.admin.get('/staff/district')).body;
}

test.beforeEach(({ server, openConsole }) => openConsole('/district', server.admin));

test('changed settings are stored', async ({ page, server }) => {
  await fillFields(page, {
    'District name': 'Cedar District',
    'Public emergency number': '555-0198',
    'Duty mailbox': 'Watch@College.example',
  });

  expect(await saveDistrict(page, server)).toMatchObject({
    name: 'Cedar District',
    publicEmergencyNumber: '555-0198',
    dutyMailbox: 'watch@college.example',
  });
});

test('a time zone is found by its common name', async ({ page, server }) => {
  await page.getByRole('combobox', { name: 'Time zone' }).fill('eastern');
  await page.getByRole('option', { name: 'America/New York' }).click();

  expect((await saveDistrict(page, server)).timeZone).toBe('America/New_York');
});

test('a time zone is found by its IANA name', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Time zone' }).fill('America/New_York');

  await expect(page.getByRole('option')).toHaveText([/^America\/New York/]);
});

test('an overnight span says that it ends the next day', async ({ page }) => {
  const friday = page.getByRole('group', { name: 'Friday' });

  await fillFields(friday, { Opens: '18:00', Closes: '02:00' });

  await expect(getField(friday, 'Closes')).toHaveAccessibleDescription('The next day');
});

test('a day can have a second span', async ({ page, server }) => {
  await getButton(page, 'Add hours: Sunday').click();

  const { officeHours } = await saveDistrict(page, server);
  expect(officeHours.filter(({ day }) => day === 0)).toHaveLength(2);
});

test('removing a day’s hours closes that day', async ({ page, server }) => {
  await getButton(page, 'Remove hours: Tuesday').click();

  const { officeHours } = await saveDistrict(page, server);
  expect(officeHours.map(({ day }) => day)).toEqual([0, 1, 3, 4, 5, 6]);
});

test('Monday’s hours are copied to the weekdays only', async ({ page, server }) => {
  await fillFields(page.getByRole('group', { name: 'Monday' }), { Opens: '09:30' });

  await getButton(page, 'Copy Monday to weekdays').click();

  const { officeHours } = await saveDistrict(page, server);
  const copies = officeHours.filter(({ opensAt }) => opensAt === '09:30');
  expect(copies.map(({ day }) => day)).toEqual([1, 2, 3, 4, 5]);
});

test('"Always open" opens the office', async ({ page, server }) => {
  await getButton(page, 'Always open').click();

  const { officeHours } = await saveDistrict(page, server);
  expect(officeHours.filter((span) => span.opensAt === span.closesAt)).toHaveLength(7);
});

test('a closed date is stored', async ({ page, server }) => {
  await getButton(page, 'Add date').click();
  await fillFields(page, { 'Closed on': '2030-12-25' });

  expect((await saveDistrict(page, server)).closedDates).toEqual(['2030-12-25']);
});

test('the test email reaches the duty mailbox', async ({ page, server }) => {
  await getButton(page, 'Send a test email').click();

  await expect(page.getByText('The mail server accepted it')).toBeVisible();
  expect(server.mails).toMatchObject([{ to: 'duty@example.edu' }]);
});

test('an unsaved duty mailbox cannot be tested', async ({ page }) => {
  await fillFields(page, { 'Duty mailbox': 'other@college.example' });

  await expect(getButton(page, 'Save to send a test')).toBeDisabled();
});

test('a save keeps and shows a colleague’s change of another field', async ({ page, server }) => {
  await fillFields(page.getByRole('group', { name: 'Friday' }), { Closes: '15:00' });
  await server.admin.patch('/staff/district', { dutyMailbox: 'watch@college.example' });

  const district = await saveDistrict(page, server);

  expect(district.officeHours[5].closesAt).toBe('15:00');
  await expect(getField(page, 'Duty mailbox')).toHaveValue('watch@college.example');
});

test('a colleague’s change of the same field is replaced only by a second save', async ({
  page,
  server,
}) => {
  await fillFields(page, { 'Duty mailbox': 'mine@college.example' });
  await server.admin.patch('/staff/district', { dutyMailbox: 'watch@college.example' });

  await saveForm(page, 'a colleague changed this to “watch@college.example”');

  expect((await saveDistrict(page, server)).dutyMailbox).toBe('mine@college.example');
});

test('a failed save keeps what was typed', async ({ page }) => {
  await fillFields(page, { 'District name': 'Cedar District' });
  await page.route('**/staff/district', (route) => route.abort());

  await saveForm(page, 'The server did not answer');

  await expect(getField(page, 'District name')).toHaveValue('Cedar District');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await fillFields(page, { 'District name': 'Cedar District' });

  await page.getByRole('link', { name: 'Guides' }).click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'District name')).toHaveValue('Cedar District');
});

test('leaving after a save does not ask', async ({ page, server }) => {
  await getButton(page, 'Add hours: Sunday').click();
  await saveDistrict(page, server);

  await page.getByRole('link', { name: 'Guides' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Guides');
});

test.describe('with a mail server that refuses', () => {
  const mailer = { sendMail: () => Promise.reject(new Error('550')), checkHealth: async () => {} };
  test.use({ serverOptions: { services: { mailer }, environment: { LOG_LEVEL: 'silent' } } });

  test('the test email reports the failure', async ({ page }) => {
    await getButton(page, 'Send a test email').click();

    await expect(page.getByText('The mail server did not accept the message')).toBeVisible();
  });
});
