import { Box, Stack } from '@mui/material';

// A column scrolls only from the `lg` breakpoint. A printed page is narrower, so it is never
// clipped.
export const COLUMN_STYLE = { minWidth: 0, minHeight: 0, overflowY: { lg: 'auto' } };

/**
 * `list` beside `children`, in a full-height Page. While `hasSelection`, a narrow screen and a
 * printed page leave out the list.
 */
export function SplitView({ list, hasSelection, columns = '2fr 3fr', children }) {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplate: { xs: 'auto / minmax(0, 1fr)', lg: `minmax(0, 1fr) / ${columns}` },
        gap: 2,
        flex: { lg: '1 1 0' },
        minHeight: { lg: 320 },
        '@media print': { display: 'block' },
      }}>
      <Stack
        spacing={1}
        sx={[
          COLUMN_STYLE,
          hasSelection && {
            display: { xs: 'none', lg: 'flex' },
            '@media print': { display: 'none' },
          },
        ]}>
        {list}
      </Stack>
      {children}
    </Box>
  );
}
