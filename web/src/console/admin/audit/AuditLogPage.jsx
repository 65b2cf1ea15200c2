import { mdiHistory } from '@mdi/js';
import { Box, List, ListItem, Typography } from '@mui/material';

import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { PagedList } from '../../components/lists/PagedList.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

const PHRASES_BY_ACTION = {
  'alert.allClear': 'sent an all-clear',
  'alert.cancel': 'withdrew an alert as sent in error',
  'alert.export': 'exported the alert records',
  'alert.send': 'sent an alert',
  'alert.update': 'sent an alert update',
  'capDraft.acknowledge': 'acknowledged a message from another system',
  'capDraft.dismiss': 'dismissed a message from another system',
  'capDraft.send': 'approved a message from another system',
  'contact.reorder': 'reordered a campus’s contacts',
  'conversation.status': 'changed a chat’s status',
  'district.testMail': 'sent a test email',
  'district.update': 'changed the district settings',
  'helpRequest.acknowledge': 'acknowledged a help request',
  'helpRequest.mute': 'muted a phone’s help request alarm for an hour',
  'helpRequest.resolve': 'resolved a help request',
  'integration.create': 'created an integration key',
  'integration.revoke': 'revoked an integration key',
  'mapLayer.delete': 'cleared a map layer',
  'mapLayer.import': 'imported a map file',
  'message.send': 'sent a message to a member',
  'session.create': 'signed in',
  'session.delete': 'signed out',
  'staffUser.invite': 'invited a staff member',
  'staffUser.link': 'sent a new account link',
  'staffUser.resetSecondFactor': 'reset an account’s password and authenticator',
  'staffUser.setPassword': 'set their password',
  'staffUser.update': 'changed a staff account',
  'tip.note': 'added a note to a tip',
  'tip.status': 'changed a tip’s status',
  'walk.acknowledge': 'acknowledged a flagged walk',
  'walk.close': 'closed a flagged walk',
  'walk.view': 'viewed a flagged walk’s position and contacts',
};

const RECORD_NOUNS = {
  alertTemplate: 'an alert template',
  campus: 'a campus',
  contact: 'a contact',
  guide: 'a guide',
  mapPoint: 'a map point',
  testDevice: 'a test phone',
};

const RECORD_VERBS = { create: 'added', update: 'changed', delete: 'deleted' };

const ENTRY_STYLE = { alignItems: 'baseline', gap: 1.5, borderTop: 1, borderColor: 'divider' };

/** Returns the words that follow a staff user's name for `action`, such as "contact.update". */
function describeAuditAction(action) {
  const [subject, operation] = action.split('.');
  if (subject in RECORD_NOUNS && operation in RECORD_VERBS) {
    return `${RECORD_VERBS[operation]} ${RECORD_NOUNS[subject]}`;
  }
  return PHRASES_BY_ACTION[action] ?? 'made a change';
}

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
