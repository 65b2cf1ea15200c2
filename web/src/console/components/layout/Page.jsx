import { mdiArrowLeft } from '@mdi/js';
import { IconButton, Stack, Typography } from '@mui/material';
import { Link } from 'react-router';

import { DocumentTitle } from '../../shell/DocumentTitle.jsx';
import { StatusIndicators } from '../../shell/StatusIndicators.jsx';
import { Icon } from '../icons/Icon.jsx';

/**
 * The frame of a signed-in page. With `isFullHeight` it fits the window on a wide screen, and its
 * columns scroll by themselves.
 */
export function Page({ title, actions, backTo, isFullHeight = false, children }) {
  return (
    <Stack
      spacing={{ xs: 1.5, sm: 2 }}
      sx={[
        { px: { xs: 1.5, sm: 3 }, py: { xs: 1.5, sm: 2.5 } },
        isFullHeight && { flex: { lg: '1 1 0' }, minHeight: { lg: 560 } },
      ]}>
      <DocumentTitle pageTitle={title} />
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1 }}>
        <Stack
          direction="row"
          spacing={0.5}
          sx={{ alignItems: 'center', flexGrow: 1, minWidth: 0, minHeight: 44 }}>
          {backTo && (
            <IconButton
              component={Link}
              to={backTo}
              aria-label="Back"
              sx={{ displayPrint: 'none' }}>
              <Icon path={mdiArrowLeft} />
            </IconButton>
          )}
          <Typography variant="h1" sx={{ minWidth: 0 }}>
            {title}
          </Typography>
        </Stack>
        <StatusIndicators />
        {actions && (
          <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, displayPrint: 'none' }}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
