import { Alert, Box, Button, Link } from '@mui/material';
import { DEFAULT_ALERT_DURATION_MS, isClosingKind } from '@quadlight/common/alerts.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link as RouterLink, useNavigate, useParams } from 'react-router';

import { CapDraftChips, DRAFT_TITLES } from './CapDraftRow.jsx';
import { DraftRevision } from './DraftRevision.jsx';
import { ParentAlert } from './ParentAlert.jsx';
import { useRecordAction } from '../../api/useRecordAction.js';
import { ActionButton } from '../../components/buttons/ActionButton.jsx';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { FactList } from '../../components/lists/FactList.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { AddressText } from '../../components/text/AddressText.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { useClockValue } from '../../live/serverClock.js';
import { CAP_DRAFTS_QUERY } from '../../live/useQueue.js';
import { AlertComposer } from '../composer/AlertComposer.jsx';
import { createTextValues } from '../text/textValues.js';

const CAP_DRAFTS_PATH = '/staff/cap-drafts';

const FULL_TEXT_STYLE = {
  maxHeight: 200,
  p: 1.5,
  overflowY: 'auto',
  borderRadius: 3,
  bgcolor: 'background.default',
};

function DismissDialog({ id, onClose }) {
  const navigate = useNavigate();
  const mutation = useRecordAction({ listPath: CAP_DRAFTS_PATH, id, action: 'dismiss' });
  return (
    <ConfirmDialog
      title="Dismiss this message?"
      confirmLabel="Dismiss"
      onConfirm={() => mutation.mutateAsync().then(() => navigate('/'))}
      onClose={onClose}>
      It leaves the queue, and nobody is alerted.
    </ConfirmDialog>
  );
}

function DraftSource({ draft, isPending }) {
  const { id, title, fullText, isAlarming } = draft;
  const [dialog, openDialog] = useDialog();
  const { formatRecentTime } = useTimeFormat();

  return (
    <Section
      title={title}
      actions={
        isPending && (
          <>
            {isAlarming && (
              <ActionButton
                listPath={CAP_DRAFTS_PATH}
                id={id}
                action="acknowledge"
                variant="contained"
                color="error">
                Acknowledge
              </ActionButton>
            )}
            <Button variant="outlined" onClick={() => openDialog(DismissDialog, { id })}>
              Dismiss
            </Button>
          </>
        )
      }>
      {isPending && <CapDraftChips draft={draft} />}
      <FactList
        facts={{
          From: draft.integrationName,
          Sender: <AddressText address={draft.sender} />,
          Received: formatRecentTime(draft.receivedAt),
          'Valid until': draft.expiresAt && formatRecentTime(draft.expiresAt),
        }}
      />
      {fullText && (
        <Box role="region" aria-label="Full text" tabIndex={0} sx={FULL_TEXT_STYLE}>
          <UserText variant="body2">{fullText}</UserText>
        </Box>
      )}
      {dialog}
    </Section>
  );
}

/** A draft and those that replace it share one form. */
function getFormId({ id, replacedDraftIds }) {
  return replacedDraftIds[0] ?? id;
}

function isDraftOrReplacement({ id, replacedDraftIds }, draftId) {
  return id === draftId || replacedDraftIds.includes(draftId);
}

function DraftEditor({ draft, isPending, onSent }) {
  const { id, severity, campusIds } = draft;
  const isExpired = useClockValue((now) => getElapsedMs(draft.expiresAt ?? now, now) > 0);
  const expiresAt = isExpired ? null : draft.expiresAt;
  const sendProps = {
    path: `${CAP_DRAFTS_PATH}/${id}/send`,
    draftName: `capDraft:${getFormId(draft)}`,
    expiresAt,
    onSent,
  };
  const initialValues = {
    ...createTextValues(draft),
    severity,
    campusIds,
    expiry: expiresAt ?? DEFAULT_ALERT_DURATION_MS,
  };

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
        <AlertComposer {...sendProps} initialValues={initialValues}>
          <DraftRevision draft={draft} initialValues={initialValues} />
        </AlertComposer>
      )}
    </>
  );
}

function RemovalNotice() {
  return (
    <Alert severity="warning" sx={{ position: 'sticky', top: 64, zIndex: 2 }}>
      <strong>This message is no longer waiting.</strong> It was sent or dismissed, or its sender
      ended or replaced it. Any newer one is on the{' '}
      <Link component={RouterLink} to="/">
        Dashboard
      </Link>
      .
    </Alert>
  );
}

export function CapDraftPage() {
  const { draftId } = useParams();
  const navigate = useNavigate();
  const query = useQuery(CAP_DRAFTS_QUERY);
  const pendingDraft = query.data?.find((candidate) => isDraftOrReplacement(candidate, draftId));
  // `lastDraft` keeps the editor mounted if the draft leaves the queue during typing or sending.
  const [lastDraft, setLastDraft] = useState(null);
  if (pendingDraft && pendingDraft !== lastDraft) {
    setLastDraft(pendingDraft);
  }
  const draft = lastDraft && isDraftOrReplacement(lastDraft, draftId) ? lastDraft : null;

  return (
    <Page title={DRAFT_TITLES[draft?.kind ?? 'alert']} backTo="/">
      <QueryResult query={query}>{() => !pendingDraft && <RemovalNotice />}</QueryResult>
      {draft && (
        <DraftEditor
          key={getFormId(draft)}
          draft={draft}
          isPending={Boolean(pendingDraft)}
          onSent={({ id }) => navigate(`/alerts/${id}`, { replace: true })}
        />
      )}
    </Page>
  );
}
