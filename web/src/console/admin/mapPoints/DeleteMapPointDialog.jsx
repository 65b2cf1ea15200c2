import { DeleteDialog } from '../../components/DeleteDialog.jsx';

export function DeleteMapPointDialog({ mapPoint, onClose }) {
  return (
    <DeleteDialog
      title={`Delete ${mapPoint.name}?`}
      path={`/staff/mappoints/${mapPoint.id}`}
      refreshPaths={['/mappoints']}
      successMessage="Point deleted"
      onClose={onClose}>
      It will disappear from the map on every phone.
    </DeleteDialog>
  );
}
