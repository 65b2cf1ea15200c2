import { mdiContentCopy } from '@mdi/js';
import { InputAdornment, TextField } from '@mui/material';

import { useCopyText } from './useCopyText.js';
import { IconAction } from '../../components/buttons/IconAction.jsx';

export function CopyField({ label, value, helperText }) {
  const copyText = useCopyText();
  const endAdornment = (
    <InputAdornment position="end">
      <IconAction
        icon={mdiContentCopy}
        label="Copy"
        subject={label}
        edge="end"
        onClick={() => copyText(value)}
      />
    </InputAdornment>
  );
  return (
    <TextField
      multiline
      label={label}
      value={value}
      helperText={helperText}
      onFocus={(event) => event.target.select()}
      slotProps={{
        input: {
          readOnly: true,
          endAdornment,
          sx: { '& textarea': { fontFamily: 'monospace', fontSize: 14, wordBreak: 'break-all' } },
        },
      }}
    />
  );
}
