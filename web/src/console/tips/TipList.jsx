import { mdiCamera, mdiMagnify, mdiMessageAlertOutline } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSearchParams } from 'react-router';

import { TipFilters } from './TipFilters.jsx';
import { TipRow } from './TipRow.jsx';
import { TIP_STATUSES, TIPS_PATH } from './tipLabels.js';
import { useCampusName } from '../api/directory.js';
import { RowList } from '../components/lists/ListRow.jsx';
import { PagedList } from '../components/lists/PagedList.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { ChipRow, StatusChip } from '../components/status/StatusChip.jsx';

const SEARCH_DELAY_MS = 200;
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

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

export function TipList({ selectedId }) {
  const [searchParams] = useSearchParams();
  const status = searchParams.get('status') ?? '';
  const [filters, setFilters] = useState({ search: '', status, campus: '', category: '' });
  const search = useDebouncedValue(filters.search.trim(), SEARCH_DELAY_MS);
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
