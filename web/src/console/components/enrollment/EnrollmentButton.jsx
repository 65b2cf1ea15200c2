import { nameSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../buttons/AddButton.jsx';
import { FormDialog } from '../dialogs/FormDialog.jsx';
import { useDialog } from '../dialogs/useDialog.jsx';
import { FormTextField } from '../forms/FormTextField.jsx';

const labelSchema = z.object({ label: nameSchema });

function EnrollmentDialog({ title, listPath, onClose }) {
  const mutation = useApiMutation((body) => sendRequest(listPath, { method: 'POST', body }), {
    refreshPaths: [listPath],
  });
  return (
    <FormDialog
      title={title}
      submitLabel="Get a code"
      maxWidth="xs"
      schema={labelSchema}
      defaultValues={{ label: '' }}
      onSubmit={mutation.mutateAsync}
      onClose={onClose}>
      <FormTextField name="label" label="Whose phone is it?" autoFocus />
    </FormDialog>
  );
}

/** Adds a phone under `listPath`, whose EnrollmentRow then shows its code. */
export function EnrollmentButton({ label, listPath }) {
  const [dialog, openDialog] = useDialog();
  return (
    <>
      <AddButton
        variant="outlined"
        onClick={() => openDialog(EnrollmentDialog, { title: label, listPath })}>
        {label}
      </AddButton>
      {dialog}
    </>
  );
}
