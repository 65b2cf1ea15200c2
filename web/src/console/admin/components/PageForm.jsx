import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  GlobalStyles,
  Stack,
  Typography,
} from '@mui/material';
import isEqual from 'fast-deep-equal';
import { useBeforeUnload, useBlocker } from 'react-router';

import { Form, FormError, SubmitButton } from '../../components/forms/Form.jsx';

// Keeps a focused field from scrolling under the sticky bar.
const SCROLL_PADDING_STYLES = { html: { scrollPaddingBottom: 120 } };
const BAR_STYLE = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  py: 1.5,
  borderTop: 1,
  borderColor: 'divider',
  bgcolor: 'background.default',
};

function UnsavedChangesPrompt({ hasChanges }) {
  // A REPLACE navigation is not blocked: a page makes one only after it saves or deletes its
  // record.
  const blocker = useBlocker(({ historyAction }) => hasChanges && historyAction !== 'REPLACE');
  useBeforeUnload((event) => hasChanges && event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog open maxWidth="xs" onClose={() => blocker.reset()}>
      <DialogTitle>Leave without saving?</DialogTitle>
      <DialogContent>Your changes on this page will be lost.</DialogContent>
      <DialogActions>
        <Button onClick={() => blocker.reset()}>Keep editing</Button>
        <Button variant="contained" color="error" onClick={() => blocker.proceed()}>
          Leave
        </Button>
      </DialogActions>
    </Dialog>
  );
}

/**
 * A page's Form that guards its unsaved changes. A sticky bar holds `warning` and `actions`.
 * `onSubmit` resolves to the form's values for the saved record, which may hold a colleague's changes.
 */
export function PageForm({ form, onSubmit, actions, warning, children }) {
  const { isDirty } = form.formState;

  async function submitValues(parsedValues) {
    const submittedValues = structuredClone(form.getValues());
    const savedValues = await onSubmit(parsedValues);
    // The edits that were made while `onSubmit` was pending are preserved.
    const laterEdits = Object.entries(form.getValues()).filter(
      ([name, value]) => !isEqual(value, submittedValues[name])
    );
    form.reset(savedValues);
    laterEdits.forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
  }

  return (
    <Form form={form} onSubmit={submitValues}>
      {children}
      <Stack spacing={1} sx={BAR_STYLE}>
        <FormError />
        {warning && <Alert severity="warning">{warning}</Alert>}
        <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
          {actions}
          <Typography
            variant="body2"
            color="textSecondary"
            sx={{ display: { xs: 'none', sm: 'block' }, flex: 1, textAlign: 'right' }}>
            {isDirty && 'Not saved yet'}
          </Typography>
          <SubmitButton sx={{ ml: 'auto' }}>Save</SubmitButton>
        </Stack>
      </Stack>
      <GlobalStyles styles={SCROLL_PADDING_STYLES} />
      <UnsavedChangesPrompt hasChanges={isDirty} />
    </Form>
  );
}
