import { mdiMessageAlert } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { TipList } from './TipList.jsx';
import { TipSheet } from './TipSheet.jsx';
import { TIPS_PATH } from './tipLabels.js';
import { Page } from '../components/layout/Page.jsx';
import { SelectionPrompt } from '../components/layout/SelectionPrompt.jsx';
import { ColumnCard, Sheet } from '../components/layout/Sheet.jsx';
import { SplitView } from '../components/layout/SplitView.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';

function TipCard({ tipId }) {
  const query = useQuery({ queryKey: [TIPS_PATH, tipId] });
  return (
    <ColumnCard>
      <Sheet title={query.data ? `Tip ${query.data.refCode}` : 'Tip'} closeTo="/tips">
        <QueryResult query={query}>{(tip) => <TipSheet tip={tip} />}</QueryResult>
      </Sheet>
    </ColumnCard>
  );
}

export function TipsPage() {
  const { tipId } = useParams();

  return (
    <Page title="Tips" isFullHeight>
      <SplitView hasSelection={Boolean(tipId)} list={<TipList selectedId={tipId} />}>
        {tipId ? (
          <TipCard key={tipId} tipId={tipId} />
        ) : (
          <SelectionPrompt
            icon={mdiMessageAlert}
            title="Choose a tip"
            description="Its photo, location and notes appear here."
          />
        )}
      </SplitView>
    </Page>
  );
}
