import { TILES as HELP_TILES } from '../../areas/help/tiles.js';
import { TILES as REPORTS_TILES } from '../../areas/reports/tiles.js';
import { TILES as SHARING_TILES } from '../../areas/sharing/tiles.js';
import { TILES as WALK_TILES } from '../../areas/walk/tiles.js';
import { startPoliceCountdown } from '../../state/actions/calls.js';

/**
 * Home's grid, in order. A tile opens `screen` or runs `action(store)`. Its text is at
 * `home.tiles.<name>`, and a longer accessible name may be at `home.tileLabels.<name>`.
 * `badgeCountAtom` puts a count on it, which screen readers get from `home.tileBadges.<name>`.
 */
export const TILES = [
  { name: 'callPolice', icon: 'phone', tone: 'emergency', action: startPoliceCountdown },
  { name: 'maps', icon: 'map', screen: 'CampusMap' },
  { name: 'notifications', icon: 'bell', screen: 'NotificationHistory' },
  ...HELP_TILES,
  ...REPORTS_TILES,
  ...SHARING_TILES,
  ...WALK_TILES,
];
