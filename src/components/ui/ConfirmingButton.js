import { useState } from 'react';

import { Button } from './Button.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/** A Button that asks before a destructive action. `sheetProps` go to the ConfirmSheet. */
export function ConfirmingButton({ sheetProps, confirmLabel, onConfirm, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button onPress={() => setIsConfirming(true)} {...buttonProps} />
      {isConfirming && (
        <ConfirmSheet
          action={{ label: confirmLabel, tone: 'emergency', onPress: handleConfirm }}
          onCancel={() => setIsConfirming(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
