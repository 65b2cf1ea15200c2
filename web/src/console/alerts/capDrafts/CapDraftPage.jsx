import { mdiInboxRemove } from '@mdi/js';
import { Alert, Button, Typography } from '@mui/material';
import { isClosingKind } from '@quadlight/common/alerts.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';
import { Link, useNavigate, useParams } from 'react-router';

import { DRAFT_TITLES } from './CapDraftRow.jsx';
import { CAP_DRAFTS_PATH, DraftSource } from './DraftSource.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryResult } from '../../components/QueryResult.jsx';
import { Section } from '../../components/Section.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { useClockValue } from '../../live/serverClock.js';
import { CAP_DRAFTS_QUERY } from '../../live/useQueue.js';
import { AlertComposer } from '../composer/AlertComposer.jsx';
import { FollowUpButtons } from '../followUps/FollowUpButtons.jsx';
import { FollowUpDialog } from '../followUps/FollowUpDialog.jsx';
import { AlertText } from '../text/AlertText.jsx';
import { createTextValues } from '../text/textValues.js';

function ParentAlert({ draft, ...dialogProps }) {
  const query = useQuery({ queryKey: ['/staff/alerts', draft.parentAlertId] });
  const [dialog, openDialog] = useDialog();

  return (
    <QueryResult query={query}>
      {(alert) => (
        <Section title="It follows up this alert of ours">
          <AlertText alert={alert} />
          {isClosingKind(alert.status) ? (
            <Typography color="textSecondary">
              That alert has ended. Dismiss this message.
            </Typography>
          ) : (
            <FollowUpButtons
              onSelect={(kind) =>
                openDialog(FollowUpDialog, { ...dialogProps, alert, kind, text: draft })
              }
            />
          )}
          {dialog}
        </Section>
      )}
    </QueryResult>
  );
}

function DraftEditor({ draft, onSent }) {
  const { id, severity, campusIds } = draft;
  const isExpired = useClockValue((now) => getElapsedMs(draft.expiresAt ?? now, now) > 0);
  const path = `${CAP_DRAFTS_PATH}/${id}/send`;
  const sendProps = { path, onSent, expiresAt: isExpired ? null : draft.expiresAt };

  return (
    <>
      {isExpired && (
        <Alert severity="warning">This message is no longer valid, by its sender’s own time.</Alert>
      )}
      <DraftSource draft={draft} />
      {draft.parentAlertId ? (
        <ParentAlert draft={draft} {...sendProps} />
      ) : (
        <AlertComposer
          {...sendProps}
          draftName={path}
          initialValues={{ ...createTextValues(draft), severity, campusIds }}
        />
      )}
    </>
  );
}

export function CapDraftPage() {
  const { draftId } = useParams();
  const navigate = useNavigate();
  const query = useQuery(CAP_DRAFTS_QUERY);
  const draft = query.data?.find(({ id }) => id === draftId);

  return (
    <Page title={DRAFT_TITLES[draft?.kind ?? 'alert']} backTo="/">
      {draft ? (
        <DraftEditor
          key={draftId}
          draft={draft}
          onSent={({ id }) => navigate(`/alerts/${id}`, { replace: true })}
        />
      ) : (
        <QueryResult query={query}>
          {() => (
            <EmptyState
              icon={mdiInboxRemove}
              title="This message is no longer waiting"
              description="It was sent or dismissed, or its sender replaced it with a newer one."
              action={
                <Button variant="contained" component={Link} to="/">
                  Go to the Dashboard
                </Button>
              }
            />
          )}
        </QueryResult>
      )}
    </Page>
  );
}
