import { expectAccessible } from '../../support/web/accessibility.js';
import { test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton } from '../../support/web/locators.js';
import { BUILDINGS_CSV, chooseMapFile, postMapPoint } from '../../support/web/mapData.js';

// Each row is a path, the buttons to press on it, and text of the resulting state.
const STATES = [
  ['/setup', [], 'Set up your district'],
  ['/campuses', [], 'North Campus'],
  ['/campuses', ['Add campus', 'Add campus'], 'Enter the latitude'],
  ['/campuses/north', ['AED: Lobby'], '1 point'],
  ['/campuses/south', [], 'No map points yet'],
  ['/campuses/north', ['Edit: Lobby'], 'Edit point'],
  ['/campuses/north', ['Delete: Lobby'], 'Delete “Lobby”?'],
  ['/campuses/north/import', ['Clear a layer'], 'This deletes everything'],
  ['/campuses/north/contacts', [], 'Security desk'],
  ['/campuses/north/contacts', ['Edit: Counseling'], 'Edit contact'],
  ['/campuses/north/contacts', ['Delete: College Police', 'Delete'], 'Every campus needs'],
  ['/campuses/north/details', ['Add geocode', 'Save'], 'Fill this in'],
  ['/campuses/north/details', ['Delete campus'], 'deleted for good'],
  ['/district', ['Add date', 'Always open'], 'Not saved yet'],
  ['/guides', [], 'Earthquake'],
  ['/staff', [], 'Dana Ortiz'],
  ['/staff', ['Invite'], 'Invite a colleague'],
  ['/staff', ['Edit: Dana Ortiz'], 'Edit Dana Ortiz'],
  ['/staff', ['Disable: Dana Ortiz'], 'signed out everywhere'],
  ['/staff', ['Disable: Dana Ortiz', 'Disable', 'Enable: Dana Ortiz'], 'able to sign in'],
  ['/staff', ['Reset password: Dana Ortiz'], 'you can also copy it'],
  ['/staff', ['Reset password: Dana Ortiz', 'Send link'], 'Works once'],
  ['/integrations', [], 'Default campuses: none'],
  ['/integrations', ['New integration'], 'South Campus'],
  ['/integrations', ['Revoke: Siren'], 'cannot be undone'],
  ['/audit-log', [], 'added a map point'],
];

test.beforeEach(async ({ server }) => {
  await postMapPoint(server.admin);
  await server.admin.post('/staff/integrations', { name: 'Siren' });
});

for (const [path, buttonNames, text] of STATES) {
  test(`${[path, ...buttonNames].join(' > ')} is accessible`, async ({
    page,
    server,
    openConsole,
  }) => {
    await openConsole(path, server.admin);

    for (const name of buttonNames) {
      await getButton(page, name).click();
    }

    await expectAccessible(page.getByText(text));
  });
}

test('the import preview is accessible', async ({ page, server, openConsole }) => {
  await openConsole('/campuses/north/import', server.admin);

  await chooseMapFile(page, BUILDINGS_CSV);

  await expectAccessible(page.getByRole('table'));
});

test('the guide editor is accessible', async ({ page, server, openConsole }) => {
  await openConsole('/guides', server.admin);

  await page.getByRole('link', { name: 'Fire' }).click();

  await expectAccessible(page.getByRole('region', { name: 'Spanish preview' }));
});

test('the question about unsaved changes is accessible', async ({ page, server, openConsole }) => {
  await openConsole('/guides/new', server.admin);
  await fillFields(page, { 'English title': 'Flood' });

  await page.getByRole('link', { name: 'Back' }).click();

  await expectAccessible(page.getByText('Leave without saving?'));
});

test('a new integration key is accessible', async ({ page, server, openConsole }) => {
  await openConsole('/integrations', server.admin);
  await getButton(page, 'New integration').click();
  await fillFields(page, { 'Name of the system': 'Fire panel' });

  await getButton(page, 'Create').click();

  await expectAccessible(page.getByText('cannot be shown again'));
});
