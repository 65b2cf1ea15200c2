import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { Card } from '../../ui/Card.js';
import { Disc } from '../../ui/Disc.js';
import { Text } from '../../ui/Text.js';

const zeroAtom = atom(0);

export function Tile({ name, icon, tone, screen, action, badgeCountAtom = zeroAtom, style }) {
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
      <Disc icon={icon} tone={tone} isPale />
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

const styles = StyleSheet.create({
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
