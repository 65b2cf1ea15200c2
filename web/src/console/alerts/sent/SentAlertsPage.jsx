import { mdiBullhornOutline, mdiDownload } from '@mdi/js';
import { Button, Stack, Typography } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import * as z from 'zod';

import { AlertSummary } from './AlertSummary.jsx';
import { DELIVERY_POLL_INTERVAL_MS, DeliveryCounts } from './DeliveryCounts.jsx';
import { useAllCampusOptions } from '../../api/directory.js';
import { downloadCsv } from '../../api/downloadCsv.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { EMPTY_OPTION_SLOT_PROPS } from '../../components/forms/selectOptions.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { PagedList } from '../../components/lists/PagedList.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ChipRow, StatusChip } from '../../components/status/StatusChip.jsx';
import { getAlertAppearance, THREAD_STATUSES } from '../alertLabels.js';

const DATE_PROPS = { type: 'date', slotProps: { inputLabel: { shrink: true } } };

const filtersSchema = z
  .object({ campus: z.string(), from: z.string(), to: z.string() })
  .refine(({ from, to }) => !to || from <= to, {
    path: ['to'],
    message: 'Choose a day on or after the first day.',
  });

function downloadAlerts(filters) {
  return downloadCsv(['/staff/alerts/export.csv', filters], ['alerts', ...Object.values(filters)]);
}

function ExportDialog({ onClose }) {
  const campusOptions = useAllCampusOptions() ?? [];

  return (
    <FormDialog
      title="Export alerts"
      submitLabel="Download CSV"
      schema={filtersSchema}
      defaultValues={{ campus: '', from: '', to: '' }}
      onSubmit={downloadAlerts}
      onClose={onClose}>
      <Typography sx={{ mb: 1 }}>
        The file has each alert’s text, author, times, Clery record, delivery counts and mail
        results. Leave the days empty to export everything.
      </Typography>
      <FormTextField
        name="campus"
        label="Campus"
        options={[{ value: '', label: 'All campuses' }, ...campusOptions]}
        slotProps={EMPTY_OPTION_SLOT_PROPS}
      />
      <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2}>
        <FormTextField name="from" label="First day" {...DATE_PROPS} />
        <FormTextField name="to" label="Last day" {...DATE_PROPS} />
      </Stack>
    </FormDialog>
  );
}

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
