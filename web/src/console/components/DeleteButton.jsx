import { mdiDeleteOutline } from '@mdi/js';

import { DeleteDialog } from './DeleteDialog.jsx';
import { IconAction } from './IconAction.jsx';
import { useDialog } from './useDialog.jsx';

/** Deletes the record `id` under `listPath`. `children` tell the user what that does. */
export function DeleteButton({ name, listPath, id, children }) {
  const [dialog, openDialog] = useDialog();
  const dialogProps = {
    title: `Delete “${name}”?`,
    path: `${listPath}/${id}`,
    refreshPaths: [listPath],
    children,
  };

  return (
    <>
      <IconAction
        icon={mdiDeleteOutline}
        label="Delete"
        subject={name}
        onClick={() => openDialog(DeleteDialog, dialogProps)}
      />
      {dialog}
    </>
  );
}
