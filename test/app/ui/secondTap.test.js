import { MINUTE_MS } from '@quadlight/common/time.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '../../../src/components/ui/usePressHandler.js';
import { callPromptAtom } from '../../../src/state/calls/atoms.js';
import { isSirenOnAtom } from '../../../src/state/toolbox/atoms.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';
import { openToolbox } from '../../support/app/toolbox.js';

const FIRST_TAP = { pageX: 100, pageY: 600, timestamp: 0 };
const SECOND_TAP = { pageX: 108, pageY: 594, timestamp: 150 };

let startTimeMs = 0;
beforeEach(() => {
  startTimeMs += MINUTE_MS;
});

async function tapButton(name, { timestamp, ...coordinates }) {
  const nativeEvent = { ...coordinates, timestamp: startTimeMs + timestamp };
  fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent });
}

test.each([
  ['is ignored as the second tap', SECOND_TAP, true],
  ['works at once at another spot', { ...SECOND_TAP, pageX: 200 }, false],
  [
    'works at the same spot after 400 ms',
    { ...SECOND_TAP, timestamp: DOUBLE_TAP_WINDOW_MS },
    false,
  ],
  ['works at once from a screen reader', { timestamp: 150 }, false],
])('Cancel after Call College Police %s', async (title, nativeEvent, isCountingDown) => {
  const { store } = await renderOnboardedApp();
  await tapButton('Call College Police', FIRST_TAP);

  await tapButton('Cancel', nativeEvent);

  expect(store.get(callPromptAtom) !== null).toBe(isCountingDown);
});

test('a double tap on Cancel does not press the control under the sheet', async () => {
  const { store } = await renderOnboardedApp();
  await pressButton('Call College Police');
  await tapButton('Cancel', FIRST_TAP);

  await tapButton('Call College Police', SECOND_TAP);

  expect(store.get(callPromptAtom)).toBeNull();
});

test('a double tap leaves the alarm on', async () => {
  const { store } = await openToolbox();
  await pressButton(/Loud alarm/);
  await pressButton('Stop alarm');
  await tapButton('Sound alarm', FIRST_TAP);

  await tapButton('Stop alarm', SECOND_TAP);

  expect(store.get(isSirenOnAtom)).toBe(true);
});
