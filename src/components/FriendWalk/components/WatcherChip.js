import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButtons } from './LinkButtons.js';
import { watcherNameAtom, watcherStatusAtom } from '../../../state/walks/selectors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Chip } from '../../ui/Chip.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { Text } from '../../ui/Text.js';
import { WATCHER_APPEARANCES } from '../appearances.js';

/** Shows the watcher status. A press opens its explanation and the buttons that resend the link. */
export function WatcherChip() {
  const { t } = useTranslation();
  const status = useAtomValue(watcherStatusAtom);
  const watcherName = useAtomValue(watcherNameAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`walk.watcher.${status}`, { watcherName });
  useAnnouncement(label);

  return (
    <>
      <Chip label={label} onPress={() => setIsSheetOpen(true)} {...WATCHER_APPEARANCES[status]} />
      {isSheetOpen && (
        <ModalSheet title={label} footer={<LinkButtons />} onClose={() => setIsSheetOpen(false)}>
          <Text>{t(`walk.watcherDetails.${status}`, { watcherName })}</Text>
        </ModalSheet>
      )}
    </>
  );
}
