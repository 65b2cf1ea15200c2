import { screen } from '@testing-library/react-native';

import { renderMappedApp } from './campusMap.js';
import { CAMPUS_CENTER } from './help.js';
import { pressButton } from './renderApp.js';

/** Launches the app beside the Library of North Campus, and opens the Toolbox. */
export async function renderToolbox() {
  const app = await renderMappedApp();
  await app.services.movePhone(CAMPUS_CENTER);
  await pressButton(/Toolbox/);
  await screen.findByText('Safety timer');
  return app;
}

export async function renderEscortScreen() {
  const app = await renderToolbox();
  await pressButton(/Ask for an escort/);
  return app;
}
