import { mdiArrowDown, mdiArrowUp, mdiPencil } from '@mdi/js';

import { ContactDialog } from './ContactDialog.jsx';
import { CONTACT_KIND_STYLES } from './contactKinds.js';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { ListRow } from '../../components/lists/ListRow.jsx';

export function ContactRow({ contact, isFirst, isLast, onMove, openDialog }) {
  const { label, icon, tone } = CONTACT_KIND_STYLES[contact.kind];
  const actions = [
    { label: 'Move up', icon: mdiArrowUp, disabled: isFirst, onClick: () => onMove(-1) },
    { label: 'Move down', icon: mdiArrowDown, disabled: isLast, onClick: () => onMove(1) },
    { label: 'Edit', icon: mdiPencil, onClick: () => openDialog(ContactDialog, { contact }) },
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={contact.name}
      subtitle={[label, contact.phone, contact.description].filter(Boolean).join(' · ')}
      actions={
        <>
          {actions.map((action) => (
            <IconAction key={action.label} subject={contact.name} {...action} />
          ))}
          <DeleteButton
            name={contact.name}
            listPath="/staff/contacts"
            id={contact.id}
            refreshPaths={['/contacts']}>
            The app will no longer list {contact.phone}.
          </DeleteButton>
        </>
      }
    />
  );
}
