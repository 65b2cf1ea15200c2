import { mdiFileCheck, mdiFileUpload } from '@mdi/js';
import { Box, Stack, Typography } from '@mui/material';

import { IconDisc } from '../../components/icons/IconDisc.jsx';

// The transparent input covers the box, which gives it the browser's own click, key and drop handling.
const DROP_ZONE_STYLE = {
  position: 'relative',
  alignItems: 'center',
  p: 2,
  border: '2px dashed',
  borderColor: 'outline',
  borderRadius: 3,
  '&:hover': { bgcolor: 'action.hover' },
  '&:has(:focus-visible)': { outline: '3px solid', outlineColor: 'info.main', outlineOffset: 2 },
  '& input': {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    opacity: 0,
    cursor: 'pointer',
  },
};

export function FilePicker({ file, onChange }) {
  function handleChange({ target }) {
    const [chosenFile] = target.files;
    // Without this reset, choosing a corrected file of the same name fires no change event.
    target.value = '';
    if (chosenFile) {
      onChange(chosenFile);
    }
  }

  return (
    <Stack direction="row" spacing={1.5} sx={DROP_ZONE_STYLE}>
      <IconDisc path={file ? mdiFileCheck : mdiFileUpload} />
      <Box sx={{ minWidth: 0 }}>
        <Typography variant="subtitle1">{file?.name ?? 'Choose or drop a file'}</Typography>
        <Typography variant="body2" color="textSecondary">
          {file ? 'Choose or drop another file' : 'GeoJSON, KML, KMZ or CSV, up to 20 MB'}
        </Typography>
      </Box>
      <input type="file" aria-label="Choose or drop a file" title="" onChange={handleChange} />
    </Stack>
  );
}
