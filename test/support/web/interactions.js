import { expect } from '@playwright/test';

import { getButton, getField } from './locators.js';

const MAX_TAB_COUNT = 100;

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

export async function selectOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

/** Presses Save and waits for the toast `message`. */
export async function saveForm(page, message) {
  await getButton(page, 'Save').click();
  await expect(page.getByText(message)).toBeVisible();
}

/** Reaches `control` with the Tab key alone, and presses `key` on it. */
export async function pressByKeyboard(control, key = 'Enter') {
  const { keyboard } = control.page();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount += 1) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

export async function sendReply(page, body) {
  await getField(page, 'Reply').fill(body);
  await getField(page, 'Reply').press('Enter');
}
