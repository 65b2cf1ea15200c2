import { Typography } from '@mui/material';

import { StatusChip } from '../../components/status/StatusChip.jsx';

const COPY_ADVICE = 'Send a new link, copy it and pass it on yourself.';
const REFUSAL_ADVICE = `${COPY_ADVICE} If the address is wrong, disable this account and invite the right one.`;

const FAILURES_BY_STATE = {
  waiting: { label: 'delayed', tone: 'warning', advice: 'Quadlight keeps trying.' },
  refused: { label: 'refused', tone: 'error', advice: REFUSAL_ADVICE },
  unconfirmed: { label: 'not confirmed', tone: 'warning', advice: 'Ask whether it arrived.' },
  expired: { label: 'not sent', tone: 'error', advice: COPY_ADVICE },
};

/** Shows an open invitation, and a failure of the mail that holds the account's newest link. */
export function AccountLinkStatus({ staffUser: { isInvited, linkMail } }) {
  if (!linkMail?.error) {
    const label = linkMail ? 'Invited' : 'Invitation expired';
    return isInvited && <StatusChip label={label} tone="warning" />;
  }
  const { label, tone, advice } = FAILURES_BY_STATE[linkMail.state];
  return (
    <>
      <StatusChip label={`${isInvited ? 'Invitation' : 'Reset email'} ${label}`} tone={tone} />
      <Typography variant="body2" sx={{ mt: 0.5 }}>
        {advice}
      </Typography>
      <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
        {linkMail.error}
      </Typography>
    </>
  );
}
