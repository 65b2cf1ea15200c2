import { Box } from '@mui/material';

/** Two columns on a wide screen and one otherwise. `firstWidth` is a CSS grid track. */
export function Columns({ firstWidth = '1fr', sx, children }) {
  const gridTemplateColumns = {
    xs: 'minmax(0, 1fr)',
    lg: `minmax(0, ${firstWidth}) minmax(0, 1fr)`,
  };
  return <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns, ...sx }}>{children}</Box>;
}
