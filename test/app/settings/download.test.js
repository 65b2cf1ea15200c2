import { screen, waitFor } from '@testing-library/react-native';

import { saveRecipient } from '../../../src/state/sharing/actions.js';
import { pressButton, expectEmptyOutbox } from '../../support/app/renderApp.js';
import { openSettings } from '../../support/app/settings.js';
import { JORDAN } from '../../support/app/sharing.js';

test("Download my data shares a JSON file of the server's records", async () => {
  const { services, store } = await openSettings();
  await saveRecipient(store, JORDAN);
  await expectEmptyOutbox(store);

  await pressButton(/Download my data/);

  const content = { device: { campusId: 'north' }, recipients: [JORDAN] };
  await waitFor(() =>
    expect(services.files.sharedFiles).toMatchObject([{ fileName: 'quadlight-data.json', content }])
  );
});

test('offline, Download my data says that it cannot connect', async () => {
  const { services } = await openSettings();
  services.network.setOnline(false);

  await pressButton(/Download my data/);

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
});

test('a file that cannot be written is reported', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.files, 'shareJsonFile').mockRejectedValue(new Error('The disk is full'));

  await pressButton(/Download my data/);

  expect(await screen.findByText(/Couldn't create the file/)).toBeOnTheScreen();
});
