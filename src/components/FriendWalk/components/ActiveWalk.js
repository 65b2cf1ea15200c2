import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { WalkActions } from './WalkActions.js';
import { WalkMap } from './WalkMap.js';
import { WalkProgress } from './WalkProgress.js';
import { WalkWarnings } from './WalkWarnings.js';
import { WatcherChip } from './WatcherChip.js';
import { walkDestinationAtom } from '../../../state/selectors/walks.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { PillBar } from '../../ui/PillBar.js';
import { Sheet } from '../../ui/Sheet.js';
import { formatDestinationTitle } from '../destinations.js';

export function ActiveWalk() {
  const { t } = useTranslation();
  const destination = useAtomValue(walkDestinationAtom);
  // With large text a fixed footer would leave no room for the warnings, so it scrolls with them.
  const isCompact = useIsCompact();

  return (
    <WalkMap
      destination={destination}
      header={<PillBar title={t('walk.title')} />}
      chips={<WatcherChip />}
      sheet={
        <Sheet
          title={formatDestinationTitle(destination, t)}
          footer={!isCompact && <WalkActions />}>
          <WalkWarnings />
          {isCompact && <WalkActions />}
          <WalkProgress destination={destination} />
        </Sheet>
      }
    />
  );
}
