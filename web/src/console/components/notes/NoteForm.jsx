import { NOTE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { noteSchema } from '@quadlight/common/schemas/fields.js';

import { createId } from '../../api/createId.js';
import { useRecordAction } from '../../api/useRecordAction.js';
import { Form, FormError, SubmitButton } from '../forms/Form.jsx';
import { FormTextField } from '../forms/FormTextField.jsx';
import { useDraftForm } from '../forms/useDraftForm.js';

/** Adds an internal note to the record `id` under `listPath`, whether it is open or closed. */
export function NoteForm({ listPath, id }) {
  const { form, discardDraft } = useDraftForm(`${listPath}/${id}/notes`, noteSchema, { note: '' });
  const mutation = useRecordAction({ listPath, id, action: 'notes' });

  async function addNote({ note }) {
    await mutation.mutateAsync({ id: form.getValues('id'), note });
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
        // `id` is the idempotency key. An edited note needs a new one, or the server would treat it
        // as a retry.
        onEdit={() => form.setValue('id', createId())}
      />
      <FormError />
      <SubmitButton sx={{ alignSelf: 'end' }}>Add note</SubmitButton>
    </Form>
  );
}
