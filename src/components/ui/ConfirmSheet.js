import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { ModalSheet } from './ModalSheet.js';
import { Text } from './Text.js';

/** A confirmation dialog. `action` holds the props of the confirming Button. */
export function ConfirmSheet({ message, action, cancelLabel, onCancel, children, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <ModalSheet
      onClose={onCancel}
      footer={
        <>
          <Button {...action} />
          <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
      {...sheetProps}>
      {children}
      {message && <Text>{message}</Text>}
    </ModalSheet>
  );
}
