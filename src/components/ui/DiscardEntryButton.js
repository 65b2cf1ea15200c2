import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ConfirmingButton } from './ConfirmingButton.js';
import { discardOutboxEntry } from '../../state/outbox/actions.js';

/** Removes the outbox entry `entryId`, after a confirmation. */
export function DiscardEntryButton({ entryId }) {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <ConfirmingButton
      variant="text"
      tone="neutral"
      label={t('common.discard')}
      sheetProps={{ title: t('outbox.discardTitle'), message: t('outbox.discardMessage') }}
      confirmLabel={t('common.discard')}
      onConfirm={() => discardOutboxEntry(store, entryId)}
    />
  );
}
