import { DAY_MS } from '@quadlight/common/time.js';
import { screen } from '@testing-library/react-native';

import { DEMO_DISTRICT } from '../../../dev/demo/campuses.js';
import { openChat } from '../../support/app/chat.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, opensAt: '00:00', closesAt: '00:00' }));

// The office is open 24 hours a day, except from two to four days from now.
beforeEach(() => {
  const closedDates = [2, 3, 4].map((dayCount) =>
    new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10)
  );
  const district = { ...DEMO_DISTRICT, officeHours: ALL_WEEK, closedDates };
  return server.requestAsStaff('PUT', '/staff/district', district);
});

test("an open office shows today's hours with the district's time zone", async () => {
  await openChat();

  expect(await screen.findByText('Open now')).toBeOnTheScreen();
  expect(screen.getByText(/24 hours P[SD]T$/)).toBeOnTheScreen();
});

test('an office that has closed since the launch shows the non-emergency number', async () => {
  await renderOnboardedApp();
  await server.advanceClock(3 * DAY_MS);

  await pressButton('Chat');

  expect(await screen.findByText('Closed now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call (555) 555-0112' })).toBeOnTheScreen();
});

test('offline, the chat does not claim that the office is open', async () => {
  const { services } = await openChat();
  await screen.findByText('Open now');

  services.network.setOnline(false);

  await screen.findByText('Not connected');
  expect(screen.queryByText('Open now')).toBeNull();
});
