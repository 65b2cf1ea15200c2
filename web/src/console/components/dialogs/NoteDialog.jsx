import { Typography } from '@mui/material';
import { NOTE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { noteSchema } from '@quadlight/common/schemas/fields.js';

import { FormDialog } from './FormDialog.jsx';
import { useRecordAction } from '../../api/useRecordAction.js';
import { FormTextField } from '../forms/FormTextField.jsx';

export function ClosingNoteField(fieldProps) {
  return (
    <FormTextField
      name="note"
      label="What happened?"
      maxLength={NOTE_MAX_LENGTH}
      multiline
      minRows={3}
      autoFocus
      {...fieldProps}
    />
  );
}

/**
 * Posts `action` with a note and `fields` to the record `id` under `listPath`. `children` explain
 * the effect.
 */
export function NoteDialog({ listPath, id, action, fields, children, ...dialogProps }) {
  const mutation = useRecordAction({ listPath, id, action });
  return (
    <FormDialog
      {...dialogProps}
      schema={noteSchema}
      defaultValues={{ note: '' }}
      onSubmit={(values) => mutation.mutateAsync({ ...fields, ...values })}>
      <Typography sx={{ mb: 1 }}>{children}</Typography>
      <ClosingNoteField />
    </FormDialog>
  );
}
