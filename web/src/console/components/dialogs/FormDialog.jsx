import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog.jsx';
import { Form, FormError, SubmitButton } from '../forms/Form.jsx';
import { useSchemaForm } from '../forms/useSchemaForm.js';

/** A dialog around the caller's `form`, open while mounted. It asks before it discards changes. */
export function FormDialogFrame({
  form,
  title,
  submitLabel = 'Save',
  submitColor,
  isSubmitDisabled = false,
  cancelLabel = 'Cancel',
  maxWidth = 'sm',
  isRestored = false,
  onSubmit,
  onClose,
  children,
}) {
  const { isDirty, isSubmitting } = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);

  function requestClose(event, reason) {
    // A backdrop click is ignored, because it may be the second half of the double click that
    // opened the dialog.
    if (reason === 'backdropClick' || isSubmitting) {
      return;
    }
    if (isDirty || isRestored) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  return (
    <Dialog open maxWidth={maxWidth} onClose={requestClose}>
      <Form form={form} onSubmit={onSubmit} spacing={0} sx={{ minHeight: 0 }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Stack spacing={2} sx={{ pt: 1 }}>
            {children}
          </Stack>
        </DialogContent>
        <FormError sx={{ mx: 3, mt: 1 }} />
        <DialogActions>
          <Button disabled={isSubmitting} onClick={requestClose}>
            {cancelLabel}
          </Button>
          <SubmitButton color={submitColor} disabled={isSubmitDisabled}>
            {submitLabel}
          </SubmitButton>
        </DialogActions>
      </Form>
      {isDiscarding && (
        <ConfirmDialog
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}>
          What you entered has not been saved.
        </ConfirmDialog>
      )}
    </Dialog>
  );
}

/** Awaits `onSubmit(parsedValues)`, then calls `onClose()` or shows the failure. */
export function FormDialog({ schema, defaultValues, onSubmit, onClose, ...frameProps }) {
  const form = useSchemaForm(schema, defaultValues);

  async function submitValues(values) {
    await onSubmit(values);
    onClose();
  }

  return <FormDialogFrame {...frameProps} form={form} onSubmit={submitValues} onClose={onClose} />;
}
