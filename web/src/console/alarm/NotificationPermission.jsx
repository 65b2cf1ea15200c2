import { Button, Typography } from '@mui/material';
import { useState } from 'react';

export function NotificationPermission() {
  const [permission, setPermission] = useState(() => window.Notification?.permission);

  if (permission === 'default') {
    return (
      <Button
        size="small"
        variant="contained"
        color="secondary"
        onClick={async () => setPermission(await Notification.requestPermission())}>
        Turn on notifications
      </Button>
    );
  }
  return (
    permission === 'denied' && (
      <Typography variant="caption" sx={{ px: 1.75, color: 'secondary.main' }}>
        Alarm notifications are blocked in this browser’s site settings.
      </Typography>
    )
  );
}
