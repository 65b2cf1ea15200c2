import { Fragment } from 'react';

/** An email address or a URL that wraps at its separators, and not in the middle of a word. */
export function AddressText({ address }) {
  return address.split(/(?=[@./_])/).map((segment, index) => (
    <Fragment key={index}>
      <wbr />
      {segment}
    </Fragment>
  ));
}
