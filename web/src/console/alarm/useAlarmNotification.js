import { useEffect, useRef } from 'react';
import { useNavigate } from 'react-router';

function showNotification(summary, onClick) {
  if (window.Notification?.permission !== 'granted') {
    return null;
  }
  try {
    // It may appear on a locked screen, so it names no person and no location.
    const notification = new Notification('Quadlight alarm', {
      body: `${summary} waiting`,
      tag: 'alarm',
      renotify: true,
      requireInteraction: true,
    });
    notification.addEventListener('click', onClick);
    return notification;
  } catch {
    // Chrome on Android has the permission but refuses this constructor.
    return null;
  }
}

/** Raises one browser notification for each new alarm, and removes it after the last. */
export function useAlarmNotification(alarms, summary) {
  const navigate = useNavigate();
  const notifiedKeysRef = useRef(new Set());
  const notificationRef = useRef(null);

  useEffect(() => {
    const newAlarm = alarms.find(({ key }) => !notifiedKeysRef.current.has(key));
    notifiedKeysRef.current = new Set(alarms.map(({ key }) => key));
    if (newAlarm) {
      notificationRef.current = showNotification(summary, () => {
        window.focus();
        navigate(newAlarm.path);
      });
    } else if (alarms.length === 0) {
      notificationRef.current?.close();
    }
  }, [alarms, summary, navigate]);
}
