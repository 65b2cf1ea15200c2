import { mdiShieldLock, mdiWalk } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { WalkCard } from './WalkCard.jsx';
import { WalkRow } from './WalkRow.jsx';
import { Page } from '../components/layout/Page.jsx';
import { SelectionPrompt } from '../components/layout/SelectionPrompt.jsx';
import { SplitView } from '../components/layout/SplitView.jsx';
import { RowList } from '../components/lists/ListRow.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { WALKS_QUERY } from '../live/useQueue.js';

function WalkList({ selectedId }) {
  return (
    <QueryResult
      query={useQuery(WALKS_QUERY)}
      empty={
        <EmptyState
          icon={mdiWalk}
          title="Nobody is on a Friend Walk"
          description="Walks appear here from the invitation until they end."
        />
      }>
      {(walks) => (
        <RowList label="Walks">
          {walks.map((walk) => (
            <WalkRow
              key={walk.id}
              walk={walk}
              to={`/walks/${walk.id}`}
              isSelected={walk.id === selectedId}
            />
          ))}
        </RowList>
      )}
    </QueryResult>
  );
}

export function WalksPage() {
  const { walkId } = useParams();

  return (
    <Page title="Walks" isFullHeight>
      <SplitView
        columns="1fr 2fr"
        hasSelection={Boolean(walkId)}
        list={<WalkList selectedId={walkId} />}>
        {walkId ? (
          <WalkCard key={walkId} walkId={walkId} closeTo="/walks" />
        ) : (
          <SelectionPrompt
            icon={mdiShieldLock}
            title="A walk is private until it is flagged"
            description="When a phone stops reporting for 5 minutes or a walker is overdue, you can open the walk to see who and where. Each view is audited."
          />
        )}
      </SplitView>
    </Page>
  );
}
