import { Alert, Box, Button, ButtonGroup, Link, Stack, Typography } from '@mui/material';
import { addDuration } from '@quadlight/common/time.js';
import { ANONYMOUS_TIP_PERIOD_MS } from '@quadlight/common/tips.js';

import { MessageSenderButton } from './MessageSenderButton.jsx';
import { TIP_CATEGORIES, TIP_STATUSES, TIPS_PATH } from './tipLabels.js';
import { sendRequest } from '../../ui/request.js';
import { AlarmWordNotice } from '../alarm/AlarmWordNotice.jsx';
import { StartAlertButton } from '../alerts/StartAlertButton.jsx';
import { AlertLink } from '../alerts/sent/AlertLink.jsx';
import { useCampusName } from '../api/directory.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { SheetActions, SheetContent } from '../components/layout/Sheet.jsx';
import { FactList } from '../components/lists/FactList.jsx';
import { PositionMap } from '../components/maps/PositionMap.jsx';
import { PositionSummary } from '../components/maps/PositionSummary.jsx';
import { NoteForm } from '../components/notes/NoteForm.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { PrintRecordButton } from '../records/PrintRecordButton.jsx';

const PHOTO_STYLE = { display: 'block', maxWidth: '100%', maxHeight: 320, borderRadius: 4 };

function TipNotes({ tip }) {
  const { formatDateTime } = useTimeFormat();

  return (
    <Stack component="section" aria-label="Internal notes" spacing={1.5} sx={{ mt: 1 }}>
      <Typography variant="h3">Internal notes</Typography>
      {tip.notes.map(({ id, note, staffName, createdAt }) => (
        <Box
          key={id}
          component="article"
          sx={{ p: 1.5, borderRadius: 3, bgcolor: 'background.default' }}>
          <UserText>{note}</UserText>
          <Typography variant="body2" color="textSecondary">
            {staffName} · {formatDateTime(createdAt)}
          </Typography>
        </Box>
      ))}
      <NoteForm listPath={TIPS_PATH} id={tip.id} />
    </Stack>
  );
}

function StatusButtons({ tip }) {
  const mutation = useApiMutation(
    (status) => sendRequest(`${TIPS_PATH}/${tip.id}`, { method: 'PATCH', body: { status } }),
    { refreshPaths: [TIPS_PATH, '/staff/status'], hasErrorToast: true }
  );
  return (
    <ButtonGroup aria-label="Tip status" disableElevation sx={{ flexGrow: 1 }}>
      {Object.entries(TIP_STATUSES).map(([status, { label }]) => (
        <Button
          key={status}
          variant={status === tip.status ? 'contained' : 'outlined'}
          aria-pressed={status === tip.status}
          onClick={() => status !== tip.status && mutation.mutate(status)}
          sx={{ px: { xs: 1.5, sm: 2.5 } }}>
          {label}
        </Button>
      ))}
    </ButtonGroup>
  );
}

export function TipSheet({ tip }) {
  const { formatDateTime, formatTime } = useTimeFormat();
  const getCampusName = useCampusName();
  const photoUrl = `${TIPS_PATH}/${tip.id}/photo`;

  function formatTipTime(time) {
    const periodEnd = formatTime(addDuration(time, ANONYMOUS_TIP_PERIOD_MS));
    return tip.anonymous ? `${formatDateTime(time)} to ${periodEnd}` : formatDateTime(time);
  }

  return (
    <>
      <SheetActions>
        <StatusButtons tip={tip} />
        <StartAlertButton record={tip} />
        <PrintRecordButton recordId={tip.id} />
      </SheetActions>
      <AlarmWordNotice listPath={TIPS_PATH} record={tip} />
      <SheetContent>
        <UserText>{tip.description}</UserText>
        {!tip.anonymous && <MessageSenderButton tip={tip} />}
        <FactList
          facts={{
            Category: TIP_CATEGORIES[tip.category].label,
            Campus: getCampusName(tip.campusId),
            Status: TIP_STATUSES[tip.status].label,
            Written: formatTipTime(tip.writtenAt),
            Arrived: formatTipTime(tip.createdAt),
            Anonymous: tip.anonymous ? 'Yes' : 'No, sees the status',
            'About the alert': tip.alertId && <AlertLink alertId={tip.alertId} />,
          }}
        />
        {tip.isPhotoOmitted && (
          <Alert severity="warning">
            This tip had a photo, which was not stored because the daily photo limit was reached.
          </Alert>
        )}
        {tip.hasPhoto && (
          <Link href={photoUrl} target="_blank" sx={{ alignSelf: 'start' }}>
            <Box component="img" src={photoUrl} alt="Photo sent with the tip" sx={PHOTO_STYLE} />
          </Link>
        )}
        {tip.lat !== null && (
          <>
            <PositionSummary position={tip} proximity={tip.proximity} />
            <PositionMap label="Location of the tip" position={tip} />
          </>
        )}
        <TipNotes tip={tip} />
      </SheetContent>
    </>
  );
}
