import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArriveButton } from './ArriveButton.js';
import { CancelWalkButton } from './CancelWalkButton.js';
import { WalkProgress } from './WalkProgress.js';
import { WalkWarnings } from './WalkWarnings.js';
import { startPoliceCountdown } from '../../../state/calls/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { formatDestinationTitle } from '../destinations.js';

const SHORT_WINDOW_HEIGHT = 700;

/**
 * In a short window or with large text, buttons move from the footer to the scrolling content. Call
 * Police always stays in the footer.
 */
export function WalkSheet({ destination }) {
  const { t } = useTranslation();
  const store = useStore();
  const isCompact = useIsCompact();
  const isHeightConstrained = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isCompact;

  const arriveButton = <ArriveButton destination={destination} />;
  const cancelButton = (
    <CancelWalkButton
      variant="outlined"
      label={t('common.cancel')}
      style={!isCompact && styles.rowButton}
    />
  );
  const footer = (
    <>
      {!isHeightConstrained && arriveButton}
      <View style={styles.row}>
        {!isCompact && cancelButton}
        <Button
          tone="emergency"
          icon="phone"
          label={t('home.tiles.callPolice')}
          onPress={() => startPoliceCountdown(store)}
          style={styles.rowButton}
        />
      </View>
    </>
  );
  return (
    <Sheet title={formatDestinationTitle(destination, t)} footer={footer}>
      <WalkWarnings />
      {!isCompact && <WalkProgress destination={destination} />}
      {isHeightConstrained && arriveButton}
      {isCompact && <WalkProgress destination={destination} />}
      {isCompact && cancelButton}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flex: 1 },
});
