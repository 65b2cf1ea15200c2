import { Box, Stack, Typography } from '@mui/material';
import { NOTE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { noteSchema } from '@quadlight/common/schemas/fields.js';

import { TIPS_PATH } from './tipLabels.js';
import { sendRequest } from '../../ui/request.js';
import { createId } from '../api/createId.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { Form, FormError, SubmitButton } from '../components/forms/Form.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useDraftForm } from '../components/forms/useDraftForm.js';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

function NoteForm({ tipId }) {
  const path = `${TIPS_PATH}/${tipId}/notes`;
  const { form, discardDraft } = useDraftForm(path, noteSchema, { note: '' });
  const mutation = useApiMutation(
    ({ note }) => sendRequest(path, { method: 'POST', body: { id: form.getValues('id'), note } }),
    { refreshPaths: [TIPS_PATH] }
  );

  async function addNote(values) {
    await mutation.mutateAsync(values);
    discardDraft();
  }

  return (
    <Form form={form} onSubmit={addNote} spacing={0.5} sx={{ displayPrint: 'none' }}>
      <FormTextField
        name="note"
        label="New note"
        helperText="Only staff see notes."
        maxLength={NOTE_MAX_LENGTH}
        multiline
        // A retry repeats the id, and an edited note must not.
        onEdit={() => form.setValue('id', createId())}
      />
      <FormError />
      <SubmitButton sx={{ alignSelf: 'end' }}>Add note</SubmitButton>
    </Form>
  );
}

export function TipNotes({ tip }) {
  const { formatDateTime } = useTimeFormat();

  return (
    <Stack component="section" aria-label="Internal notes" spacing={1.5} sx={{ mt: 1 }}>
      <Typography variant="h3">Internal notes</Typography>
      {tip.notes.map(({ id, note, staffName, createdAt }) => (
        <Box
          key={id}
          component="article"
          sx={{ p: 1.5, borderRadius: 3, bgcolor: 'background.default' }}>
          <UserText>{note}</UserText>
          <Typography variant="body2" color="textSecondary">
            {staffName} · {formatDateTime(createdAt)}
          </Typography>
        </Box>
      ))}
      <NoteForm tipId={tip.id} />
    </Stack>
  );
}
