import { IconButton, Tooltip } from '@mui/material';

import { Icon } from '../icons/Icon.jsx';

/** An icon button. Its accessible name adds `subject`, which tells the rows of a list apart. */
export function IconAction({ icon, label, subject, ...buttonProps }) {
  const button = (
    <IconButton aria-label={`${label}: ${subject}`} size="large" {...buttonProps}>
      <Icon path={icon} fontSize="small" />
    </IconButton>
  );
  return (
    <Tooltip title={buttonProps.disabled ? '' : label} disableInteractive>
      {button}
    </Tooltip>
  );
}
