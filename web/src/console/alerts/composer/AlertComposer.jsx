import { Box, Stack, Typography } from '@mui/material';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AttemptNotice } from './AttemptNotice.jsx';
import { AudienceSummary } from './AudienceSummary.jsx';
import { ComposerFields } from './ComposerFields.jsx';
import { ModeBanner } from './ModeBanner.jsx';
import { PhonePreview } from './PhonePreview.jsx';
import { SeverityCard } from './SeverityCard.jsx';
import { composerSchema, EMPTY_COMPOSER_VALUES } from './composerValues.js';
import { useSendAlert } from './useSendAlert.js';
import { FormDialogFrame } from '../../components/dialogs/FormDialog.jsx';
import { Form, SubmitButton } from '../../components/forms/Form.jsx';
import { useDraftForm } from '../../components/forms/useDraftForm.js';
import { useToast } from '../../components/status/Toast.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { RestoredDraftNotice } from '../RestoredDraftNotice.jsx';
import { MODES, SEVERITIES } from '../alertLabels.js';
import { AlertText } from '../text/AlertText.jsx';

const COLUMNS_STYLE = {
  display: 'grid',
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 300px' },
  alignItems: 'start',
  gap: { xs: 2, lg: 3 },
};

function SendConfirmation({ request, path, composerForm, onSent, onClose }) {
  const form = useForm();
  const attempt = useSendAlert({ path, form: composerForm, onSent });
  const { formatRecentTime } = useTimeFormat();
  const { label, noun, tone } = MODES[request.mode];

  return (
    <FormDialogFrame
      form={form}
      title={`Send this ${label.toLowerCase()}?`}
      submitLabel={`Send ${noun}`}
      submitColor={tone}
      cancelLabel="Keep editing"
      onSubmit={() => attempt.sendAlert(request)}
      onClose={onClose}>
      <ModeBanner mode={request.mode} />
      <AudienceSummary
        alert={request}
        extraFacts={{ 'Active until': formatRecentTime(request.expiresAt) }}
      />
      <SeverityCard appearance={SEVERITIES[request.severity]}>
        <AlertText alert={applyModeLabel(request)} />
      </SeverityCard>
      {!request.translations.es && (
        <Typography variant="body2" color="textSecondary">
          There is no Spanish text, so every phone gets the English.
        </Typography>
      )}
      <AttemptNotice attempt={attempt} />
    </FormDialogFrame>
  );
}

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
