import { useState } from 'react';

/**
 * Returns the open dialog's element and `openDialog(Dialog, props)`. The dialog also gets `onClose`,
 * which leaves open any dialog that has replaced it.
 */
export function useDialog() {
  const [dialog, setDialog] = useState(null);
  const openDialog = (Dialog, props) => setDialog({ Dialog, props });
  const closeDialog = () =>
    setDialog((currentDialog) => (currentDialog === dialog ? null : currentDialog));
  return [dialog && <dialog.Dialog {...dialog.props} onClose={closeDialog} />, openDialog];
}
