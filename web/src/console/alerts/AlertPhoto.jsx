import { Box } from '@mui/material';

const PHOTO_STYLE = { display: 'block', maxWidth: '100%', maxHeight: 200, mt: 1, borderRadius: 3 };

/** Renders nothing for an `alert` without a photo. */
export function AlertPhoto({ alert: { photoId, photoAltText } }) {
  if (!photoId) {
    return null;
  }
  return (
    <Box
      component="img"
      src={`/staff/alert-photos/${photoId}`}
      alt={photoAltText || 'The alert’s photo'}
      sx={PHOTO_STYLE}
    />
  );
}
