import { mdiPrinter } from '@mdi/js';
import { Button } from '@mui/material';

import { Icon } from '../icons/Icon.jsx';

export function PrintButton({ children = 'Print' }) {
  return (
    <Button
      variant="outlined"
      startIcon={<Icon path={mdiPrinter} />}
      onClick={() => window.print()}
      sx={{ displayPrint: 'none' }}>
      {children}
    </Button>
  );
}
