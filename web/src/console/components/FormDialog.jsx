import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog.jsx';
import { Form, FormError, SubmitButton } from './Form.jsx';
import { useSchemaForm } from './useSchemaForm.js';

/**
 * Open while mounted. It awaits `onSubmit(parsedValues)`, then calls `onClose()` or shows the
 * failure. It asks before it discards changes.
 */
export function FormDialog({
  title,
  schema,
  defaultValues,
  submitLabel = 'Save',
  submitColor,
  maxWidth = 'sm',
  onSubmit,
  onClose,
  children,
}) {
  const form = useSchemaForm(schema, defaultValues);
  const { isDirty } = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function submitValues(values) {
    await onSubmit(values);
    onClose();
  }

  function requestClose() {
    if (isDirty) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  return (
    <Dialog open maxWidth={maxWidth} onClose={requestClose}>
      <Form form={form} onSubmit={submitValues} spacing={0} sx={{ minHeight: 0 }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Stack spacing={2} sx={{ pt: 1 }}>
            {children}
            <FormError />
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button onClick={requestClose}>Cancel</Button>
          <SubmitButton color={submitColor}>{submitLabel}</SubmitButton>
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
