import { createDialUrl } from '@quadlight/common/phoneNumbers.js';

import { links } from './links.js';

export const dialer = {
  /** Resolves to whether the dialer opened. Neither platform tells whether a call was placed. */
  dialNumber: (phone) => links.openUrl(createDialUrl(phone)),
};
