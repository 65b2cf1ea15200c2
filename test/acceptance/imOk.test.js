import { screen, waitFor } from '@testing-library/react-native';

import { NORTH_CAMPUS } from '../support/app/campusMap.js';
import {
  composeText,
  denyLocation,
  JORDAN,
  listShareEvents,
  openTileAt,
  waitForComposedMessage,
} from '../support/app/sharing.js';

test("check 11: with location denied, I'm OK explains and sends text only", async () => {
  const { services } = await openTileAt("I'm OK", NORTH_CAMPUS, denyLocation);
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByText(/it won't say where you are/)).toBeOnTheScreen();

  await composeText();

  expect(await waitForComposedMessage(services)).toEqual({
    channel: 'sms',
    recipient: JORDAN.value,
    body: "I'm OK",
  });
  await waitFor(async () =>
    expect(await listShareEvents()).toMatchObject([{ type: 'imOk', message: "I'm OK", lat: null }])
  );
});
