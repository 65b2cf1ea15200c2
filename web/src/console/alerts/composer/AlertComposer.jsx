import { Box, Stack } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { ComposerFields } from './ComposerFields.jsx';
import { PhonePreview } from './PhonePreview.jsx';
import { PHOTO_UPLOAD_KEY } from './PhotoFields.jsx';
import { SendConfirmation } from './SendConfirmation.jsx';
import { composerSchema, EMPTY_COMPOSER_VALUES } from './composerValues.js';
import { Form, SubmitButton } from '../../components/forms/Form.jsx';
import { useDraftForm } from '../../components/forms/useDraftForm.js';
import { useToast } from '../../components/status/Toast.jsx';
import { RestoredDraftNotice } from '../RestoredDraftNotice.jsx';
import { MODES } from '../alertLabels.js';
import { useAlertSchema } from '../text/useAlertValues.js';

const COLUMNS_STYLE = {
  display: { xs: 'flex', lg: 'grid' },
  flexDirection: 'column',
  gridTemplateColumns: 'minmax(0, 1fr) 300px',
  alignItems: { lg: 'start' },
  gap: { xs: 2, lg: 3 },
  // Keeps a focused control clear of the review bar.
  '& :is(input, textarea, button)': { scrollMarginBottom: 96 },
};
// Below `lg`, `display: contents` lets the review bar stick over the whole form's height.
const SIDE_COLUMN_STYLE = {
  display: { xs: 'contents', lg: 'flex' },
  flexDirection: 'column',
  gap: 1,
  position: 'sticky',
  top: 64,
};
const REVIEW_BAR_STYLE = {
  position: 'sticky',
  bottom: 0,
  zIndex: 1,
  py: 1,
  bgcolor: 'background.default',
};

/**
 * Composes an alert and sends it to `path`. `expiresAt` is an end time to offer. With
 * `scheduledAlertId` it changes that scheduled alert, or sends it at once.
 */
export function AlertComposer({
  path,
  draftName,
  initialValues,
  expiresAt,
  hasTemplates,
  isModeFixed,
  canSchedule,
  scheduledAlertId,
  onSent,
  children,
}) {
  const schema = useAlertSchema(composerSchema);
  const { form, isRestored, discardDraft } = useDraftForm(draftName, schema, {
    ...EMPTY_COMPOSER_VALUES,
    ...initialValues,
    ...(expiresAt && { expiry: expiresAt }),
  });
  const { noun, tone } = MODES[useWatch({ control: form.control, name: 'mode' })];
  const isUploading = useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
  // A confirmation closes when `path` changes, so that a replaced draft is reviewed again.
  const [review, setReview] = useState(null);
  const showToast = useToast();
  const navigate = useNavigate();

  function handleSent(alert) {
    discardDraft();
    showToast(`The ${noun} was sent.`);
    onSent(alert);
  }

  function handleScheduled() {
    discardDraft();
    showToast(`The ${noun} is scheduled. Nothing has been sent yet.`);
    navigate('/alerts/scheduled', { replace: true });
  }

  return (
    <>
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <Form form={form} onSubmit={(request) => setReview({ request, path })}>
        <Box sx={COLUMNS_STYLE}>
          <ComposerFields
            expiresAt={expiresAt}
            hasTemplates={hasTemplates}
            isModeFixed={isModeFixed}
            canSchedule={canSchedule}
          />
          <Box sx={SIDE_COLUMN_STYLE}>
            <PhonePreview />
            <Stack sx={REVIEW_BAR_STYLE}>
              <SubmitButton color={tone} disabled={isUploading}>
                Review {noun}
              </SubmitButton>
            </Stack>
          </Box>
        </Box>
        {children}
      </Form>
      {review?.path === path && (
        <SendConfirmation
          request={review.request}
          path={path}
          composerForm={form}
          scheduledAlertId={scheduledAlertId}
          onSent={handleSent}
          onScheduled={handleScheduled}
          onClose={() => setReview(null)}
        />
      )}
    </>
  );
}
