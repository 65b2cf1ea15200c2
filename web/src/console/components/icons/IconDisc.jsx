import { Avatar } from '@mui/material';

import { Icon } from './Icon.jsx';

/** `tone` names a palette color: primary, info, success, warning, error or neutral. */
export function IconDisc({ path, tone = 'primary' }) {
  // `primary.fill` (navy) has too little contrast with the dark theme's surface, so `primary.main`
  // is used.
  const colors =
    tone === 'primary'
      ? { bgcolor: 'primary.main', color: 'primary.contrastText' }
      : { bgcolor: `${tone}.fill`, color: 'common.white' };
  return (
    <Avatar sx={{ ...colors, displayPrint: 'none' }}>
      <Icon path={path} />
    </Avatar>
  );
}
