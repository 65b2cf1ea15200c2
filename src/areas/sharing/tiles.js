import { SHARE_OUTBOXES } from '../../state/selectors/shares.js';

export const TILES = [
  { name: 'toolbox', icon: 'toolbox', screen: 'Toolbox' },
  {
    name: 'shareLocation',
    icon: 'map-marker-radius',
    screen: 'ShareLocation',
    badgeCountAtom: SHARE_OUTBOXES.shareMap.pendingCountAtom,
  },
  {
    name: 'imOk',
    icon: 'check-circle',
    screen: 'ImOk',
    badgeCountAtom: SHARE_OUTBOXES.imOk.pendingCountAtom,
  },
];
