import { postAlert } from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton } from '../../support/web/locators.js';
import { postMapPoint } from '../../support/web/mapData.js';

function getChecklist(page) {
  return page.getByRole('region', { name: 'Set up your district' });
}

test('a finished step is marked as done', async ({ page, server, openConsole }) => {
  await openConsole('/setup', server.admin);

  await page.getByRole('link', { name: 'To do Send a test email' }).click();
  await getButton(page, 'Send a test email').click();
  await expect(page.getByText('The mail server accepted it')).toBeVisible();
  await page.getByRole('link', { name: 'Set-up' }).click();

  await expect(page.getByRole('link', { name: 'Done Send a test email' })).toBeVisible();
});

test('the checklist leaves the sidebar after its last step, the test alert', async ({
  page,
  server,
  openConsole,
}) => {
  const { admin } = server;
  const [guide] = (await admin.get('/staff/guides')).body;
  await admin.patch(`/staff/guides/${guide.id}`, { isPublished: true });
  await admin.post('/staff/district/test-mail');
  await admin.post('/staff/test-pages');
  await postMapPoint(admin);
  const { code } = (await admin.post('/staff/test-devices', { label: 'Desk phone' })).body;
  await (await server.registerDevice()).post('/device/test-enrollment', { code });
  await openConsole('/setup', admin);
  await expect(getChecklist(page)).toContainText('7 of 8 done');

  await postAlert(admin, { mode: 'test' });

  await expect(page.getByRole('link', { name: 'Set-up' })).toBeHidden();
});

test('a dispatcher sees no checklist', async ({ page, openConsole }) => {
  await openConsole('/');

  await expect(page.getByText('Needs attention').first()).toBeVisible();
  await expect(page.getByRole('link', { name: /Set-up|setting up/ })).toHaveCount(0);
});
