import { Box, Typography } from '@mui/material';

/** Shows `facts`, a map from labels to values, without the empty ones. */
export function FactList({ facts }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        columnGap: 3,
        rowGap: 1.5,
        m: 0,
        '&:empty': { display: 'none' },
      }}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Box key={label} sx={{ minWidth: { xs: 100, sm: 156 }, maxWidth: '100%' }}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" sx={{ fontWeight: 600 }}>
              {value}
            </Typography>
          </Box>
        ))}
    </Box>
  );
}
