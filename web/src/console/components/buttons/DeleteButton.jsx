import { mdiDelete } from '@mdi/js';

import { IconAction } from './IconAction.jsx';
import { DeleteDialog } from '../dialogs/DeleteDialog.jsx';
import { useDialog } from '../dialogs/useDialog.jsx';

/** Deletes the record `id` under `listPath`. `children` tell the user what that does. */
export function DeleteButton({ name, listPath, id, refreshPaths = [listPath], children }) {
  const [dialog, openDialog] = useDialog();
  const dialogProps = {
    title: `Delete “${name}”?`,
    path: `${listPath}/${id}`,
    refreshPaths,
    successMessage: `Deleted “${name}”`,
    children,
  };

  return (
    <>
      <IconAction
        icon={mdiDelete}
        label="Delete"
        subject={name}
        onClick={() => openDialog(DeleteDialog, dialogProps)}
      />
      {dialog}
    </>
  );
}
