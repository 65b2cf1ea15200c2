import { startSmtpReceiver } from '../../../dev/smtpReceiver.js';
import { registerDevice } from '../../support/apiClient.js';
import { createTestDatabase } from '../../support/database.js';
import { runCli, startServerProcess } from '../../support/serverProcess.js';
import { expect, test as baseTest } from '../../support/web/fixtures.js';
import { fillFields, saveForm } from '../../support/web/interactions.js';
import { getButton } from '../../support/web/locators.js';
import { BUILDINGS_CSV, chooseMapFile } from '../../support/web/mapData.js';
import { signInAfterSetup, submitAccountSetup } from '../account/accountSteps.js';

const ADMIN_EMAIL = 'chief@college.example';

const test = baseTest.extend({
  server: async ({ serverOptions: { environment } }, provideFixture) => {
    const database = await createTestDatabase();
    const smtpReceiver = await startSmtpReceiver(() => {});
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtpReceiver.url,
      ...environment,
    });
    await provideFixture(server);
    await server.stop();
    await Promise.all([smtpReceiver.stop(), database.drop()]);
  },
});

// One at a time: each server process adds up to 17 database connections to those of the workers.
test.describe.configure({ mode: 'default' });

async function openSetupStep(page, title) {
  await page.getByRole('link', { name: 'Set-up' }).click();
  await page.getByRole('link', { name: `To do ${title}` }).click();
}

async function addCampus(page) {
  await openSetupStep(page, 'Add a campus');
  await getButton(page, 'Add campus').click();
  await fillFields(page, {
    'Campus name': 'Cedar Hill',
    'Police phone number': '(555) 555-0141',
    'Center of the campus': '38.65, -121.35',
  });
  await page.keyboard.press('Enter');
  await page.waitForURL(/cedar-hill/);
}

test.beforeEach(async ({ page, server }) => {
  const cliOutput = await runCli(server.environment, 'create-admin', ADMIN_EMAIL, 'Riley Park');
  await page.goto(cliOutput.match(/http\S+/)[0]);
  const { nextTotpCode } = await submitAccountSetup(page);
  await signInAfterSetup(page, ADMIN_EMAIL, nextTotpCode);
});

test('the CLI’s first admin of an empty production server sees every setup step open', async ({
  page,
}) => {
  await page.getByRole('link', { name: 'Finish setting up' }).click();

  await expect(page.getByText('0 of 8 done')).toBeVisible();
});

test('a test email is accepted after the first save of the district’s settings', async ({
  page,
}) => {
  await openSetupStep(page, 'Enter the district’s settings');
  await fillFields(page, {
    'District name': 'Cedar District',
    'Public emergency number': '555-0199',
    'Duty mailbox': 'duty@college.example',
  });
  await saveForm(page, 'Settings saved');

  await getButton(page, 'Send a test email').click();

  await expect(page.getByText('The mail server accepted it')).toBeVisible();
});

test('the app can choose the first campus, with its police number', async ({ page, server }) => {
  await addCampus(page);

  const device = await registerDevice(server.url, { campusId: 'cedar-hill' });

  expect((await device.get('/campuses')).body).toMatchObject([{ name: 'Cedar Hill' }]);
  expect((await device.get('/device')).body.campusId).toBe('cedar-hill');
  expect((await device.get('/contacts')).body).toMatchObject([{ phone: '(555) 555-0141' }]);
});

test('the buildings imported for the first campus reach the app', async ({ page, server }) => {
  await addCampus(page);

  await chooseMapFile(page, BUILDINGS_CSV);
  await getButton(page, 'Import 2 buildings').click();

  await expect(page.getByText('Imported 2 buildings')).toBeVisible();
  const device = await registerDevice(server.url, { campusId: 'cedar-hill' });
  expect((await device.get('/mappoints')).body).toHaveLength(2);
});
