import { mdiClose } from '@mdi/js';
import { Card, IconButton, Stack, Typography, useMediaQuery } from '@mui/material';
import { useEffect, useRef } from 'react';
import { Link } from 'react-router';

import { COLUMN_STYLE } from './SplitView.jsx';
import { Icon } from '../icons/Icon.jsx';

const HEADER_STYLE = {
  alignItems: 'center',
  minHeight: 48,
  pl: 2,
  pr: 0.5,
  flexShrink: 0,
  // Leaves room for the sticky AlarmBanner.
  scrollMarginTop: 92,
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

/**
 * The selected record under a gold header. When it mounts it takes the keyboard focus, and on a phone
 * it scrolls past the banners and the page's header.
 */
export function Sheet({ title, closeTo, children }) {
  const headerRef = useRef(null);
  const isPhoneWidth = useMediaQuery((theme) => theme.breakpoints.down('sm'));

  useEffect(() => {
    if (isPhoneWidth) {
      headerRef.current.scrollIntoView();
    }
  }, [isPhoneWidth]);

  return (
    <Stack component="section" aria-label={title} sx={{ flex: '1 1 auto', minHeight: 0 }}>
      <Stack ref={headerRef} direction="row" sx={HEADER_STYLE}>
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
