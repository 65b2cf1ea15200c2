import { screen, within } from '@testing-library/react-native';

import { openScreen } from '../../src/state/ui/actions.js';
import { openPage } from '../support/app/browser.js';
import { NORTH_CAMPUS } from '../support/app/campusMap.js';
import { pressButton, renderOnboardedApp } from '../support/app/renderApp.js';
import { server } from '../support/app/server.js';

const LOCKDOWN_TITLE = 'Lockdown: violent threat at Library';
const ALL_CLEAR_TITLE = 'The lockdown is over';

/** Returns the phone's `store` and queries, since `screen` and presses reach only the last phone. */
async function openToolboxOnNorthCampus({ campusId }) {
  const { services, store } = await renderOnboardedApp({ campusId });
  await pressButton(/Toolbox/);
  await services.movePhone(NORTH_CAMPUS);
  return { store, ...within(screen.UNSAFE_root) };
}

function expectPageText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

test('a lockdown and its all-clear reach both phones, the status page and a display', async () => {
  const northPhone = await openToolboxOnNorthCampus({ campusId: 'north' });
  const southPhone = await openToolboxOnNorthCampus({ campusId: 'south' });
  const statusPage = await openPage('/');
  const display = await openPage('/display?campus=north');

  const lockdown = await server.sendAlert({ title: LOCKDOWN_TITLE, body: '1. Lock the door.' });

  for (const phone of [northPhone, southPhone]) {
    const prompt = await phone.findByTestId('fullScreenPrompt');
    expect(prompt).toHaveTextContent(LOCKDOWN_TITLE, { exact: false });
  }
  await statusPage.reload();
  await expectPageText(statusPage, LOCKDOWN_TITLE);
  await expectPageText(display, LOCKDOWN_TITLE);

  await server.sendFollowUp(lockdown.id, { kind: 'allClear', title: ALL_CLEAR_TITLE });

  for (const phone of [northPhone, southPhone]) {
    openScreen(phone.store, 'Home');
    await phone.findByText(`This ends: ${LOCKDOWN_TITLE}`);
  }
  await statusPage.reload();
  await expectPageText(statusPage, 'No active alerts');
  await expectPageText(statusPage, 'All clear');
  await expectPageText(display, ALL_CLEAR_TITLE);
});
