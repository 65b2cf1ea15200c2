import { mdiArrowDown, mdiArrowUp, mdiPencil } from '@mdi/js';
import { Typography } from '@mui/material';
import { findPhoneNumberProblem } from '@quadlight/common/phoneNumbers.js';
import { useQuery } from '@tanstack/react-query';

import { ContactDialog } from './ContactDialog.jsx';
import { CONTACT_KIND_STYLES } from './contactKinds.js';
import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { MESSAGES_BY_PHONE_PROBLEM } from '../../components/status/errorMessages.js';

function ContactRow({ contact, isFirst, isLast, onMove, openDialog }) {
  const { label, icon, tone } = CONTACT_KIND_STYLES[contact.kind];
  const phoneProblem = findPhoneNumberProblem(contact.phone);
  const languageText = !contact.translations.es && 'English only';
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
      subtitle={[label, contact.phone, contact.description, languageText]
        .filter(Boolean)
        .join(' · ')}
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
      }>
      {phoneProblem && (
        <Typography variant="body2" color="error">
          Correct this number. {MESSAGES_BY_PHONE_PROBLEM[phoneProblem]}
        </Typography>
      )}
    </ListRow>
  );
}

export function ContactList({ campus }) {
  const queryKey = ['/contacts', { campus: campus.id }];
  const contactsQuery = useQuery({ queryKey });
  const [dialog, openDialog] = useDialog();

  async function moveContact({ contact, index }) {
    const otherContacts = contactsQuery.data.filter(({ id }) => id !== contact.id);
    const contacts = otherContacts.toSpliced(index, 0, contact);
    const body = { contactIds: contacts.map(({ id }) => id) };
    await sendRequest(`/staff/campuses/${campus.id}/contact-order`, { method: 'PUT', body });
    queryClient.setQueryData(queryKey, contacts);
  }

  const reorderMutation = useApiMutation(moveContact, {
    refreshPaths: ['/contacts'],
    successMessage: 'Order saved',
    hasErrorToast: true,
  });

  return (
    <>
      <Introduction
        action={
          <AddButton
            onClick={() => openDialog(ContactDialog, { contact: { campusId: campus.id } })}>
            Add contact
          </AddButton>
        }>
        The app lists these numbers in this order. “Call College Police” dials the first police
        number.
      </Introduction>
      <QueryResult query={contactsQuery}>
        {(contacts) => (
          <RowList label="Contacts">
            {contacts.map((contact, index) => (
              <ContactRow
                key={contact.id}
                contact={contact}
                isFirst={index === 0}
                isLast={index === contacts.length - 1}
                onMove={(offset) => reorderMutation.mutate({ contact, index: index + offset })}
                openDialog={openDialog}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </>
  );
}
