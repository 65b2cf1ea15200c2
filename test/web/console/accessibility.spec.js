import { randomUUID } from 'node:crypto';

import { postAlert, postScheduledAlert } from '../../support/records.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { createCapSender } from '../../support/web/capMessages.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton } from '../../support/web/locators.js';
import {
  ARTS,
  createChat,
  createFlaggedWalk,
  createHelpRequest,
  createPhoto,
  createTip,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

async function seedConsole(server) {
  await postScheduledAlert(server.admin, { sendAt: '2099-01-01T13:00:00Z' });
  const sendCapMessage = await createCapSender(server);
  await createFlaggedWalk(server);
  const profile = { name: 'Ana', callbackPhone: '555-555-0188', isHurt: true };
  const { device, conversationId } = await createHelpRequest(server, { ...LIBRARY, ...profile });
  const pastRequest = await createHelpRequest(server, ARTS);
  await Promise.all([
    postMemberMessage(device, conversationId, 'I am under a desk.'),
    server.admin.post(`/staff/conversations/${conversationId}/messages`, {
      id: randomUUID(),
      body: 'Stay there.',
    }),
    server.admin.post(`/staff/help-requests/${pastRequest.id}/resolve`),
    server.admin.post('/staff/test-devices', { label: 'Desk phone' }),
    createHelpRequest(server, ARTS),
    createTip(server, { ...LIBRARY, photo: await createPhoto() }),
    createChat(server),
    postAlert(server.admin),
    sendCapMessage(),
  ]);
}

async function expectAccessiblePage(page) {
  await expect(page.getByRole('progressbar', { includeHidden: true })).toHaveCount(0);
  await expectAccessible(page.locator('body'));
}

// Each view is a path, followed by the names of the controls that lead to it.
const VIEWS = {
  'the Dashboard': ['/'],
  'a help request': ['/', /^Help request · Ana/],
  'the resolve dialog': ['/', /^Help request · Ana/, 'Resolve'],
  'the mute dialog': ['/', /^Help request · Ana/, 'Mute for an hour'],
  'the grouped queue': ['/', 'Group by building'],
  'the group message dialog': ['/', 'Group by building', /^Message everyone/],
  'the all-clear dialog': ['/', 'All clear'],
  'the update dialog': ['/', 'Send update'],
  'an incoming alert': ['/', /^Incoming alert/],
  'the dismiss dialog': ['/', /^Incoming alert/, 'Dismiss'],
  'the composer with errors': ['/alerts/new', 'Review alert'],
  'the composer of a drill': ['/alerts/new', 'Drill', 'Evacuation', 'More options', 'Send later'],
  'the confirmation of a test': ['/', /^Incoming alert/, 'Test', 'Review test'],
  'the sent alerts': ['/alerts'],
  'a sent alert': ['/alerts', /^Gas leak/],
  'a scheduled alert': ['/alerts/scheduled', /^Closed for snow/],
  'the export dialog': ['/alerts', 'Export'],
  'the templates': ['/alerts/templates'],
  'the template editor': ['/alerts/templates', /^Lockdown/],
  'the delete dialog': ['/alerts/templates', 'Delete: Lockdown'],
  'the test phones': ['/alerts/test-phones'],
  'the test phone dialog': ['/alerts/test-phones', 'Add a test phone'],
  'the tips': ['/tips'],
  'a tip': ['/tips', /^Hazard/],
  'a chat': ['/chats', /^Student/],
  'a flagged walk': ['/walks', /^Flagged walk/],
  'the close walk dialog': ['/walks', /^Flagged walk/, 'Close with a note'],
  'the records': ['/records'],
  'a timeline': ['/help-requests', /Resolved/],
  'an unknown address': ['/unknown'],
};

for (const [viewName, [path, ...controlNames]] of Object.entries(VIEWS)) {
  test(`WCAG 2.1 AA holds for ${viewName}`, async ({ page, server, openConsole }) => {
    await seedConsole(server);
    await openConsole(path);

    for (const name of controlNames) {
      await ['link', 'button', 'radio', 'switch']
        .map((role) => page.getByRole(role, { name, exact: true }))
        .reduce((first, second) => first.or(second))
        .click();
    }

    await expectAccessiblePage(page);
  });
}

test('WCAG 2.1 AA holds for the sign-in page with errors', async ({ page }) => {
  await page.goto('/console');

  await getButton(page, 'Sign in').click();
  await page.getByText('Fill this in.').waitFor();

  await expectAccessiblePage(page);
});

test('WCAG 2.1 AA holds for the drawer of a narrow screen', async ({ page, openConsole }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openConsole();

  await getButton(page, 'Menu').click();

  await expectAccessiblePage(page);
});
