import { ListItem, ListItemButton, ListItemText } from '@mui/material';
import { NavLink } from 'react-router';

import { Icon } from '../components/icons/Icon.jsx';
import { CountBadge } from '../components/status/CountBadge.jsx';

const LINK_STYLE = {
  gap: 1.5,
  minHeight: 44,
  px: 1.75,
  py: 0,
  borderRadius: 6,
  '&:hover': { bgcolor: 'rgb(255 255 255 / 8%)' },
  '&.active': { bgcolor: 'rgb(255 255 255 / 16%)', fontWeight: 600 },
};

export function NavigationLink({ path, label, icon, count, onClick }) {
  return (
    <ListItem disablePadding sx={{ mb: 0.25 }}>
      <ListItemButton component={NavLink} to={`/${path}`} onClick={onClick} sx={LINK_STYLE}>
        <Icon path={icon} fontSize="small" />
        <ListItemText disableTypography>{label}</ListItemText>
        <CountBadge count={count} />
      </ListItemButton>
    </ListItem>
  );
}
