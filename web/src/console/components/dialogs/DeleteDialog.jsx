import { ConfirmDialog } from './ConfirmDialog.jsx';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';

/** Confirms and sends `DELETE path`. Other props go to ConfirmDialog. */
export function DeleteDialog({ path, refreshPaths, successMessage, onDeleted, ...dialogProps }) {
  const deleteMutation = useApiMutation(() => sendRequest(path, { method: 'DELETE' }), {
    refreshPaths,
    successMessage,
  });
  return (
    <ConfirmDialog
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteMutation.mutateAsync().then(onDeleted)}
      {...dialogProps}
    />
  );
}
