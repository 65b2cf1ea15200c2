import { listApisMissingInSafari } from '../../../dev/safariSupport.js';

function deleteApis(apis) {
  for (const { objectName, memberName, isStaticOnly } of apis) {
    const owner = objectName === 'Window' ? window : window[objectName];
    delete owner?.[memberName];
    if (!isStaticOnly) {
      delete owner?.prototype?.[memberName];
    }
  }
}

/** Removes each API that Safari lacks on iOS 15.0 from every document that `page` loads. */
export function removeApisMissingInSafari(page) {
  return page.addInitScript(deleteApis, listApisMissingInSafari());
}
