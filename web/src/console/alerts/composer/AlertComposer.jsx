import { Box, Stack } from '@mui/material';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ComposerFields } from './ComposerFields.jsx';
import { PhonePreview } from './PhonePreview.jsx';
import { SendConfirmation } from './SendConfirmation.jsx';
import { composerSchema, EMPTY_COMPOSER_VALUES } from './composerValues.js';
import { Form, SubmitButton } from '../../components/forms/Form.jsx';
import { useDraftForm } from '../../components/forms/useDraftForm.js';
import { useToast } from '../../components/status/Toast.jsx';
import { RestoredDraftNotice } from '../RestoredDraftNotice.jsx';
import { MODES } from '../alertLabels.js';

const COLUMNS_STYLE = {
  display: 'grid',
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 300px' },
  alignItems: 'start',
  gap: { xs: 2, lg: 3 },
};

/** Composes an alert and sends it to `path`. `expiresAt` is an end time to offer. */
export function AlertComposer({
  path,
  draftName,
  initialValues,
  expiresAt,
  hasTemplates,
  isModeFixed,
  onSent,
}) {
  const { form, isRestored, discardDraft } = useDraftForm(draftName, composerSchema, {
    ...EMPTY_COMPOSER_VALUES,
    ...initialValues,
    ...(expiresAt && { expiry: expiresAt }),
  });
  const { noun, tone } = MODES[useWatch({ control: form.control, name: 'mode' })];
  const [request, setRequest] = useState(null);
  const showToast = useToast();

  function handleSent(alert) {
    discardDraft();
    showToast(`The ${noun} was sent.`);
    onSent(alert);
  }

  return (
    <>
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <Form form={form} onSubmit={setRequest}>
        <Box sx={COLUMNS_STYLE}>
          <ComposerFields
            expiresAt={expiresAt}
            hasTemplates={hasTemplates}
            isModeFixed={isModeFixed}
          />
          <Stack
            spacing={2}
            direction={{ xs: 'column', lg: 'column-reverse' }}
            sx={{ position: { lg: 'sticky' }, top: 64, width: '100%', maxWidth: 400, mx: 'auto' }}>
            <SubmitButton color={tone}>Review {noun}</SubmitButton>
            <PhonePreview />
          </Stack>
        </Box>
      </Form>
      {request && (
        <SendConfirmation
          request={request}
          path={path}
          composerForm={form}
          onSent={handleSent}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}
