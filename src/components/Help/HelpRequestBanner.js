import { useAtomValue } from 'jotai';

import { RequestRow } from './components/RequestRow.js';
import { helpRequestAtom } from '../../state/help/atoms.js';
import { hasRequestEnded } from '../../state/help/rules.js';
import { unreadHelpCountAtom } from '../../state/help/selectors.js';

/** Links Home to the request. A call that has ended needs no dismissal, unless it has a new message. */
export function HelpRequestBanner() {
  const request = useAtomValue(helpRequestAtom);
  const unreadCount = useAtomValue(unreadHelpCountAtom);

  if (!request || (request.kind === 'call' && hasRequestEnded(request) && unreadCount === 0)) {
    return null;
  }
  return <RequestRow request={request} unreadCount={unreadCount} />;
}
