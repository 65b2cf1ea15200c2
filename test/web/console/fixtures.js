import { recordAlarms } from '../../support/web/alarmRecorder.js';
import { test as baseTest } from '../../support/web/fixtures.js';
import { getButton } from '../../support/web/locators.js';

export const test = baseTest.extend({
  /** A console on a page other than the Dashboard, after the click that allows sound. */
  alarms: async ({ page, openConsole }, provideFixture) => {
    const alarms = await recordAlarms(page);
    await page.clock.install();
    await openConsole('/tips');
    await page.getByRole('heading', { name: 'Tips' }).click();
    await getButton(page, 'Sound on').waitFor();
    await provideFixture(alarms);
  },
});
