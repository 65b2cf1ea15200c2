import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Typography,
} from '@mui/material';

import { CopyField } from '../../admin/components/CopyField.jsx';

export function LinkDialog({ responder: { label, url }, onClose }) {
  return (
    <Dialog open maxWidth="xs" onClose={onClose}>
      <DialogTitle>Link for {label}</DialogTitle>
      <DialogContent>
        <Typography sx={{ mb: 3 }}>
          Anyone who has it sees this request’s location and messages, until you close the request
          or withdraw the officer, and for 12 hours at most. An officer on the radio needs no link:
          set their status yourself.
        </Typography>
        <CopyField label="Officer’s link" value={url} />
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  );
}
