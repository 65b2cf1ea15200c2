import { mdiContentCopy, mdiDownload } from '@mdi/js';
import { Box, Button, Checkbox, FormControlLabel, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { Link } from 'react-router';

import { useCopyText } from '../admin/components/useCopyText.js';
import { Icon } from '../components/icons/Icon.jsx';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';

const CODE_LIST_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(10.25rem, 1fr))',
  gap: 1,
  m: 0,
  p: 2,
  borderRadius: 3,
  bgcolor: 'background.default',
  fontFamily: 'monospace',
  fontSize: '0.875rem',
  listStyle: 'none',
  textAlign: 'center',
};

export function RecoveryCodes({ codes }) {
  const [areSaved, setAreSaved] = useState(false);
  const copyText = useCopyText();
  const codeText = codes.join('\n');

  return (
    <AuthLayout title="Save your recovery codes">
      <Typography color="textSecondary">
        If you lose your authenticator app, each code signs you in once. They are shown only now, so
        keep them somewhere safe.
      </Typography>
      <Box component="ul" aria-label="Recovery codes" sx={CODE_LIST_STYLE}>
        {codes.map((code) => (
          <li key={code}>{code}</li>
        ))}
      </Box>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', '& > *': { flexGrow: 1 } }}>
        <Button
          variant="outlined"
          startIcon={<Icon path={mdiContentCopy} />}
          onClick={() => copyText(codeText)}>
          Copy
        </Button>
        <Button
          variant="outlined"
          startIcon={<Icon path={mdiDownload} />}
          href={`data:text/plain,${encodeURIComponent(codeText)}`}
          download="quadlight-recovery-codes.txt">
          Download
        </Button>
      </Stack>
      <FormControlLabel
        label="I have saved these codes"
        control={
          <Checkbox checked={areSaved} onChange={(_, isChecked) => setAreSaved(isChecked)} />
        }
      />
      <Button variant="contained" disabled={!areSaved} component={Link} to="/" replace>
        Continue to sign in
      </Button>
      <Typography variant="body2" color="textSecondary">
        The code that you just entered is used up. Sign in with the next one that your app shows.
      </Typography>
    </AuthLayout>
  );
}
