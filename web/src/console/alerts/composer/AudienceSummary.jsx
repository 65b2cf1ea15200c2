import { Alert } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';

import { sendRequest } from '../../../ui/request.js';
import { useCampusName } from '../../api/directory.js';
import { FactList } from '../../components/lists/FactList.jsx';
import { describeAudience } from '../alertLabels.js';

const AUDIENCE_PATH = '/staff/alerts/audience';

// Returns fallback text while `audience` is missing, because sending does not wait for the count.
function describeReach({ data: audience, isError }) {
  if (!audience) {
    return isError ? 'Could not count the phones' : 'Counting phones…';
  }
  const { targetCount, pushTargetCount, mailingListCount, isPushConfigured } = audience;
  const pushText = isPushConfigured ? ` (${pushTargetCount.toLocaleString()} can be pushed)` : '';
  const mailText = mailingListCount > 0 ? `, ${formatCount(mailingListCount, 'mailing list')}` : '';
  return `${formatCount(targetCount, 'phone')}${pushText}${mailText}`;
}

export function AudienceSummary({ alert: { campusIds, mode }, extraFacts }) {
  const getCampusName = useCampusName();
  const body = { campusIds, allCampuses: campusIds.length === 0, mode };
  const query = useQuery({
    queryKey: [AUDIENCE_PATH, body],
    queryFn: () => sendRequest(AUDIENCE_PATH, { method: 'POST', body }),
    gcTime: 0,
  });

  return (
    <>
      <FactList
        facts={{
          To: describeAudience(body, getCampusName),
          Reach: describeReach(query),
          ...extraFacts,
        }}
      />
      {mode === 'test' && query.data?.targetCount === 0 && (
        <Alert severity="warning">
          No test phone is enrolled, so nobody will get this. Add one under Alerts, Test phones.
        </Alert>
      )}
      {query.data?.isPushConfigured === false && (
        <Alert severity="warning">
          Push notifications are not set up. Only open apps and mailing lists will be reached.
        </Alert>
      )}
    </>
  );
}
