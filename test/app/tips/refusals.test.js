import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/app/renderApp.js';
import {
  fillTip,
  openTipForm,
  sendTip,
  TIP_DESCRIPTION,
  waitForStoredTip,
} from '../../support/app/tips.js';

const OTHER_DESCRIPTION = 'The light in Lot B is out';

async function sendTipWithUnreadablePhoto() {
  const app = await openTipForm();
  app.services.photos.nextPhoto = btoa('not an image');
  await sendTip({ hasPhoto: true, isAnonymous: true });
  await screen.findByText(/^The photo couldn't be read/);
  return app;
}

test('a tip with a refused photo is edited and sent with its text, still anonymous', async () => {
  await sendTipWithUnreadablePhoto();

  await pressButton('Edit tip');
  await pressButton('Send anonymous tip');

  expect(await waitForStoredTip()).toMatchObject({
    description: TIP_DESCRIPTION,
    deviceId: null,
    hasPhoto: false,
  });
});

test('a refused tip does not block a later one', async () => {
  await sendTipWithUnreadablePhoto();
  await pressButton('Back');
  await pressButton('Report a Tip');

  await sendTip({ description: OTHER_DESCRIPTION });

  expect(await waitForStoredTip()).toMatchObject({ description: OTHER_DESCRIPTION });
});

test('editing a refused tip asks before it replaces another draft', async () => {
  await sendTipWithUnreadablePhoto();
  await pressButton('Back');
  await pressButton('Report a Tip');
  await fillTip({ description: OTHER_DESCRIPTION });
  await pressButton('My Tips');

  await pressButton('Edit tip');
  await pressButton('Replace draft');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(TIP_DESCRIPTION);
});

test('a refused tip is reached from Home, and discarded with its photo', async () => {
  const { services } = await sendTipWithUnreadablePhoto();
  await pressButton('Back');
  await pressButton('Review');

  await pressButton('Discard');
  await pressButton('Discard');

  expect(await screen.findByText('No tips yet')).toBeOnTheScreen();
  expect(services.photos.photoFiles.size).toBe(0);
});

test('a tip whose photo file is gone is kept for editing', async () => {
  const { services } = await openTipForm();
  await fillTip({ hasPhoto: true });
  services.photos.photoFiles.clear();

  await pressButton('Send tip');
  await pressButton('Edit tip');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(TIP_DESCRIPTION);
  expect(screen.getByText(/^The photo is no longer on this phone/)).toBeOnTheScreen();
});
