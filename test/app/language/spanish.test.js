import { screen, waitFor } from '@testing-library/react-native';

import { saveStoredValue } from '../../../src/state/core/storage.js';
import { languageOverrideAtom } from '../../../src/state/profile/atoms.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function renderAppWithLanguages(languageTags) {
  return renderOnboardedApp({ preparePhone: ({ locale }) => locale.setLanguageTags(languageTags) });
}

test("the app uses the first of the phone's languages that it has", async () => {
  await renderAppWithLanguages(['fr-FR', 'es-MX', 'en-US']);

  expect(screen.getByRole('button', { name: 'Emergencia' })).toBeOnTheScreen();
});

test("Emergency Options has a contact's Spanish name and description", async () => {
  await renderAppWithLanguages(['es-US']);

  await pressButton('Emergencia');

  const contact = await screen.findByRole('button', { name: /Consejería/ });
  expect(contact).toHaveTextContent(/Confidencial/);
});

test('the override changes the open screen and reaches the server', async () => {
  const { store } = await renderAppWithLanguages(['en-US']);

  await saveStoredValue(store, languageOverrideAtom, 'es');

  expect(await screen.findByRole('button', { name: 'Mapas' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.queryRows('SELECT language FROM devices')).toEqual([{ language: 'es' }])
  );
});

test.each([
  ['Fuga de gas', { es: { title: 'Fuga de gas', body: 'Salga del edificio.' } }],
  ['Gas leak in Science', {}],
])('a Spanish phone shows "%s" for translations %j', async (expectedTitle, translations) => {
  const { services } = await renderAppWithLanguages(['es-US']);

  await server.sendAlert({ translations });

  await screen.findByText(expectedTitle);
  expect(services.pushGateway.shownNotifications).toMatchObject([{ title: expectedTitle }]);
});
