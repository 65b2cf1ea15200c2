import { screen } from '@testing-library/react-native';

import { saveLanguageOverride } from '../../../src/state/profile/actions.js';
import { pressButton } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { openSettings } from '../../support/app/settings.js';

test("About shows the version and the district's name", async () => {
  await openSettings();

  await pressButton(/About/);

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/Alder Valley College District/)).toBeOnTheScreen();
});

test('a row opens the details that are sent with a help request', async () => {
  await openSettings();

  await pressButton('My emergency details');

  expect(await screen.findByLabelText('Callback number')).toBeOnTheScreen();
});

test("the privacy policy states the district's retention period", async () => {
  await server.requestAsStaff('PATCH', '/staff/district', { tipRetentionMonths: 84 });
  await openSettings();

  await pressButton(/Privacy policy/);

  expect(await screen.findByText(/7 years after staff close the tip/)).toBeOnTheScreen();
});

test.each([
  ['en', /Privacy policy/, 'What the district stores'],
  ['es', /Política de privacidad/, 'Qué guarda el distrito'],
])('the privacy policy in "%s" opens offline', async (language, rowName, expectedHeading) => {
  const { services, store } = await openSettings();
  services.network.setOnline(false);
  await saveLanguageOverride(store, language);

  await pressButton(rowName);

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});
