import { Box, Typography } from '@mui/material';

/** Shows `facts`, a map from labels to values, without the empty ones. */
export function FactList({ facts }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fill, minmax(160px, 1fr))',
        gap: 1.5,
        m: 0,
        '&:empty': { display: 'none' },
      }}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" sx={{ fontWeight: 600 }}>
              {value}
            </Typography>
          </div>
        ))}
    </Box>
  );
}
