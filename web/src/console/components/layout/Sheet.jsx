import { mdiClose } from '@mdi/js';
import { Card, IconButton, Stack, Typography } from '@mui/material';
import { Link } from 'react-router';

import { COLUMN_STYLE } from './SplitView.jsx';
import { Icon } from '../icons/Icon.jsx';

const HEADER_STYLE = {
  alignItems: 'center',
  minHeight: 48,
  pl: 2,
  pr: 0.5,
  flexShrink: 0,
  bgcolor: 'secondary.main',
  color: 'secondary.contrastText',
};

function focusElement(element) {
  element?.focus({ preventScroll: true });
}

/** A card that fills a column of a SplitView. */
export function ColumnCard({ children, ...cardProps }) {
  return (
    <Card
      {...cardProps}
      sx={{ display: 'flex', flexDirection: 'column', minWidth: 0, '@media print': { border: 0 } }}>
      {children}
    </Card>
  );
}

/** The selected record under a gold header. It takes the keyboard focus when it mounts. */
export function Sheet({ title, closeTo, children }) {
  return (
    <Stack component="section" aria-label={title} sx={{ flex: '1 1 auto', minHeight: 0 }}>
      <Stack direction="row" sx={HEADER_STYLE}>
        <Typography ref={focusElement} tabIndex={-1} variant="h2" sx={{ flex: 1, outline: 0 }}>
          {title}
        </Typography>
        <IconButton
          component={Link}
          to={closeTo}
          aria-label="Back to the list"
          color="inherit"
          size="large"
          sx={{ displayPrint: 'none', '&.Mui-focusVisible': { outlineOffset: -6 } }}>
          <Icon path={mdiClose} />
        </IconButton>
      </Stack>
      {children}
    </Stack>
  );
}

export function SheetContent({ children }) {
  return (
    <Stack
      spacing={1.5}
      tabIndex={0}
      sx={{ ...COLUMN_STYLE, flexGrow: 1, p: 2, '&:focus-visible': { outlineOffset: -3 } }}>
      {children}
    </Stack>
  );
}

export function SheetActions({ children }) {
  return (
    <Stack
      direction="row"
      sx={{
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 1,
        px: 2,
        py: 1,
        borderBottom: 1,
        borderColor: 'divider',
        displayPrint: 'none',
      }}>
      {children}
    </Stack>
  );
}
