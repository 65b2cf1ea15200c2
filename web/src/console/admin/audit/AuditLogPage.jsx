import { mdiHistory } from '@mdi/js';
import { Box, List, ListItem, Typography } from '@mui/material';
import { describeAuditAction } from '@quadlight/common/auditLabels.js';

import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { PagedList } from '../../components/lists/PagedList.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

const ENTRY_STYLE = { alignItems: 'baseline', gap: 1.5, borderTop: 1, borderColor: 'divider' };

function AuditEntry({ entry: { staffName, action, summary, createdAt } }) {
  const { formatTime, formatTimestamp } = useTimeFormat();
  return (
    <ListItem disableGutters sx={ENTRY_STYLE}>
      <Typography
        component="time"
        dateTime={createdAt}
        title={formatTimestamp(createdAt)}
        variant="body2"
        color="textSecondary"
        sx={{ flex: '0 0 4.5rem' }}>
        {formatTime(createdAt)}
      </Typography>
      <Box sx={{ minWidth: 0 }}>
        <strong>{staffName ?? 'The server’s operator'}</strong> {describeAuditAction(action)}
        <Typography variant="body2" color="textSecondary">
          {summary}
        </Typography>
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
  return (
    <Page title="Audit log">
      <Introduction>What staff have done, newest first, in the district’s time zone.</Introduction>
      <PagedList
        queryKey={['/staff/audit-entries']}
        staleTime={0}
        empty={
          <EmptyState
            icon={mdiHistory}
            title="Nothing yet"
            description="Staff actions will appear here."
          />
        }>
        {(entries) => <AuditDays entries={entries} />}
      </PagedList>
    </Page>
  );
}
