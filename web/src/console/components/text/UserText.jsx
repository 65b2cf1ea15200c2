import { Typography } from '@mui/material';

/** Text that a person wrote, with its line breaks. `maxLineCount` cuts it with an ellipsis. */
export function UserText({ maxLineCount, ...typographyProps }) {
  const clampStyle = {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: maxLineCount,
    overflow: 'hidden',
  };
  return (
    <Typography
      {...typographyProps}
      sx={[{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }, maxLineCount > 0 && clampStyle]}
    />
  );
}
