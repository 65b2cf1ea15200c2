import { mdiFolderOutline, mdiLock, mdiPrinter } from '@mdi/js';
import { Button } from '@mui/material';
import { CASE_NUMBER_MAX_LENGTH } from '@quadlight/common/limits.js';
import { RECORD_TYPE_LABELS, SEARCHABLE_RECORD_TYPES } from '@quadlight/common/records.js';
import { keepPreviousData } from '@tanstack/react-query';
import { Link } from 'react-router';

import { formatRecordTime, RECORD_STYLES, RECORDS_PATH } from './recordLabels.js';
import { useCampusOptions } from '../api/directory.js';
import { createUrl } from '../api/queryClient.js';
import { useStoredState } from '../components/forms/useStoredState.js';
import { Icon } from '../components/icons/Icon.jsx';
import { Page } from '../components/layout/Page.jsx';
import { ListRow, RowList } from '../components/lists/ListRow.jsx';
import { PagedList } from '../components/lists/PagedList.jsx';
import { ExportButton } from '../components/search/ExportButton.jsx';
import {
  FilterField,
  NO_FILTERS,
  NoMatchState,
  SearchFilters,
} from '../components/search/SearchFilters.jsx';
import { useDebouncedValue } from '../components/search/useDebouncedValue.js';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { ChipRow, StatusChip } from '../components/status/StatusChip.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

const NO_RECORD_FILTERS = { ...NO_FILTERS, type: '', caseNumber: '', isHeld: '' };
const HOLD_OPTIONS = [{ value: 'true', label: 'On hold' }];
const TYPE_OPTIONS = SEARCHABLE_RECORD_TYPES.map((type) => ({
  value: type,
  label: `${RECORD_TYPE_LABELS[type]}s`,
}));

const NO_RECORDS_STATE = {
  icon: mdiFolderOutline,
  title: 'No records yet',
  description: 'Help requests, tips, chats and closed flagged walks appear here.',
};

function RecordRow({ record }) {
  const { id, type, title, reference, campusName, excerpt, status, caseNumber, hold } = record;
  const time = formatRecordTime(record, useTimeFormat());
  return (
    <ListRow
      icon={RECORD_STYLES[type].icon}
      tone={RECORD_STYLES[type].tone}
      to={type === 'helpRequest' ? `/help-requests/${id}` : `/records/${id}`}
      title={`${RECORD_TYPE_LABELS[type]} · ${title}`}
      subtitle={[time, campusName].filter(Boolean).join(' · ')}>
      <UserText variant="body2" maxLineCount={2}>
        {excerpt}
      </UserText>
      <ChipRow>
        <StatusChip label={status} />
        <StatusChip label={reference} />
        {caseNumber && <StatusChip tone="info" label={`Case ${caseNumber}`} />}
        {(hold || record.heldIncidentId) && (
          <StatusChip tone="warning" icon={mdiLock} label="On hold" />
        )}
      </ChipRow>
    </ListRow>
  );
}

export function RecordsPage() {
  const [filters, setFilters] = useStoredState('recordFilters', NO_RECORD_FILTERS);
  const appliedFilters = useDebouncedValue(filters);
  const fieldProps = { filters, onChange: setFilters };

  return (
    <Page
      title="Records"
      actions={
        <>
          <Button
            component={Link}
            to={createUrl(['/records/print', filters])}
            variant="outlined"
            startIcon={<Icon path={mdiPrinter} />}>
            Print
          </Button>
          <ExportButton listPath={RECORDS_PATH} filters={filters} fileName="records" />
        </>
      }>
      <SearchFilters
        {...fieldProps}
        searchLabel="Search by text, name, place or code"
        campusOptions={useCampusOptions()}>
        <FilterField
          {...fieldProps}
          name="caseNumber"
          label="Case number"
          slotProps={{ htmlInput: { maxLength: CASE_NUMBER_MAX_LENGTH } }}
        />
        <FilterField {...fieldProps} name="type" label="Type" options={TYPE_OPTIONS} />
        <FilterField {...fieldProps} name="isHeld" label="Hold" options={HOLD_OPTIONS} />
      </SearchFilters>
      <PagedList
        queryKey={[RECORDS_PATH, appliedFilters]}
        timeField="occurredAt"
        placeholderData={keepPreviousData}
        staleTime={0}
        empty={
          Object.values(appliedFilters).some(Boolean) ? (
            <NoMatchState onClear={() => setFilters(NO_RECORD_FILTERS)} />
          ) : (
            <EmptyState {...NO_RECORDS_STATE} />
          )
        }>
        {(records) => (
          <RowList label="Records">
            {records.map((record) => (
              <RecordRow key={record.id} record={record} />
            ))}
          </RowList>
        )}
      </PagedList>
    </Page>
  );
}
