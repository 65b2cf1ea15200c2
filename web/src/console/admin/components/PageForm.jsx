import { Alert, GlobalStyles, Stack, Typography } from '@mui/material';

import { UnsavedChangesPrompt } from './UnsavedChangesPrompt.jsx';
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

/** A page's Form that guards its unsaved changes. A sticky bar holds `warning` and `actions`. */
export function PageForm({ form, onSubmit, actions, warning, children }) {
  const { isDirty } = form.formState;

  async function submitValues(parsedValues) {
    const submittedValues = structuredClone(form.getValues());
    await onSubmit(parsedValues);
    // Text that was typed during the request stays in its field.
    form.reset(submittedValues, { keepValues: true });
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
