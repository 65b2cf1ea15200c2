import { screen } from '@testing-library/react-native';

import { openConsole } from '../support/app/browser.js';
import { listTexts } from '../support/app/queries.js';
import { pressButton } from '../support/app/renderApp.js';
import { listStoredTips, openTipForm, sendTip } from '../support/app/tips.js';

const REF_CODE_PATTERN = /^Code \w{6}$/;

test('check 7: a tip written offline is pending, then has a code and is listed in the console', async () => {
  const description = 'Broken light';
  const { services } = await openTipForm();
  const page = await openConsole();
  await page.getByRole('navigation').getByRole('link', { name: 'Tips' }).click();
  services.network.setOnline(false);

  await sendTip({ description });
  await pressButton('My Tips');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  services.network.setOnline(true);
  await screen.findByText(REF_CODE_PATTERN);
  expect(screen.queryByText('Pending')).toBeNull();

  const refCode = listTexts(REF_CODE_PATTERN)[0].replace('Code ', '');
  await page.getByRole('link', { name: description }).click();
  await page.getByRole('heading', { name: refCode }).waitFor();
});

test('check 8: a 5-character description is blocked with the length message', async () => {
  await openTipForm();

  await sendTip({ description: 'Theft' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Write at least 10 characters.');
  expect(await listStoredTips()).toEqual([]);
});
