import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { startPoliceCountdown } from '../../../state/calls/actions.js';
import { CHAT_KEY } from '../../../state/chat/atoms.js';
import { selectUnreadCount } from '../../../state/chat/selectors.js';
import { selectPendingCount } from '../../../state/outbox/selectors.js';
import { SHARE_OUTBOXES } from '../../../state/sharing/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { Card } from '../../ui/Card.js';
import { Disc } from '../../ui/Disc.js';
import { Text } from '../../ui/Text.js';

/**
 * Home's grid, in order. A tile opens `screen` or runs `action(store)`. Its text is at
 * `home.tiles.<name>`, and a longer accessible name may be at `home.tileLabels.<name>`.
 * `badgeCountAtom` puts a count on it, which screen readers get from `home.tileBadges.<name>`.
 */
const TILES = [
  { name: 'callPolice', icon: 'phone', tone: 'emergency', action: startPoliceCountdown },
  { name: 'friendWalk', icon: 'walk', screen: 'FriendWalk' },
  {
    name: 'reportTip',
    icon: 'message-alert',
    screen: 'ReportTip',
    badgeCountAtom: selectPendingCount('tip'),
  },
  { name: 'chat', icon: 'forum', screen: 'Chat', badgeCountAtom: selectUnreadCount(CHAT_KEY) },
  { name: 'maps', icon: 'map', screen: 'CampusMap' },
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
  { name: 'notifications', icon: 'bell', screen: 'NotificationHistory' },
];

const emptyBadgeCountAtom = atom(0);

const MAX_COLUMN_COUNT = 3;
// Fits the longest word of a tile label at font scale 1, including the column gap.
const MIN_COLUMN_WIDTH = 120;

function Tile({ name, icon, tone, screen, action, badgeCountAtom = emptyBadgeCountAtom, style }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const count = useAtomValue(badgeCountAtom);
  const label = t([`home.tileLabels.${name}`, `home.tiles.${name}`]);
  const badgeLabel = t([`home.tileBadges.${name}`, 'home.tileBadges.default'], { count });

  return (
    <Card
      aria-label={count > 0 ? `${label}, ${badgeLabel}` : label}
      onPress={() => (action ? action(store) : navigation.navigate(screen))}
      style={[styles.tile, style]}>
      <Disc icon={icon} tone={tone} isTonal />
      <Text variant="labelMedium" isCentered>
        {t(`home.tiles.${name}`)}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Badge tone="info" isSolid label={count} />
        </View>
      )}
    </Card>
  );
}

export function TileGrid() {
  const { width, fontScale } = useWindowDimensions();
  const availableColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(availableColumnCount, 1), MAX_COLUMN_COUNT);
  const rows = Array.from({ length: Math.ceil(TILES.length / columnCount) }, (_, rowIndex) =>
    TILES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );

  return rows.map((tiles) => (
    <View key={tiles[0].name} style={styles.row}>
      {tiles.map((tile) => (
        <Tile key={tile.name} {...tile} style={columnCount < MAX_COLUMN_COUNT && styles.wideTile} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, maxHeight: 168 },
  wideTile: { paddingHorizontal: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 104,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
