import { DEFAULT_ALERT_DURATION_MS } from '@quadlight/common/alerts.js';
import { followUpSchema } from '@quadlight/common/schemas/alerts.js';

import { OpenHelpRequests } from './OpenHelpRequests.jsx';
import { FormDialogFrame } from '../../components/dialogs/FormDialog.jsx';
import { useDraftForm } from '../../components/forms/useDraftForm.js';
import { useToast } from '../../components/status/Toast.jsx';
import { RestoredDraftNotice } from '../RestoredDraftNotice.jsx';
import { FOLLOW_UPS } from '../alertLabels.js';
import { AttemptNotice } from '../composer/AttemptNotice.jsx';
import { AudienceSummary } from '../composer/AudienceSummary.jsx';
import { ExpiryField, getExpiryTime } from '../composer/ExpiryField.jsx';
import { ModeBanner } from '../composer/ModeBanner.jsx';
import { useSendAlert } from '../composer/useSendAlert.js';
import { AlertTextFields } from '../text/AlertTextFields.jsx';
import { PlaceholderFields } from '../text/PlaceholderFields.jsx';
import { createTextFormSchema, listPlaceholderIssues } from '../text/textFormSchema.js';
import { createTextValues, fillText } from '../text/textValues.js';

const formSchema = createTextFormSchema({
  requestSchema: followUpSchema,
  createRequest: (values) => ({
    ...values,
    ...fillText(values),
    expiresAt: values.kind === 'update' ? getExpiryTime(values.expiry) : null,
  }),
  listIssues: listPlaceholderIssues,
});

/** Sends a follow-up of `kind` to the original `alert` at `path`, starting from `text`. */
export function FollowUpDialog({
  alert,
  kind,
  text,
  expiresAt,
  initialExpiry = expiresAt ?? DEFAULT_ALERT_DURATION_MS,
  path,
  onSent,
  onClose,
}) {
  const { form, isRestored, discardDraft } = useDraftForm(`${path}:${kind}`, formSchema, {
    ...createTextValues(text),
    kind,
    expiry: initialExpiry,
  });
  const showToast = useToast();
  const attempt = useSendAlert({ path, form, onSent: handleSent });

  function closeDialog() {
    discardDraft();
    onClose();
  }

  function handleSent(followUp) {
    showToast(`Sent “${followUp.title}”`);
    closeDialog();
    onSent?.(followUp);
  }

  return (
    <FormDialogFrame
      form={form}
      title={FOLLOW_UPS[kind].label}
      submitLabel={FOLLOW_UPS[kind].action}
      maxWidth="md"
      isRestored={isRestored}
      onSubmit={attempt.sendAlert}
      onClose={closeDialog}>
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <ModeBanner mode={alert.mode} />
      <AudienceSummary alert={alert} extraFacts={{ About: alert.title }} />
      {kind === 'allClear' && <OpenHelpRequests />}
      <PlaceholderFields />
      <AlertTextFields />
      {kind === 'update' && <ExpiryField expiresAt={expiresAt} />}
      <AttemptNotice attempt={attempt} />
    </FormDialogFrame>
  );
}
