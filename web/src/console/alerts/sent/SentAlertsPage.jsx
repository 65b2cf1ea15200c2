import { mdiBullhornOutline, mdiDownload } from '@mdi/js';
import { Button, Stack } from '@mui/material';

import { AlertSummary } from './AlertSummary.jsx';
import { DELIVERY_POLL_INTERVAL_MS, DeliveryCounts } from './DeliveryCounts.jsx';
import { ExportDialog } from './ExportDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { PagedList } from '../../components/lists/PagedList.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ChipRow, StatusChip } from '../../components/status/StatusChip.jsx';
import { formatCount } from '../../components/text/countFormat.js';
import { getAlertAppearance, THREAD_STATUSES } from '../alertLabels.js';

function SentAlertRow({ alert }) {
  const { icon, tone } = getAlertAppearance(alert);
  const updateCount = alert.followUps.filter(({ kind }) => kind === 'update').length;
  return (
    <ListRow
      to={`/alerts/${alert.id}`}
      icon={icon}
      tone={tone}
      title={alert.title}
      subtitle={<AlertSummary alert={alert} />}
      actions={
        <Stack sx={{ px: 1 }}>
          <DeliveryCounts delivery={alert.delivery} />
        </Stack>
      }>
      <ChipRow>
        <StatusChip {...THREAD_STATUSES[alert.status]} />
        {updateCount > 0 && <StatusChip label={formatCount(updateCount, 'update')} />}
      </ChipRow>
    </ListRow>
  );
}

export function SentAlertsPage() {
  const [dialog, openDialog] = useDialog();

  return (
    <>
      <Introduction
        action={
          <Button
            variant="outlined"
            startIcon={<Icon path={mdiDownload} />}
            onClick={() => openDialog(ExportDialog)}>
            Export
          </Button>
        }>
        A sent alert cannot be edited or deleted. Open one to follow it up.
      </Introduction>
      <PagedList
        queryKey={['/staff/alerts']}
        timeField="sentAt"
        refetchInterval={DELIVERY_POLL_INTERVAL_MS}
        empty={
          <EmptyState
            icon={mdiBullhornOutline}
            title="No alerts have been sent"
            description="To practice without alerting anyone, enroll a test phone and send a test."
          />
        }>
        {(alerts) => (
          <RowList label="Sent alerts">
            {alerts.map((alert) => (
              <SentAlertRow key={alert.id} alert={alert} />
            ))}
          </RowList>
        )}
      </PagedList>
      {dialog}
    </>
  );
}
