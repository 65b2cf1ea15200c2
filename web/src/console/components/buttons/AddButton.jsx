import { mdiPlus } from '@mdi/js';
import { Button } from '@mui/material';

import { Icon } from '../icons/Icon.jsx';

export function AddButton(buttonProps) {
  return <Button variant="contained" startIcon={<Icon path={mdiPlus} />} {...buttonProps} />;
}
