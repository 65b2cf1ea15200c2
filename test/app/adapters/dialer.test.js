import { Linking } from 'react-native';

import { dialer } from '../../../src/adapters/dialer.js';

test('a typed number with an extension opens as a tel link', async () => {
  expect(await dialer.dialNumber('(916) 555-0111 ext. 2')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:9165550111,2');
});

test('a device without a dialer resolves to false', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await dialer.dialNumber('911')).toBe(false);
});
