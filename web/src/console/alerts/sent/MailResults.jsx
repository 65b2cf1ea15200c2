import { mdiEmail, mdiEmailAlert, mdiEmailCheck, mdiEmailFast } from '@mdi/js';
import { Alert, Box } from '@mui/material';
import {
  describeUnacceptedMail,
  listUnacceptedMails,
  summarizeMails,
} from '@quadlight/common/mailResults.js';

import { Icon } from '../../components/icons/Icon.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';

function hasMailFailure({ mails, mailFailedCount }) {
  return mailFailedCount > 0 || mails.some(({ error }) => error);
}

function getMailAppearance(delivery) {
  if (hasMailFailure(delivery)) {
    return { icon: mdiEmailAlert, tone: delivery.mailFailedCount > 0 ? 'error' : 'warning' };
  }
  return delivery.mailAcceptedCount === delivery.mails.length
    ? { icon: mdiEmailCheck, tone: 'success' }
    : { icon: mdiEmailFast, tone: 'info' };
}

/** Renders nothing unless a list's mail has failed. */
export function MailFailureChip({ delivery }) {
  if (!hasMailFailure(delivery)) {
    return null;
  }
  const { tone } = getMailAppearance(delivery);
  return <StatusChip icon={mdiEmail} tone={tone} label={summarizeMails(delivery.mails)} />;
}

export function MailResults({ delivery }) {
  if (delivery.mails.length === 0) {
    return null;
  }
  const { icon, tone } = getMailAppearance(delivery);
  return (
    <Alert role="status" aria-label="Mailing lists" severity={tone} icon={<Icon path={icon} />}>
      <strong>{summarizeMails(delivery.mails)}</strong>
      {listUnacceptedMails(delivery.mails).map((mail) => (
        <Box key={mail.address} sx={{ mt: 0.5, overflowWrap: 'anywhere' }}>
          {describeUnacceptedMail(mail)}
        </Box>
      ))}
    </Alert>
  );
}
