import { Alert, AlertTitle, Box } from '@mui/material';
import { DEFAULT_ALERT_DURATION_MS, isIncidentAlert } from '@quadlight/common/alerts.js';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { followUpSchema } from '@quadlight/common/schemas/alerts.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';

import { useCampusName } from '../../api/directory.js';
import { FormDialogFrame } from '../../components/dialogs/FormDialog.jsx';
import { useDraftForm } from '../../components/forms/useDraftForm.js';
import { useToast } from '../../components/status/Toast.jsx';
import { compareHelpRequests } from '../../helpRequests/helpRequestOrder.js';
import { describeLocation, describeRequest } from '../../helpRequests/helpRequestText.js';
import { UnreachedRooms } from '../../incidents/UnreachedRooms.jsx';
import { HELP_QUEUE_QUERY } from '../../live/useQueue.js';
import { RestoredDraftNotice } from '../RestoredDraftNotice.jsx';
import { FOLLOW_UPS } from '../alertLabels.js';
import { AttemptNotice } from '../composer/AttemptNotice.jsx';
import { AudienceSummary } from '../composer/AudienceSummary.jsx';
import { ExpiryField, getExpiryTime } from '../composer/ExpiryField.jsx';
import { ModeBanner } from '../composer/ModeBanner.jsx';
import { useSendAlert } from '../composer/useSendAlert.js';
import { TemplatePicker } from '../templates/TemplatePicker.jsx';
import { FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';
import { BuildingField } from '../text/BuildingField.jsx';
import { MessageFields } from '../text/MessageFields.jsx';
import { createTextFormSchema, listPlaceholderIssues } from '../text/textFormSchema.js';
import { createBuildingValues, createTextValues, fillText } from '../text/textValues.js';
import { useAlertSchema } from '../text/useAlertValues.js';

const formSchema = createTextFormSchema({
  requestSchema: followUpSchema,
  createRequest: (values) => ({
    ...values,
    ...fillText(values),
    buildingId: values.building?.id ?? values.buildingId,
    expiresAt: values.kind === 'update' ? getExpiryTime(values.expiry) : null,
  }),
  listIssues: listPlaceholderIssues,
});

function OpenHelpRequests() {
  const { data: queue, isError } = useQuery(HELP_QUEUE_QUERY);
  const getCampusName = useCampusName();

  if (!queue || isError) {
    return <Alert severity="warning">Open help requests could not be checked yet.</Alert>;
  }
  const openRequests = queue.filter(isHelpRequestOpen).sort(compareHelpRequests);
  if (openRequests.length === 0) {
    return <Alert severity="success">No help requests are open.</Alert>;
  }
  return (
    <Alert severity="warning" slotProps={{ message: { sx: { flexGrow: 1, overflow: 'visible' } } }}>
      <AlertTitle>{formatCount(openRequests.length, 'help request')} still open</AlertTitle>
      <Box
        component="ul"
        aria-label="Open help requests"
        tabIndex={0}
        sx={{ maxHeight: 120, m: 0, pl: 2.5, overflowY: 'auto' }}>
        {openRequests.map((helpRequest) => (
          <li key={helpRequest.id}>
            {describeLocation(helpRequest, getCampusName)} · {describeRequest(helpRequest)}
          </li>
        ))}
      </Box>
    </Alert>
  );
}

/**
 * Sends a follow-up of `kind` to the original `alert` at `path`, starting from `text`. `templates`
 * are the texts to choose from, of which `text` is the first. `warning` is shown above the form.
 */
export function FollowUpDialog({
  alert,
  kind,
  text,
  templates = [],
  warning,
  expiresAt,
  initialExpiry = expiresAt ?? DEFAULT_ALERT_DURATION_MS,
  path,
  draftName = path,
  onSent,
  onClose,
  children,
}) {
  const schema = useAlertSchema(formSchema);
  const { form, isRestored, discardDraft } = useDraftForm(`${draftName}:${kind}`, schema, {
    ...createTextValues(text),
    ...createBuildingValues(alert.followUps.at(-1) ?? alert),
    campusIds: alert.campusIds,
    allCampuses: alert.campusIds.length === 0,
    templateId: templates[0]?.id,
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
      {warning && <Alert severity="error">{warning}</Alert>}
      <AudienceSummary alert={alert} extraFacts={{ About: alert.title }} />
      {kind === 'allClear' && <OpenHelpRequests />}
      {kind === 'allClear' && isIncidentAlert(alert) && <UnreachedRooms alertId={alert.id} />}
      {templates.length > 1 && <TemplatePicker templates={templates} />}
      <MessageFields />
      {kind === 'update' && (
        <Box sx={FIELD_COLUMNS_STYLE}>
          <BuildingField />
          <ExpiryField expiresAt={expiresAt} />
        </Box>
      )}
      <AttemptNotice attempt={attempt} />
      {children}
    </FormDialogFrame>
  );
}
