import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelHelpRequest } from '../../../state/help/actions.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { IconButton } from '../../ui/IconButton.js';

export function CancelRequestButton({ kind }) {
  const { t } = useTranslation();
  const store = useStore();
  const isCompact = useIsCompact();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('help.cancel.label');
  const openSheet = () => setIsConfirming(true);

  return (
    <>
      {isCompact ? (
        <IconButton icon="close-circle-outline" label={label} onPress={openSheet} />
      ) : (
        <Button variant="text" label={t('common.cancel')} aria-label={label} onPress={openSheet} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('help.cancel.title')}
          message={t('help.cancel.message')}
          action={{
            label: t('help.cancel.confirm'),
            tone: 'neutral',
            onPress: () => cancelHelpRequest(store),
          }}
          cancelLabel={t('help.cancel.keep', { context: kind })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
