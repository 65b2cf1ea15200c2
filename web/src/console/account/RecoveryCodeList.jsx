import { mdiContentCopy, mdiDownload } from '@mdi/js';
import { Box, Button, Stack, Typography } from '@mui/material';

import { useCopyText } from '../admin/components/useCopyText.js';
import { Icon } from '../components/icons/Icon.jsx';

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

export function RecoveryCodeList({ codes }) {
  const copyText = useCopyText();
  const codeText = codes.join('\n');

  return (
    <>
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
    </>
  );
}
