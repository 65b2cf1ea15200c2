import { mdiMessageFlashOutline } from '@mdi/js';
import { Button, ListItemText, Menu, MenuItem } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Icon } from '../../components/icons/Icon.jsx';

export const PRESET_REPLIES_PATH = '/staff/preset-replies';

/** Calls `onSelect(preset)`. Each preset is listed with its text in `language`, if that differs. */
export function PresetMenu({ language, onSelect }) {
  const { data: presets = [], refetch } = useQuery({ queryKey: [PRESET_REPLIES_PATH] });
  const [anchorElement, setAnchorElement] = useState(null);

  function openMenu(event) {
    setAnchorElement(event.currentTarget);
    refetch();
  }

  function selectPreset(preset) {
    setAnchorElement(null);
    onSelect(preset);
  }

  if (presets.length === 0) {
    return null;
  }
  return (
    <div>
      <Button
        size="small"
        startIcon={<Icon path={mdiMessageFlashOutline} />}
        aria-haspopup="menu"
        onClick={openMenu}>
        Presets
      </Button>
      <Menu
        anchorEl={anchorElement}
        open={Boolean(anchorElement)}
        onClose={() => setAnchorElement(null)}>
        {presets.map((preset) => (
          <MenuItem
            key={preset.id}
            onClick={() => selectPreset(preset)}
            sx={{ maxWidth: 440, whiteSpace: 'normal' }}>
            <ListItemText
              primary={preset.body}
              secondary={preset.translations[language]?.body}
              slotProps={{ secondary: { lang: language } }}
            />
          </MenuItem>
        ))}
      </Menu>
    </div>
  );
}
