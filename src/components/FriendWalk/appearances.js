export const PHASE_APPEARANCES = {
  invited: { icon: 'account-clock', tone: 'info' },
  accepted: { icon: 'account-check', tone: 'success' },
  arrived: { icon: 'check-bold', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  declined: { icon: 'account-cancel', tone: 'warning' },
  expired: { icon: 'timer-sand-complete', tone: 'warning' },
  contactLost: { icon: 'signal-off', tone: 'warning' },
  missing: { icon: 'map-marker-off', tone: 'warning' },
};

export const WATCHER_APPEARANCES = {
  watching: { icon: 'eye', tone: 'success' },
  away: { icon: 'eye-off', tone: 'warning' },
  left: { icon: 'account-cancel', tone: 'warning' },
  checking: { icon: 'sync', tone: 'neutral' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
};
