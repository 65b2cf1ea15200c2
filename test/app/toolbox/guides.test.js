import { screen } from '@testing-library/react-native';

import { saveLanguageOverride } from '../../../src/state/profile/actions.js';
import { FONT_FAMILIES } from '../../../src/styles/theme.js';
import { pressButton, pressControl, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { openToolbox } from '../../support/app/toolbox.js';

const GUIDE = {
  id: '0b9f6c1e-5f0a-4c56-9d53-2f4a7b1c8e11',
  title: 'Floods',
  bodyMarkdown: 'Move to **high ground**',
  isPublished: true,
};

async function openGuide(fields) {
  await server.requestAsStaff('POST', '/staff/guides', { ...GUIDE, ...fields });
  const app = await openToolbox();
  await pressButton(/Safety guides/);
  await pressButton(/Floods/);
  return app;
}

test('the unpublished starter guides are not listed', async () => {
  await openToolbox();

  await pressButton(/Safety guides/);

  expect(await screen.findByText('No guides yet')).toBeOnTheScreen();
});

test("Markdown is set in the app's font", async () => {
  await openGuide();

  expect(await screen.findByText('Move to')).toHaveStyle({ fontFamily: FONT_FAMILIES.regular });
  expect(screen.getByText('high ground')).toHaveStyle({ fontFamily: FONT_FAMILIES.bold });
});

test('"(c)" stays as it was typed', async () => {
  await openGuide({ bodyMarkdown: '(a) run, (b) hide, (c) fight' });

  expect(await screen.findByText('(a) run, (b) hide, (c) fight')).toBeOnTheScreen();
});

test('a guide can be read after an offline restart', async () => {
  const { services } = await openGuide();
  services.network.setOnline(false);

  await restartApp(services);
  await pressButton('Toolbox');
  await pressButton(/Safety guides/);
  await pressButton(/Floods/);

  expect(await screen.findByText('high ground')).toBeOnTheScreen();
});

test.each([
  ['its translation', { es: { title: 'Inundaciones', bodyMarkdown: 'Sube' } }, 'Sube'],
  ['the English without one', {}, 'high ground'],
])('in Spanish a guide shows %s', async (description, translations, expectedText) => {
  const { store } = await openGuide({ translations });

  await saveLanguageOverride(store, 'es');

  await screen.findByText('Guía de seguridad');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['https://example.edu/floods', ['https://example.edu/floods']],
  ['tel:5555550114', ['tel:5555550114']],
  ['otherapp://pay', []],
])('a link to %s opens %j', async (url, expectedUrls) => {
  const { services } = await openGuide({ bodyMarkdown: `[More](${url})` });

  await pressControl('link', 'More');

  expect(services.links.openedUrls).toEqual(expectedUrls);
});

test('an open guide that is unpublished says so', async () => {
  await openGuide();

  await server.requestAsStaff('PATCH', `/staff/guides/${GUIDE.id}`, { isPublished: false });

  expect(await screen.findByText('This guide was removed')).toBeOnTheScreen();
});
