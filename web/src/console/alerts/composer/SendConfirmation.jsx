import { Typography } from '@mui/material';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { useForm } from 'react-hook-form';

import { AttemptNotice } from './AttemptNotice.jsx';
import { AudienceSummary } from './AudienceSummary.jsx';
import { ModeBanner } from './ModeBanner.jsx';
import { SeverityCard } from './SeverityCard.jsx';
import { useSendAlert } from './useSendAlert.js';
import { FormDialogFrame } from '../../components/dialogs/FormDialog.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { MODES, SEVERITIES } from '../alertLabels.js';
import { AlertText } from '../text/AlertText.jsx';

export function SendConfirmation({ request, path, composerForm, onSent, onClose }) {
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
