import { pressButton, pressControl, renderOnboardedApp } from './renderApp.js';

export async function openToolbox(options) {
  const app = await renderOnboardedApp(options);
  await pressButton('Toolbox');
  return app;
}

/** Goes from the Toolbox through the fake call's form, with a delay of 5 minutes. */
export async function startFakeCallTimer() {
  await pressButton(/Fake call/);
  await pressControl('radio', /5 minutes/);
  await pressButton('Start the timer');
}
