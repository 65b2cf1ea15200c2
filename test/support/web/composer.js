import { getButton, getField } from './locators.js';

export const ALERT_TITLE = 'Gas leak in Science';
export const ALERT_BODY = 'Leave the building now.';

/** Fills in an emergency for North Campus. */
export async function fillAlert(page) {
  await page.getByRole('checkbox', { name: 'North Campus' }).check();
  await page.getByRole('radio', { name: 'Emergency' }).check();
  await getField(page, 'Title').fill(ALERT_TITLE);
  await getField(page, 'Message').fill(ALERT_BODY);
}

export function getBuildingField(page) {
  return page.getByRole('combobox', { name: 'Building' });
}

export async function fillLockdown(page) {
  await getButton(page, 'Lockdown').click();
  await page.getByRole('checkbox', { name: 'North Campus' }).check();
  await getBuildingField(page).fill('Science');
}

export function openMoreOptions(page) {
  return getButton(page, 'More options').click();
}

export function waitForAlertPage(page) {
  return page.getByRole('region', { name: 'Original alert' }).waitFor();
}

export async function reviewAndSend(page, noun = 'alert') {
  await getButton(page, `Review ${noun}`).click();
  await getButton(page, `Send ${noun}`).click();
}

/** Sends the composer's alert, and resolves to it as the server stored it. */
export async function sendAlert(page, server, noun) {
  await reviewAndSend(page, noun);
  await waitForAlertPage(page);
  return (await listAlerts(server))[0];
}

export async function listAlerts(server) {
  return (await server.admin.get('/staff/alerts')).body;
}
