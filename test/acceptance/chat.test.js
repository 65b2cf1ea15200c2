import { screen } from '@testing-library/react-native';

import { openConsole } from '../support/app/browser.js';
import { openChat, sendMessage, typeMessage, expectShownMessages } from '../support/app/chat.js';

async function openChatInConsole() {
  const page = await openConsole();
  await page.getByRole('navigation').getByRole('link', { name: 'Chats' }).click();
  await page.getByRole('link', { name: /^Student, North Campus/ }).click();
  await screen.findByText(/· Read$/);
  return page;
}

beforeEach(async () => {
  await openChat();
  await sendMessage('Hello');
});

test('check 10: a reply from the console appears in the open chat', async () => {
  const page = await openChatInConsole();

  await page.getByRole('textbox', { name: 'Reply' }).fill('How can we help?');
  await page.getByRole('button', { name: 'Send' }).click();

  await expectShownMessages(['You: Hello', 'Staff: How can we help?']);
});

test('typing in the console shows "Staff typing" on the phone', async () => {
  const page = await openChatInConsole();

  await page.getByRole('textbox', { name: 'Reply' }).fill('How');

  expect(await screen.findByText('Staff typing')).toBeOnTheScreen();
});

test('typing on the phone is shown in the console', async () => {
  const page = await openChatInConsole();

  await typeMessage('The door');

  await page.getByText(/typing/i).waitFor();
});
