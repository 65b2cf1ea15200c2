import { useNavigate, useSearchParams } from 'react-router';

import { Banner } from './Banner.jsx';
import { formatCount } from '../components/text/countFormat.js';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import { useQueue } from '../live/useQueue.js';

/** An acknowledged request sounds no alarm, so this shows its unread messages on every page. */
export function MessageBanner() {
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const unreadRequests = useQueue()
    .helpRequests.filter(
      ({ id, unreadCount }) => unreadCount > 0 && id !== searchParams.get('request')
    )
    .sort(compareHelpRequests);

  if (unreadRequests.length === 0) {
    return null;
  }
  return (
    <Banner
      title={`Unread messages in ${formatCount(unreadRequests.length, 'help request')}`}
      actionLabel="Read"
      onAction={() => navigate(`/?request=${unreadRequests[0].id}`)}
    />
  );
}
