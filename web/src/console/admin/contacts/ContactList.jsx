import { useQuery } from '@tanstack/react-query';

import { ContactDialog } from './ContactDialog.jsx';
import { ContactRow } from './ContactRow.jsx';
import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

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

  const reordering = useApiMutation(moveContact, {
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
                onMove={(offset) => reordering.mutate({ contact, index: index + offset })}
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
