import { Box, Button } from '@mui/material';
import { useNavigate } from 'react-router';

import { CapDraftChips } from './CapDraftRow.jsx';
import { useRecordAction } from '../../api/useRecordAction.js';
import { ActionButton } from '../../components/buttons/ActionButton.jsx';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { FactList } from '../../components/lists/FactList.jsx';
import { AddressText } from '../../components/text/AddressText.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

export const CAP_DRAFTS_PATH = '/staff/cap-drafts';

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

export function DraftSource({ draft, isPending }) {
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
