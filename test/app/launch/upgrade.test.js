import { screen, waitFor } from '@testing-library/react-native';

import { createPhone } from '../../support/app/phone.js';
import { pressButton, renderApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { listStoredTips } from '../../support/app/tips.js';

const TIME = '2025-01-06T17:00:00.000Z';
const ID = '0b9f6c1e-5f0a-4c56-9d53-2f4a7b1c8e11';
const TIP = { category: 'theft', anonymous: false, location: null, photoId: null };

// Items as version 1.0.0 stores them. If a test here fails, add a migration: do not edit these.
const VALUES_BY_KEY = {
  profile: {
    campusId: 'north',
    role: 'student',
    extraCampusIds: [],
    followedSince: { north: TIME },
    onboardedAt: TIME,
  },
  helpProfile: { name: 'Alex', callbackPhone: '', accessNeeds: 'Text only' },
  recipients: [{ id: ID, name: 'Jordan', channel: 'sms', value: '(916) 555-0142' }],
  anonymousTips: [{ refCode: 'K7M3QX', isPhotoOmitted: false }],
  tipDraft: { ...TIP, description: 'Draft description', refusal: null },
  outbox: [
    {
      id: ID,
      type: 'tip',
      subject: ID,
      payload: { ...TIP, description: 'Pending description', campusId: 'north' },
      createdAt: TIME,
      refusal: null,
    },
  ],
};

beforeEach(async () => {
  const services = createPhone(server.phoneUrl);
  for (const [key, value] of Object.entries(VALUES_BY_KEY)) {
    services.storage.items.set(key, JSON.stringify({ version: 1, value }));
  }
  await renderApp(services);
});

describe('after an update from 1.0.0', () => {
  test('a pending tip is delivered', async () => {
    await waitFor(async () =>
      expect(await listStoredTips()).toMatchObject([{ description: 'Pending description' }])
    );
  });

  test('the tip draft is kept', async () => {
    await pressButton(/^Report a Tip/);

    expect(await screen.findByDisplayValue('Draft description')).toBeOnTheScreen();
  });

  test("an anonymous tip's code is kept", async () => {
    await pressButton(/^Report a Tip/);
    await pressButton('My Tips');

    expect(await screen.findByText(/K7M3QX/)).toBeOnTheScreen();
  });

  test('a saved recipient is kept', async () => {
    await pressButton("I'm OK");

    expect(await screen.findByRole('radio', { name: 'Jordan' })).toBeOnTheScreen();
  });

  test('the emergency details are kept', async () => {
    await pressButton('Settings');
    await pressButton('My emergency details');

    expect(await screen.findByDisplayValue('Text only')).toBeOnTheScreen();
  });
});
