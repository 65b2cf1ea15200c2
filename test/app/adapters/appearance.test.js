import { Appearance } from 'react-native';

import { appearance } from '../../../src/adapters/appearance.js';

test.each([
  [true, 'dark'],
  [false, 'unspecified'],
])('setDarkForced(%s) sets the color scheme to %s', (isForced, expectedScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setDarkForced(isForced);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});
