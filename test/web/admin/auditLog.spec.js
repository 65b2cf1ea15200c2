import { postAlert } from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton } from '../../support/web/locators.js';
import { postMapPoint } from '../../support/web/mapData.js';

test('the newest entry says who did what, in plain words', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.dispatcher);

  await openConsole('/audit-log', server.admin);

  await expect(page.getByRole('main').getByRole('listitem').first()).toContainText(
    /Dana Ortiz sent an alert\s*Gas leak in Science/
  );
});

test('a search finds a change with its old and new value', async ({
  page,
  server,
  openConsole,
}) => {
  await server.admin.patch('/staff/district', { tipRetentionMonths: 84 });
  await openConsole('/audit-log', server.admin);

  await page.getByRole('searchbox').fill('tips kept');

  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([
    /Tips kept for: 2 years → 7 years/,
  ]);
});

test('"Show older" loads the entries past the first page', async ({
  page,
  server,
  openConsole,
}) => {
  await Promise.all(Array.from({ length: 50 }, () => postMapPoint(server.admin)));
  await openConsole('/audit-log', server.admin);

  await getButton(page, 'Show older').click();

  await expect(page.getByText('changed the district settings')).toBeVisible();
});
