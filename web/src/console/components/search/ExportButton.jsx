import { mdiDownload } from '@mdi/js';
import { Button } from '@mui/material';

import { downloadCsv } from '../../api/downloadCsv.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { Icon } from '../icons/Icon.jsx';

/** Downloads everything under `listPath` that matches `filters`. */
export function ExportButton({ listPath, filters, fileName }) {
  const { campus, from, to } = filters;
  const mutation = useApiMutation(
    () => downloadCsv([listPath, 'export.csv', filters], [fileName, campus, from, to]),
    { refreshPaths: ['/staff/audit-entries'], hasErrorToast: true }
  );
  return (
    <Button
      variant="outlined"
      startIcon={<Icon path={mdiDownload} />}
      loading={mutation.isPending}
      onClick={() => mutation.mutate()}>
      Export
    </Button>
  );
}
