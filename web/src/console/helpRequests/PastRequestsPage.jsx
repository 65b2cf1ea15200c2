import { mdiClipboardTextClock } from '@mdi/js';

import { HelpRequestChips } from './HelpRequestChips.jsx';
import {
  describeLocation,
  describeRequest,
  getRequestAppearance,
  HELP_REQUESTS_PATH,
} from './helpRequestText.js';
import { useCampusName } from '../api/directory.js';
import { Page } from '../components/layout/Page.jsx';
import { ListRow, RowList } from '../components/lists/ListRow.jsx';
import { PagedList } from '../components/lists/PagedList.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

export function PastRequestsPage() {
  const getCampusName = useCampusName();
  const { formatDateTime } = useTimeFormat();

  return (
    <Page title="Past help requests">
      <PagedList
        queryKey={[HELP_REQUESTS_PATH, { isClosed: true }]}
        empty={
          <EmptyState
            icon={mdiClipboardTextClock}
            title="No past requests"
            description="A help request appears here, with its timeline, once it leaves the Dashboard."
          />
        }>
        {(helpRequests) => (
          <RowList label="Past help requests">
            {helpRequests.map((helpRequest) => (
              <ListRow
                key={helpRequest.id}
                {...getRequestAppearance(helpRequest)}
                to={`/help-requests/${helpRequest.id}`}
                title={describeLocation(helpRequest, getCampusName)}
                subtitle={[
                  formatDateTime(helpRequest.requestedAt),
                  helpRequest.name,
                  describeRequest(helpRequest),
                ]
                  .filter(Boolean)
                  .join(' · ')}>
                <HelpRequestChips helpRequest={helpRequest} />
              </ListRow>
            ))}
          </RowList>
        )}
      </PagedList>
    </Page>
  );
}
