import { Alert, AlertTitle, Button, Stack, Typography } from '@mui/material';
import { HELP_OUTCOMES } from '@quadlight/common/enums.js';
import { listHelpTimelineEntries, OUTCOME_LABELS } from '@quadlight/common/helpTimeline.js';
import { helpDetailsSchema } from '@quadlight/common/schemas/helpRequests.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import * as z from 'zod';

import { selectUnseenChanges } from './helpRequestRules.js';
import { HELP_REQUESTS_PATH } from './helpRequestText.js';
import { useRecordAction } from '../api/useRecordAction.js';
import { FormDialogFrame } from '../components/dialogs/FormDialog.jsx';
import { ClosingNoteField } from '../components/dialogs/NoteDialog.jsx';
import { FormChoices } from '../components/forms/FormChoices.jsx';
import { useDraftForm } from '../components/forms/useDraftForm.js';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

const OUTCOME_CHOICES = Object.fromEntries(
  HELP_OUTCOMES.map((outcome) => [outcome, { label: OUTCOME_LABELS[outcome] }])
);

export const resolutionSchema = z.object({
  outcome: z.enum(HELP_OUTCOMES),
  note: helpDetailsSchema.shape.note,
});

export function ResolutionFields() {
  return (
    <>
      <FormChoices name="outcome" label="Outcome" choices={OUTCOME_CHOICES} />
      <ClosingNoteField helperText="Optional" minRows={2} autoFocus={false} />
    </>
  );
}

function UnseenChanges({ changes, onKeepOpen }) {
  const entries = listHelpTimelineEntries(changes, useTimeFormat().formatTimestamp);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Alert severity="warning">
      <AlertTitle>New from this phone</AlertTitle>
      <Stack spacing={1} sx={{ alignItems: 'start' }}>
        {entries.map(({ id, title, text }) => (
          <div key={id}>
            <Typography variant="body2">{title}</Typography>
            {text && <UserText variant="subtitle1">{text}</UserText>}
          </div>
        ))}
        <Button size="small" variant="contained" onClick={onKeepOpen}>
          Keep it open
        </Button>
      </Stack>
    </Alert>
  );
}

/**
 * Resolves the revision that was on screen when the dialog opened. If the member has sent anything
 * since, the server refuses, and the dispatcher must confirm again with the changes in view.
 */
export function ResolveDialog({ id, revision, onClose }) {
  const detailQuery = useQuery({ queryKey: [HELP_REQUESTS_PATH, id], staleTime: 0 });
  const mutation = useRecordAction({ listPath: HELP_REQUESTS_PATH, id, action: 'resolve' });
  const { form, isRestored, discardDraft } = useDraftForm(`resolve:${id}`, resolutionSchema, {
    outcome: '',
    note: '',
  });
  const [seenRevision, setSeenRevision] = useState(revision);
  const detail = detailQuery.data;

  function discardAndClose() {
    discardDraft();
    onClose();
  }

  async function resolveRequest({ outcome, note }) {
    try {
      await mutation.mutateAsync({ outcome, note, revision: seenRevision });
    } catch (error) {
      if (error.code === 'unseen_change') {
        const { data } = await detailQuery.refetch({ throwOnError: true });
        setSeenRevision(data.revision);
      }
      throw error;
    }
    discardAndClose();
  }

  return (
    <FormDialogFrame
      form={form}
      title="Resolve this request?"
      submitLabel={seenRevision === revision ? 'Resolve' : 'Resolve anyway'}
      isRestored={isRestored}
      onSubmit={resolveRequest}
      onClose={discardAndClose}>
      {detail?.closedAt && !mutation.isPending && (
        <Alert severity="info">
          This request was closed meanwhile. Your outcome and note will be added to its timeline.
        </Alert>
      )}
      {detail && !detail.closedAt && (
        <UnseenChanges changes={selectUnseenChanges(detail, revision)} onKeepOpen={onClose} />
      )}
      <Typography sx={{ mb: 1 }}>
        It leaves the queue, the phone stops sharing its location, and officers’ links end. Only
        staff see the outcome and your note.
      </Typography>
      <ResolutionFields />
    </FormDialogFrame>
  );
}
