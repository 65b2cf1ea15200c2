import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { WalkMap } from './WalkMap.js';
import { WalkSheet } from './WalkSheet.js';
import { WatcherChip } from './WatcherChip.js';
import { startHelpCountdown } from '../../../state/help/actions.js';
import { walkDestinationAtom } from '../../../state/walks/selectors.js';
import { Chip } from '../../ui/Chip.js';
import { PillBar } from '../../ui/PillBar.js';

// In a narrower window the location button would cut off the end of the full label.
const FULL_LABEL_MIN_WIDTH = 375;

function HelpChip() {
  const { t } = useTranslation();
  const store = useStore();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Chip
      tone="emergency"
      icon="message-alert"
      label={width / fontScale < FULL_LABEL_MIN_WIDTH ? t('walk.sendForHelp') : t('help.start')}
      onPress={() => startHelpCountdown(store)}
    />
  );
}

export function ActiveWalk() {
  const { t } = useTranslation();
  const destination = useAtomValue(walkDestinationAtom);
  return (
    <WalkMap
      destination={destination}
      header={<PillBar title={t('walk.title')} />}
      chips={<WatcherChip />}
      controls={<HelpChip />}
      sheet={<WalkSheet destination={destination} />}
    />
  );
}
