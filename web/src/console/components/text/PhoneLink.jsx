import { Link } from '@mui/material';
import { createDialUrl, parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';

import { AddressText } from './AddressText.jsx';

/** `text` as it was typed, and a link when it is a dialable number. */
export function PhoneLink({ text }) {
  return parsePhoneNumber(text) ? (
    <Link href={createDialUrl(text)}>{text}</Link>
  ) : (
    <AddressText address={text} />
  );
}
