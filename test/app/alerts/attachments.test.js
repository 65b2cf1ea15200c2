import { screen, waitFor } from '@testing-library/react-native';

import { addMapPoint, NORTH_CAMPUS } from '../../support/app/campusMap.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { sendTip, waitForStoredTip } from '../../support/app/tips.js';

const PHOTO_ALT_TEXT = 'A grey van with a dented door';

async function openWarning(fields) {
  const alert = await server.sendAlert({ title: 'Robbery', severity: 'warning', ...fields });
  const app = await renderOnboardedApp();
  await pressButton(/Robbery/);
  return { ...app, alert };
}

test('offline, the building is highlighted on the map with its distance', async () => {
  const building = await addMapPoint({ type: 'building', name: 'Library', northM: 122 });
  const { services } = await openWarning({ buildingId: building.id });
  services.network.setOnline(false);
  await services.movePhone(NORTH_CAMPUS);

  await pressButton(/400 ft from you/);

  await screen.findByRole('heading', { name: 'Library' });
  expect(screen.getByTestId('mapHighlight')).toBeOnTheScreen();
});

test('the guide opens from its alert', async () => {
  const guide = await server.requestAsStaff('POST', '/staff/guides', {
    id: crypto.randomUUID(),
    title: 'Walking at night',
    bodyMarkdown: 'Stay on lit paths.',
    isPublished: true,
  });
  await openWarning({ guideId: guide.id });

  await pressButton(/Read the guide/);

  expect(await screen.findByRole('heading', { name: guide.title })).toBeOnTheScreen();
});

describe('a withdrawn photo', () => {
  const queryCaption = () => screen.queryByText(PHOTO_ALT_TEXT, { includeHiddenElements: true });

  async function openPhotoWarning() {
    const { id: photoId } = await server.uploadAlertPhoto();
    const app = await openWarning({ photoId, photoAltText: PHOTO_ALT_TEXT });
    await waitFor(() => expect(queryCaption()).not.toBeNull());
    return app;
  }

  test('disappears from an open alert', async () => {
    const { alert } = await openPhotoWarning();

    await server.requestAsStaff('DELETE', `/staff/alerts/${alert.id}/photo`);

    await waitFor(() => expect(queryCaption()).toBeNull());
  });

  test('disappears when an offline phone reconnects', async () => {
    const { alert, services } = await openPhotoWarning();
    services.network.setOnline(false);
    await server.requestAsStaff('DELETE', `/staff/alerts/${alert.id}/photo`);

    services.network.setOnline(true);

    await waitFor(() => expect(queryCaption()).toBeNull());
  });
});

test('"I have information" sends a tip that answers the alert', async () => {
  const { alert } = await openWarning();

  await pressButton(/I have information/);
  await sendTip();

  expect(await waitForStoredTip()).toMatchObject({ alertId: alert.id });
});

test('a form that was left empty does not link a later tip to the alert', async () => {
  await openWarning();
  await pressButton(/I have information/);
  await screen.findByText('Your tip is about this alert');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Report a Tip');
  await sendTip();

  expect(await waitForStoredTip()).toMatchObject({ alertId: null });
});
