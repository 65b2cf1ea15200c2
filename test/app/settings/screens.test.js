import { screen } from '@testing-library/react-native';

import { saveLanguageOverride } from '../../../src/state/actions/language.js';
import { setWindow } from '../../support/app/phone.js';
import { listUnnamedControls } from '../../support/app/queries.js';
import { pressButton } from '../../support/app/renderApp.js';
import { openSettings } from '../../support/app/settings.js';
import { openTileAt } from '../../support/app/sharing.js';

const TOUR_BUTTON_NAMES = [
  ['Flashlight', 'Back', 'Loud alarm', 'Back', /Fake call/, 'Back'],
  [/Share Location/, 'Send by text', 'Close', 'Back', /I'm OK/, 'Back', 'Back'],
  ['Settings', /Saved recipients/, 'Add a recipient', 'Back', 'Back', /Delete my data/],
].flat();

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

test('with 200% text, every control of the Toolbox and Settings has a role and a name', async () => {
  setWindow({ width: 320, height: 568, fontScale: 2 });
  await openTileAt('Toolbox');

  for (const name of TOUR_BUTTON_NAMES) {
    await pressButton(name);
    expect(listUnnamedControls()).toEqual([]);
  }
});
