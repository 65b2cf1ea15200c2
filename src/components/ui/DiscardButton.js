import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/** Calls `onDiscard` once the member has confirmed a sheet with `title` and `message`. */
export function DiscardButton({ label, title, message, onDiscard }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <Button variant="text" tone="neutral" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          action={{ label: t('common.discard'), tone: 'emergency', onPress: handleConfirm }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
