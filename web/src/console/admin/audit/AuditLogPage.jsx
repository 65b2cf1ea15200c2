import { mdiHistory } from '@mdi/js';
import { Box, List, ListItem, Typography } from '@mui/material';
import { describeAuditEntry } from '@quadlight/common/auditLabels.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useAllCampusOptions } from '../../api/directory.js';
import { Columns } from '../../components/layout/Columns.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { PagedList } from '../../components/lists/PagedList.jsx';
import { ExportButton } from '../../components/search/ExportButton.jsx';
import { NO_FILTERS, NoMatchState, SearchFilters } from '../../components/search/SearchFilters.jsx';
import { useDebouncedValue } from '../../components/search/useDebouncedValue.js';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

const AUDIT_PATH = '/staff/audit-entries';
const EMPTY_VALUE = '(empty)';
const INLINE_CHANGE_MAX_LENGTH = 240;
const ENTRY_STYLE = { alignItems: 'baseline', gap: 1.5, borderTop: 1, borderColor: 'divider' };
const NO_ENTRIES_STATE = {
  icon: mdiHistory,
  title: 'Nothing yet',
  description: 'Staff actions will appear here.',
};

/** A long change, such as a guide's text, is collapsed. */
function FieldChange({ change }) {
  const from = change.from ?? EMPTY_VALUE;
  const to = change.to ?? EMPTY_VALUE;
  if (from.length + to.length <= INLINE_CHANGE_MAX_LENGTH) {
    return (
      <UserText variant="body2">
        {change.label}: {from} → <strong>{to}</strong>
      </UserText>
    );
  }
  return (
    <details>
      <Typography component="summary" variant="body2" sx={{ cursor: 'pointer', py: 0.5 }}>
        {change.label}: before and after
      </Typography>
      <Columns>
        {Object.entries({ Before: from, After: to }).map(([heading, text]) => (
          <Box key={heading} sx={{ p: 1.5, borderRadius: 3, bgcolor: 'background.default' }}>
            <Typography variant="subtitle2">{heading}</Typography>
            <UserText variant="body2">{text}</UserText>
          </Box>
        ))}
      </Columns>
    </details>
  );
}

function AuditEntry({ entry }) {
  const { formatTime, formatTimestamp } = useTimeFormat();
  const { actor, action, subject, changes } = describeAuditEntry(entry, formatTimestamp);
  const campusNames = entry.campusNames.filter((name) => !subject.includes(name));
  return (
    <ListItem disableGutters sx={ENTRY_STYLE}>
      <Typography
        component="time"
        dateTime={entry.createdAt}
        title={formatTimestamp(entry.createdAt)}
        variant="body2"
        color="textSecondary"
        sx={{ flex: '0 0 4.5rem' }}>
        {formatTime(entry.createdAt)}
      </Typography>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <strong>{actor}</strong> {action}
        <UserText variant="body2" color="textSecondary">
          {[subject, ...campusNames].filter(Boolean).join(' · ')}
        </UserText>
        {changes.map((change) => (
          <FieldChange key={change.label} change={change} />
        ))}
      </Box>
    </ListItem>
  );
}

function AuditDays({ entries }) {
  const { formatDate } = useTimeFormat();
  const entriesByDate = Map.groupBy(entries, ({ createdAt }) => formatDate(createdAt));
  return Array.from(entriesByDate, ([date, dayEntries]) => (
    <Section key={date} title={date}>
      <List disablePadding>
        {dayEntries.map((entry) => (
          <AuditEntry key={entry.id} entry={entry} />
        ))}
      </List>
    </Section>
  ));
}

export function AuditLogPage() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = useDebouncedValue(filters);
  return (
    <Page
      title="Audit log"
      actions={<ExportButton listPath={AUDIT_PATH} filters={filters} fileName="audit-log" />}>
      <Introduction>What staff have done, newest first, in the district’s time zone.</Introduction>
      <SearchFilters
        searchLabel="Search by person, action, value or code"
        campusOptions={useAllCampusOptions()}
        filters={filters}
        onChange={setFilters}
      />
      <PagedList
        queryKey={[AUDIT_PATH, appliedFilters]}
        placeholderData={keepPreviousData}
        staleTime={0}
        empty={
          Object.values(appliedFilters).some(Boolean) ? (
            <NoMatchState onClear={() => setFilters(NO_FILTERS)} />
          ) : (
            <EmptyState {...NO_ENTRIES_STATE} />
          )
        }>
        {(entries) => <AuditDays entries={entries} />}
      </PagedList>
    </Page>
  );
}
