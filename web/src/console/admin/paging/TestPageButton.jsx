import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
} from '@mui/material';
import { MINUTE_MS } from '@quadlight/common/time.js';

import { PAGING_PATHS } from './pagingPaths.js';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';

function sendTestPages(body) {
  return sendRequest('/staff/test-pages', { method: 'POST', body, timeoutMs: 2 * MINUTE_MS });
}

function TestPageDialog({ dutyDevice, onClose }) {
  const mutation = useApiMutation(sendTestPages, { refreshPaths: PAGING_PATHS });
  const results = mutation.data;
  const audience = dutyDevice?.label ?? 'everyone in the steps and the duty mailbox';

  return (
    <Dialog open maxWidth="xs" onClose={onClose}>
      <DialogTitle>Test page</DialogTitle>
      <DialogContent>
        <Stack spacing={1}>
          <Typography>
            {results
              ? 'Ask each person whether it arrived, and whether they heard it.'
              : `This pages ${audience} now. A phone plays the emergency sound.`}
          </Typography>
          {results?.map(({ id, label, error }) => (
            <Alert
              key={id}
              severity={error ? 'error' : 'success'}
              sx={{ overflowWrap: 'anywhere' }}>
              <strong>{label}:</strong> {error ?? 'Sent.'}
            </Alert>
          ))}
          <ErrorAlert error={mutation.error} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
        {!results && (
          <Button
            variant="contained"
            loading={mutation.isPending}
            onClick={() => mutation.mutate({ dutyDeviceId: dutyDevice?.id })}>
            Send now
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}

/** Tests `dutyDevice`, or without one every recipient. */
export function TestPageButton({ dutyDevice, ...buttonProps }) {
  const [dialog, openDialog] = useDialog();
  return (
    <>
      <Button onClick={() => openDialog(TestPageDialog, { dutyDevice })} {...buttonProps} />
      {dialog}
    </>
  );
}
