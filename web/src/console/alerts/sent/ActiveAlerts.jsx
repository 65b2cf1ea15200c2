import { Card, Link, Stack, Typography } from '@mui/material';
import { compareAlertPriority, isUrgentAlert } from '@quadlight/common/alerts.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { Link as RouterLink } from 'react-router';

import { AlertSummary } from './AlertSummary.jsx';
import { DELIVERY_POLL_INTERVAL_MS } from './DeliveryCounts.jsx';
import { MailFailureChip } from './MailResults.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { IncidentLink } from '../../incidents/IncidentLink.jsx';
import { getAlertAppearance } from '../alertLabels.js';
import { FollowUpButtons } from '../followUps/FollowUpButtons.jsx';
import { PrefilledFollowUpDialog } from '../followUps/PrefilledFollowUpDialog.jsx';

const CARD_STYLE = {
  display: 'flex',
  flexShrink: 0,
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 2,
  rowGap: 0.5,
  px: 1.5,
  py: { xs: 1, lg: 0.25 },
};

function getCurrentAlert(alert) {
  return alert.followUps.at(-1) ?? alert;
}

function ActiveAlertCard({ alert, otherAlerts, isBrief, onFollowUp }) {
  const currentAlert = getCurrentAlert(alert);
  const { icon, tone } = getAlertAppearance(alert);
  const { receivedCount, targetCount, pushWaitingCount, pushFailedCount } = currentAlert.delivery;
  return (
    <Card component="article" aria-label={alert.title} sx={CARD_STYLE}>
      <Stack
        direction="row"
        spacing={1.5}
        sx={{ flex: '1 1 260px', minWidth: 0, alignItems: 'center' }}>
        <Icon path={icon} color={tone} />
        <Stack sx={{ minWidth: 0 }}>
          <Link
            component={RouterLink}
            to={`/alerts/${alert.id}`}
            variant="subtitle2"
            color="inherit"
            underline="hover">
            {currentAlert.title}
          </Link>
          {!isBrief && (
            <Typography variant="caption" color="textSecondary">
              <AlertSummary alert={currentAlert} /> · {receivedCount.toLocaleString()} of{' '}
              {targetCount.toLocaleString()} received
            </Typography>
          )}
        </Stack>
      </Stack>
      {pushWaitingCount > 0 && (
        <StatusChip tone="warning" label={`${pushWaitingCount.toLocaleString()} not pushed yet`} />
      )}
      {pushFailedCount > 0 && (
        <StatusChip tone="warning" label={`${pushFailedCount.toLocaleString()} failed`} />
      )}
      <MailFailureChip delivery={currentAlert.delivery} />
      {otherAlerts.length > 0 && <AlertLinks alerts={otherAlerts} />}
      {!isBrief && <IncidentLink alert={alert} size="small" />}
      {!isBrief && <FollowUpButtons size="small" onSelect={onFollowUp} />}
    </Card>
  );
}

/** Names each urgent one of `alerts`, which have no card, and counts the others. */
function AlertLinks({ alerts }) {
  const urgentAlerts = alerts.filter(isUrgentAlert);
  const otherCount = alerts.length - urgentAlerts.length;
  return (
    <Stack sx={{ '& a': { lineHeight: '24px' } }}>
      {urgentAlerts.map((alert) => (
        <Link
          key={alert.id}
          component={RouterLink}
          to={`/alerts/${alert.id}`}
          variant="subtitle2"
          color={getAlertAppearance(alert).tone}>
          Also active: {getCurrentAlert(alert).title}
        </Link>
      ))}
      {otherCount > 0 && (
        <Link component={RouterLink} to="/alerts" variant="body2">
          {formatCount(otherCount, 'more active alert')}
        </Link>
      )}
    </Stack>
  );
}

/**
 * One line with the most urgent active alert, and links to the others. `isBrief` leaves out its
 * summary and buttons.
 */
export function ActiveAlerts({ isBrief }) {
  const { data: activeAlerts = [] } = useQuery({
    queryKey: ['/staff/alerts', { status: 'active' }],
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
  });
  const [dialog, openDialog] = useDialog();
  const [alert, ...otherAlerts] = activeAlerts
    .filter(({ mode }) => mode !== 'test')
    .sort((first, second) => compareAlertPriority(getCurrentAlert(first), getCurrentAlert(second)));

  return (
    <>
      {alert && (
        <ActiveAlertCard
          key={alert.id}
          alert={alert}
          otherAlerts={otherAlerts}
          isBrief={isBrief}
          onFollowUp={(kind) => openDialog(PrefilledFollowUpDialog, { alert, kind })}
        />
      )}
      {dialog}
    </>
  );
}
