import { Avatar, Stack, Typography } from '@mui/material';

import { Icon } from '../icons/Icon.jsx';

export function EmptyState({ icon, title, description, action }) {
  return (
    <Stack spacing={1} sx={{ alignItems: 'center', textAlign: 'center', px: 2, py: 6 }}>
      <Avatar sx={{ width: 56, height: 56, bgcolor: 'primary.container', color: 'primary.main' }}>
        <Icon path={icon} />
      </Avatar>
      <Typography variant="subtitle1">{title}</Typography>
      <Typography variant="body2" color="textSecondary" sx={{ maxWidth: 380, mb: 1 }}>
        {description}
      </Typography>
      {action}
    </Stack>
  );
}
