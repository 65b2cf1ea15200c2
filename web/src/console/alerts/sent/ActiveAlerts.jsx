import { Box, Card, Link, Stack, Typography } from '@mui/material';
import { compareAlertPriority, isUrgentAlert } from '@quadlight/common/alerts.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { Link as RouterLink } from 'react-router';

import { AlertSummary } from './AlertSummary.jsx';
import { DELIVERY_POLL_INTERVAL_MS, DeliveryCounts } from './DeliveryCounts.jsx';
import { MailFailureChip } from './MailResults.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { getAlertAppearance } from '../alertLabels.js';
import { FollowUpButtons } from '../followUps/FollowUpButtons.jsx';
import { PrefilledFollowUpDialog } from '../followUps/PrefilledFollowUpDialog.jsx';

// More cards would push the help requests off the screen.
const MAX_CARD_COUNT = 2;
const CARD_STYLE = {
  display: 'flex',
  flexShrink: 0,
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 2,
  rowGap: 1.5,
  px: 2,
  py: 1.5,
  borderWidth: 2,
};

function getCurrentAlert(alert) {
  return alert.followUps.at(-1) ?? alert;
}

function ActiveAlertCard({ alert, onFollowUp }) {
  const { icon, tone } = getAlertAppearance(alert);
  const currentAlert = getCurrentAlert(alert);
  return (
    <Card
      component="article"
      aria-label={alert.title}
      sx={{ ...CARD_STYLE, borderColor: `${tone}.main` }}>
      <Stack
        direction="row"
        spacing={2}
        sx={{ flex: '1 1 260px', minWidth: 0, alignItems: 'center' }}>
        <Icon path={icon} color={tone} />
        <Box sx={{ minWidth: 0 }}>
          <Link
            component={RouterLink}
            to={`/alerts/${alert.id}`}
            variant="subtitle1"
            color="inherit"
            underline="hover">
            {currentAlert.title}
          </Link>
          <Typography variant="body2" color="textSecondary">
            <AlertSummary alert={currentAlert} />
          </Typography>
          <MailFailureChip delivery={currentAlert.delivery} />
        </Box>
      </Stack>
      <DeliveryCounts delivery={currentAlert.delivery} />
      <FollowUpButtons onSelect={onFollowUp} />
    </Card>
  );
}

/** Names each urgent one of `alerts`, which have no card, and counts the others. */
function AlertLinks({ alerts }) {
  const urgentAlerts = alerts.filter(isUrgentAlert);
  const otherCount = alerts.length - urgentAlerts.length;
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'end', columnGap: 2 }}>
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
    </Box>
  );
}

export function ActiveAlerts({ sx }) {
  const { data: activeAlerts = [] } = useQuery({
    queryKey: ['/staff/alerts', { status: 'active' }],
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
  });
  const [dialog, openDialog] = useDialog();
  const alerts = activeAlerts
    .filter(({ mode }) => mode !== 'test')
    .sort((first, second) => compareAlertPriority(getCurrentAlert(first), getCurrentAlert(second)));

  return (
    <Stack spacing={1} sx={{ ...sx, '&:empty': { display: 'none' } }}>
      {alerts.slice(0, MAX_CARD_COUNT).map((alert) => (
        <ActiveAlertCard
          key={alert.id}
          alert={alert}
          onFollowUp={(kind) => openDialog(PrefilledFollowUpDialog, { alert, kind })}
        />
      ))}
      {alerts.length > MAX_CARD_COUNT && <AlertLinks alerts={alerts.slice(MAX_CARD_COUNT)} />}
      {dialog}
    </Stack>
  );
}
