import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { DiscardButton } from './DiscardButton.js';
import { discardOutboxEntry } from '../../state/actions/outbox.js';

/** Removes the outbox entry `entryId`, after a confirmation. */
export function DiscardEntryButton({ entryId }) {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <DiscardButton
      label={t('common.discard')}
      title={t('outbox.discardTitle')}
      message={t('outbox.discardMessage')}
      onDiscard={() => discardOutboxEntry(store, entryId)}
    />
  );
}
