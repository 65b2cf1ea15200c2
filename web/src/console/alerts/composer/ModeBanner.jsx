import { Stack, Typography } from '@mui/material';

import { Icon } from '../../components/icons/Icon.jsx';
import { MODES } from '../alertLabels.js';

const BANNER_STYLE = {
  alignItems: 'center',
  px: 2,
  py: 1.5,
  borderRadius: 3,
  color: 'common.white',
  backgroundImage:
    'repeating-linear-gradient(135deg, rgb(0 0 0 / 16%) 0 16px, transparent 16px 32px)',
};

/** Marks a drill or a test, so that neither can be taken for a real alert. */
export function ModeBanner({ mode }) {
  if (mode === 'live') {
    return null;
  }
  const { noun, icon, tone, description } = MODES[mode];
  return (
    <Stack
      role="status"
      direction="row"
      spacing={1.5}
      sx={{ ...BANNER_STYLE, bgcolor: `${tone}.fill` }}>
      <Icon path={icon} />
      <Typography>
        <strong>This is a {noun}.</strong> {description}
      </Typography>
    </Stack>
  );
}
