import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CancelWalkButton } from './CancelWalkButton.js';
import { startPoliceCountdown } from '../../../state/actions/calls.js';
import { endWalk } from '../../../state/actions/walkProgress.js';
import { SPACING } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Button } from '../../ui/Button.js';

export function WalkActions() {
  const { t } = useTranslation();
  const store = useStore();
  const isCompact = useIsCompact();
  const buttonStyle = !isCompact && styles.rowButton;

  return (
    <>
      <Button icon="check" label={t('walk.arrive')} onPress={() => endWalk(store, 'arrive')} />
      <View style={isCompact ? styles.column : styles.row}>
        <CancelWalkButton variant="outlined" label={t('common.cancel')} style={buttonStyle} />
        <Button
          tone="emergency"
          icon="phone"
          label={t('home.tiles.callPolice')}
          onPress={() => startPoliceCountdown(store)}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flex: 1 },
  column: { flexDirection: 'column-reverse', gap: SPACING.md },
});
