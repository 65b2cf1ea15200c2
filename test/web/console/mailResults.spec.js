import { postAlert } from '../../support/records.js';
import { startTestSmtpServer } from '../../support/smtpServer.js';
import { test as consoleTest, expect } from '../../support/web/fixtures.js';
import { getButton, getRows } from '../../support/web/locators.js';

const REFUSAL = '550 5.1.1 User unknown';
const KNOWN_ADDRESSES = ['staff@example.edu', 'students@example.edu'];

const test = consoleTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  serverOptions: async ({}, provideFixture) => {
    const smtp = await startTestSmtpServer();
    smtp.onRecipient = (address) => !KNOWN_ADDRESSES.includes(address) && REFUSAL;
    await provideFixture({ environment: { SMTP_URL: smtp.url, LOG_LEVEL: 'silent' } });
    await smtp.stop();
  },
});

async function sendAlertToThreeLists(server) {
  const mailingLists = ['old@example.edu', ...KNOWN_ADDRESSES];
  await server.admin.patch('/staff/campuses/north', { mailingLists });
  return (await postAlert(server.dispatcher)).body;
}

test("an alert's page names the list that refused it", async ({ page, server, openConsole }) => {
  const alert = await sendAlertToThreeLists(server);

  await openConsole(`/alerts/${alert.id}`);

  const results = page.getByRole('status', { name: 'Mailing lists' });
  await expect(results).toContainText('2 of 3 lists accepted');
  await expect(results).toContainText(`old@example.edu: Refused (${REFUSAL})`);
});

test('the dashboard flags an alert that a list refused', async ({ page, server, openConsole }) => {
  const { title } = await sendAlertToThreeLists(server);

  await openConsole();

  await expect(page.getByRole('article', { name: title })).toContainText('2 of 3 lists accepted');
});

test('a refused invitation appears without a reload', async ({ page, server, openConsole }) => {
  await openConsole('/staff', server.admin);

  await server.admin.post('/staff/users', { email: 'x@example.edu', name: 'Kim', role: 'admin' });

  const row = getRows(page, 'Staff').filter({ hasText: 'x@example.edu' });
  await expect(row).toContainText('Invitation refused');
  await expect(row).toContainText(REFUSAL);
});

test("a refused test email shows the server's reply", async ({ page, server, openConsole }) => {
  await openConsole('/district', server.admin);

  await getButton(page, 'Send a test email').click();

  await expect(page.getByText(REFUSAL)).toBeVisible();
});
