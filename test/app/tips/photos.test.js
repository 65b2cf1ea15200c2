import { screen } from '@testing-library/react-native';

import { PHOTO_UPLOAD_TIMEOUT_MS } from '../../../src/api/tips.js';
import { pressButton, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import {
  fillTip,
  openTipForm,
  recordRequests,
  sendTip,
  TIP_DESCRIPTION,
  waitForStoredTip,
} from '../../support/app/tips.js';

test('a camera photo is uploaded with a long timeout', async () => {
  const { services } = await openTipForm();
  const requests = recordRequests(services);

  await pressButton('Take photo');
  await sendTip();

  expect(await waitForStoredTip()).toMatchObject({ hasPhoto: true });
  expect(requests.find(({ url }) => url === '/tips').timeout).toBe(PHOTO_UPLOAD_TIMEOUT_MS);
});

test('a denied camera is explained and not opened', async () => {
  const { services } = await openTipForm();
  services.permissions.setPromptAnswer('camera', 'denied');

  await pressButton('Take photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(services.photos.pickedSources).toEqual([]);
});

test('removing the photo deletes its file', async () => {
  const { services } = await openTipForm();
  await pressButton('Choose photo');

  await pressButton('Remove photo');

  expect(services.photos.photoFiles.size).toBe(0);
});

test('a photo taken while Android had destroyed the app reopens the draft', async () => {
  const { services } = await openTipForm();
  await fillTip();
  services.photos.hasPendingPhoto = true;

  await restartApp(services);

  expect(await screen.findByLabelText('Attached photo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(TIP_DESCRIPTION);
});

test('past the daily quota the sender is told that the photo was left out', async () => {
  await server.restart({ environment: { DAILY_PHOTO_QUOTA: 1 } });
  await openTipForm();
  await server.queryRows(
    `WITH tip AS (
       INSERT INTO tips
         (id, campus_id, ref_code, category, description, anonymous, has_photo, written_at, created_at)
       VALUES (gen_random_uuid(), 'north', 'K7M3QX', 'other', 'Earlier tip', true, true, now(), now())
       RETURNING id
     )
     INSERT INTO tip_photos SELECT id, 'photo' FROM tip`
  );

  await sendTip({ hasPhoto: true });

  expect(await screen.findByText('Photo not included')).toBeOnTheScreen();
});
