export const ACTIVITY_ICONS = { car: 'car', walk: 'walk', work: 'flask-outline' };

/** By the result of `getTimerStatus`. */
export const STATUS_APPEARANCES = {
  running: { icon: 'shield-check', tone: 'success' },
  arrived: { icon: 'map-marker-check', tone: 'info' },
  dueSoon: { icon: 'timer-alert-outline', tone: 'warning' },
  due: { icon: 'timer-alert-outline', tone: 'emergency' },
  overdue: { icon: 'timer-alert-outline', tone: 'emergency' },
  expired: { icon: 'timer-alert-outline', tone: 'emergency' },
  ending: { icon: 'cloud-off-outline', tone: 'warning' },
  missing: { icon: 'timer-off-outline', tone: 'warning' },
};
