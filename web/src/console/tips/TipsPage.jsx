import { mdiCamera, mdiMagnify, mdiMessageAlert, mdiMessageAlertOutline } from '@mdi/js';
import { Box } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams, useSearchParams } from 'react-router';

import { TipRow } from './TipRow.jsx';
import { TipSheet } from './TipSheet.jsx';
import { TIP_CATEGORIES, TIP_STATUSES, TIPS_PATH } from './tipLabels.js';
import { useCampusName, useCampusOptions } from '../api/directory.js';
import { listOptions } from '../components/forms/selectOptions.js';
import { Page } from '../components/layout/Page.jsx';
import { SelectionPrompt } from '../components/layout/SelectionPrompt.jsx';
import { ColumnCard, Sheet } from '../components/layout/Sheet.jsx';
import { SplitView } from '../components/layout/SplitView.jsx';
import { RowList } from '../components/lists/ListRow.jsx';
import { PagedList } from '../components/lists/PagedList.jsx';
import { FilterField } from '../components/search/SearchFilters.jsx';
import { useDebouncedValue } from '../components/search/useDebouncedValue.js';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { ChipRow, StatusChip } from '../components/status/StatusChip.jsx';

const FILTER_GRID_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(3, minmax(0, 1fr))',
  columnGap: 1,
  rowGap: 1.5,
  py: 0.75,
};

const NO_MATCH_STATE = {
  icon: mdiMagnify,
  title: 'No tips match',
  description: 'Try other words, or set the filters to All.',
};
const NO_TIPS_STATE = {
  icon: mdiMessageAlertOutline,
  title: 'No tips yet',
  description: 'Tips from the app appear here as they arrive.',
};

function TipFilters({ filters, onChange }) {
  const selects = [
    { name: 'status', label: 'Status', options: listOptions(TIP_STATUSES) },
    { name: 'campus', label: 'Campus', options: useCampusOptions() },
    { name: 'category', label: 'Category', options: listOptions(TIP_CATEGORIES) },
  ];

  return (
    <Box role="search" sx={FILTER_GRID_STYLE}>
      <FilterField
        name="search"
        filters={filters}
        onChange={onChange}
        type="search"
        label="Search by text or code"
        sx={{ gridColumn: '1 / -1' }}
      />
      {selects.map((select) => (
        <FilterField key={select.name} {...select} filters={filters} onChange={onChange} />
      ))}
    </Box>
  );
}

function TipList({ selectedId }) {
  const [searchParams] = useSearchParams();
  const status = searchParams.get('status') ?? '';
  const [filters, setFilters] = useState({ search: '', status, campus: '', category: '' });
  const search = useDebouncedValue(filters.search.trim());
  const getCampusName = useCampusName();
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <>
      <TipFilters filters={filters} onChange={setFilters} />
      <PagedList
        queryKey={[TIPS_PATH, { ...filters, search }]}
        placeholderData={keepPreviousData}
        empty={<EmptyState {...(isFiltered ? NO_MATCH_STATE : NO_TIPS_STATE)} />}>
        {(tips) => (
          <RowList label="Tips">
            {tips.map((tip) => (
              <TipRow key={tip.id} tip={tip} isSelected={tip.id === selectedId}>
                <ChipRow>
                  <StatusChip {...TIP_STATUSES[tip.status]} />
                  <StatusChip label={tip.refCode} />
                  <StatusChip label={getCampusName(tip.campusId)} />
                  {tip.hasPhoto && <StatusChip icon={mdiCamera} label="Photo" />}
                </ChipRow>
              </TipRow>
            ))}
          </RowList>
        )}
      </PagedList>
    </>
  );
}

export function TipCard({ tipId, closeTo }) {
  const query = useQuery({ queryKey: [TIPS_PATH, tipId] });
  return (
    <ColumnCard>
      <Sheet title={query.data ? `Tip ${query.data.refCode}` : 'Tip'} closeTo={closeTo}>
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
          <TipCard key={tipId} tipId={tipId} closeTo="/tips" />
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
