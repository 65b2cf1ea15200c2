import { Typography } from '@mui/material';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { useForm } from 'react-hook-form';

import { AttemptNotice } from './AttemptNotice.jsx';
import { AudienceSummary } from './AudienceSummary.jsx';
import { ModeBanner } from './ModeBanner.jsx';
import { SeverityCard } from './SeverityCard.jsx';
import { useScheduleAlert, useSendAlert } from './useSendAlert.js';
import { FormDialogFrame } from '../../components/dialogs/FormDialog.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { AlertPhoto } from '../AlertPhoto.jsx';
import { CLERY_CATEGORIES, MODES, SEVERITIES } from '../alertLabels.js';
import { AlertText } from '../text/AlertText.jsx';
import { useBuildings, usePublishedGuides } from '../text/useAlertValues.js';

/** Shows `request`, and then sends it, or schedules it if it has `sendAt`. */
export function SendConfirmation({
  request,
  path,
  composerForm,
  scheduledAlertId,
  onSent,
  onScheduled,
  onClose,
}) {
  const form = useForm();
  const attempt = useSendAlert({ path, form: composerForm, scheduledAlertId, onSent });
  const scheduleAlert = useScheduleAlert({ form: composerForm, scheduledAlertId, onScheduled });
  const { formatRecentTime, formatSendTime } = useTimeFormat();
  const { label, noun, tone } = MODES[request.mode];
  const verb = request.sendAt ? 'Schedule' : 'Send';
  const facts = {
    'Goes out': request.sendAt && formatSendTime(request.sendAt),
    'Active until': formatRecentTime(request.expiresAt),
    'On the map': useBuildings().find(({ id }) => id === request.buildingId)?.name,
    Guide: usePublishedGuides().find(({ id }) => id === request.guideId)?.title,
    'Clery category': CLERY_CATEGORIES[request.cleryCategory].label,
  };

  return (
    <FormDialogFrame
      form={form}
      title={`${verb} this ${label.toLowerCase()}?`}
      submitLabel={`${verb} ${noun}`}
      submitColor={tone}
      cancelLabel="Keep editing"
      onSubmit={() => (request.sendAt ? scheduleAlert(request) : attempt.sendAlert(request))}
      onClose={onClose}>
      <ModeBanner mode={request.mode} />
      <AudienceSummary alert={request} extraFacts={facts} />
      <SeverityCard appearance={SEVERITIES[request.severity]}>
        <AlertText alert={applyModeLabel(request)} />
        <AlertPhoto alert={request} />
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
