import { Typography } from '@mui/material';
import { DEFAULT_ALERT_DURATION_MS, isClosingKind } from '@quadlight/common/alerts.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DraftRevision } from './DraftRevision.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { FollowUpButtons } from '../followUps/FollowUpButtons.jsx';
import { FollowUpDialog } from '../followUps/FollowUpDialog.jsx';
import { createFollowUpText, listAllClearTemplates } from '../followUps/followUpText.js';
import { useTemplates } from '../templates/useTemplates.js';
import { AlertText } from '../text/AlertText.jsx';
import { createTextValues } from '../text/textValues.js';

const EARLY_CLOSING_WARNING =
  'The sender has not ended this warning for all of these campuses. Check before you end it.';

function DraftFollowUpDialog({ draft, ...dialogProps }) {
  const { alert, kind, expiresAt } = dialogProps;
  const templatesQuery = useTemplates();
  // A warning's own text must not go out as its all-clear or its correction.
  const hasSenderText = kind === 'update' || (kind === 'allClear' && draft.kind === 'allClear');

  if (kind === 'allClear' && !templatesQuery.isFetched) {
    return null;
  }
  const templates =
    kind === 'allClear' && !hasSenderText ? listAllClearTemplates(alert, templatesQuery.data) : [];
  const text = hasSenderText ? draft : (templates[0] ?? createFollowUpText(alert, kind));
  const isEarlyClosing = isClosingKind(kind) && !isClosingKind(draft.kind);
  return (
    <FollowUpDialog
      {...dialogProps}
      text={text}
      templates={templates}
      warning={isEarlyClosing && EARLY_CLOSING_WARNING}>
      <DraftRevision
        draft={draft}
        initialValues={{
          ...createTextValues(text),
          expiry: expiresAt ?? DEFAULT_ALERT_DURATION_MS,
        }}
      />
    </FollowUpDialog>
  );
}

/** Shows the alert that `draft` follows up, with the buttons that send it. */
export function ParentAlert({ draft, ...dialogProps }) {
  const query = useQuery({ queryKey: ['/staff/alerts', draft.parentAlertId] });
  const [kind, setKind] = useState(null);
  // A sender also cancels a warning whose danger has passed, which was not sent in error.
  const suggestedKind = isClosingKind(draft.kind) ? 'allClear' : 'update';

  return (
    <QueryResult query={query}>
      {(alert) => (
        <Section
          title="The alert that it changes"
          actions={
            !isClosingKind(alert.status) && (
              <FollowUpButtons primaryKind={suggestedKind} onSelect={setKind} />
            )
          }>
          <AlertText alert={alert} />
          {isClosingKind(alert.status) && (
            <Typography color="textSecondary">
              This alert has ended, so it cannot be followed up.
            </Typography>
          )}
          {kind && (
            <DraftFollowUpDialog
              {...dialogProps}
              draft={draft}
              alert={alert}
              kind={kind}
              onClose={() => setKind(null)}
            />
          )}
        </Section>
      )}
    </QueryResult>
  );
}
