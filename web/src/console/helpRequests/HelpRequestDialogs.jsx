import { HELP_REQUESTS_PATH } from './helpRequestText.js';
import { useRecordAction } from '../api/useRecordAction.js';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog.jsx';
import { NoteDialog } from '../components/dialogs/NoteDialog.jsx';

export function ResolveDialog({ id, onClose }) {
  return (
    <NoteDialog
      listPath={HELP_REQUESTS_PATH}
      id={id}
      action="resolve"
      title="Resolve this request?"
      submitLabel="Resolve"
      onClose={onClose}>
      It leaves the queue, and the phone stops sharing its location. Only staff see your note.
    </NoteDialog>
  );
}

export function MuteDialog({ id, onClose }) {
  const mutation = useRecordAction({ listPath: HELP_REQUESTS_PATH, id, action: 'mute' });
  return (
    <ConfirmDialog
      title="Mute this phone’s alarm for an hour?"
      confirmLabel="Mute"
      onConfirm={mutation.mutateAsync}
      onClose={onClose}>
      Its requests still appear in the queue, but sound no alarm on any console. The audit log
      records that you muted it.
    </ConfirmDialog>
  );
}
