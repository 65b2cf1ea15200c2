import { mdiArrowDown, mdiArrowUp, mdiDelete, mdiPencil } from '@mdi/js';

import { ContactDialog } from './ContactDialog.jsx';
import { CONTACT_KIND_STYLES } from './contactKinds.js';
import { DeleteDialog } from '../../components/DeleteDialog.jsx';
import { IconAction } from '../../components/IconAction.jsx';
import { ListRow } from '../../components/ListRow.jsx';

function DeleteContactDialog({ contact, onClose }) {
  return (
    <DeleteDialog
      title={`Delete ${contact.name}?`}
      path={`/staff/contacts/${contact.id}`}
      refreshPaths={['/contacts']}
      successMessage="Contact deleted"
      onClose={onClose}>
      The app will no longer list {contact.phone}.
    </DeleteDialog>
  );
}

export function ContactRow({ contact, isFirst, isLast, onMove, openDialog }) {
  const { label, icon, tone } = CONTACT_KIND_STYLES[contact.kind];
  const actions = [
    { label: 'Move up', icon: mdiArrowUp, disabled: isFirst, onClick: () => onMove(-1) },
    { label: 'Move down', icon: mdiArrowDown, disabled: isLast, onClick: () => onMove(1) },
    { label: 'Edit', icon: mdiPencil, onClick: () => openDialog(ContactDialog, { contact }) },
    {
      label: 'Delete',
      icon: mdiDelete,
      onClick: () => openDialog(DeleteContactDialog, { contact }),
    },
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={contact.name}
      subtitle={[label, contact.phone, contact.description].filter(Boolean).join(' · ')}
      actions={actions.map((action) => (
        <IconAction key={action.label} subject={contact.name} {...action} />
      ))}
    />
  );
}
