import { Alert, Typography } from '@mui/material';
import { isClosingKind } from '@quadlight/common/alerts.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';

import { CAP_DRAFTS_PATH, DraftSource } from './DraftSource.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { useClockValue } from '../../live/serverClock.js';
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
        <Section title="The alert that it changes">
          <AlertText alert={alert} />
          {isClosingKind(alert.status) ? (
            <Typography color="textSecondary">
              This alert has ended, so it cannot be followed up.
            </Typography>
          ) : (
            <FollowUpButtons
              primaryKind={draft.kind}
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

export function DraftEditor({ draft, isPending, onSent }) {
  const { id, severity, campusIds } = draft;
  const isExpired = useClockValue((now) => getElapsedMs(draft.expiresAt ?? now, now) > 0);
  const path = `${CAP_DRAFTS_PATH}/${id}/send`;
  const sendProps = { path, onSent, expiresAt: isExpired ? null : draft.expiresAt };

  return (
    <>
      {isExpired && (
        <Alert severity="warning">This message has expired. Check that it still applies.</Alert>
      )}
      {isClosingKind(draft.kind) && !draft.parentAlertId && (
        <Alert severity="info">
          This message ends a warning for which you have no active alert. Dismiss it, unless people
          need to know.
        </Alert>
      )}
      <DraftSource draft={draft} isPending={isPending} />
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
