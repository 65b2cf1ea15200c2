import { mdiEmailFast } from '@mdi/js';
import { Alert, Button, Typography } from '@mui/material';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { useWatch } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';

function sendTestMail() {
  return sendRequest('/staff/district/test-mail', { method: 'POST', timeoutMs: MINUTE_MS });
}

export function DutyMailboxSection({ savedMailbox }) {
  const isSaved = useWatch({ name: 'dutyMailbox' }).trim().toLowerCase() === savedMailbox;
  const testMail = useApiMutation(sendTestMail, { refreshPaths: ['/staff/setup'] });
  const isTested = isSaved && testMail.isSuccess && testMail.variables === savedMailbox;
  const mailError = testMail.error?.body?.mailError;

  return (
    <Section title="When nobody answers">
      <FormTextField
        name="dutyMailbox"
        label="Duty mailbox"
        type="email"
        helperText="Gets an email when a help request or flagged walk waits 30 seconds, or a tip or chat arrives with no console open."
      />
      <Button
        variant="outlined"
        startIcon={<Icon path={mdiEmailFast} />}
        disabled={!isSaved}
        loading={testMail.isPending}
        onClick={() => testMail.mutate(savedMailbox)}
        sx={{ alignSelf: 'flex-start' }}>
        {isSaved ? 'Send a test email' : 'Save to send a test'}
      </Button>
      <ErrorAlert error={testMail.error} />
      {mailError && (
        <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
          {mailError}
        </Typography>
      )}
      {isTested && (
        <Alert severity="success">
          The mail server accepted it. Check that it arrives at {savedMailbox}, and not as spam.
        </Alert>
      )}
    </Section>
  );
}
