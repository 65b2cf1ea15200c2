import {
  mdiArrowDown,
  mdiArrowUp,
  mdiPencil,
  mdiPhone,
  mdiPhoneAlert,
  mdiPoliceBadge,
} from '@mdi/js';
import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { contactSchema } from '@quadlight/common/schemas/directory.js';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

const CONTACT_KIND_STYLES = {
  police: { label: 'Police', icon: mdiPoliceBadge, tone: 'error' },
  emergency: { label: 'Emergency', icon: mdiPhoneAlert, tone: 'error' },
  nonEmergency: { label: 'Non-emergency', icon: mdiPhone, tone: 'primary' },
};

function describeDialing(phone) {
  const number = parsePhoneNumber(phone);
  if (!number) {
    return 'A full number or a short code, with an extension if it has one.';
  }
  const extensionText = number.extension ? `, then extension ${number.extension}` : '';
  return `Phones will dial ${number.digits}${extensionText}.`;
}

function PhoneField() {
  const helperText = describeDialing(useWatch({ name: 'phone' }));
  return <FormTextField name="phone" label="Phone number" type="tel" helperText={helperText} />;
}

/** A `contact` without `id` is a new one. */
function ContactDialog({ contact, onClose }) {
  const { id, campusId, name = '', phone = '', kind = '', description } = contact;
  const saveContact = useSaveRecord({
    path: '/staff/contacts',
    record: contact,
    refreshPaths: ['/contacts'],
    successMessage: 'Contact saved',
  });

  return (
    <FormDialog
      title={id ? 'Edit contact' : 'Add a contact'}
      schema={contactSchema}
      defaultValues={{ campusId, name, phone, kind, description: description ?? '' }}
      onSubmit={saveContact}
      onClose={onClose}>
      <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
      <PhoneField />
      <FormChoices name="kind" label="Kind" choices={CONTACT_KIND_STYLES} />
      <FormTextField
        name="description"
        label="Description (optional)"
        helperText="When to call, such as “Lockouts and lost property”."
        maxLength={LABEL_MAX_LENGTH}
      />
    </FormDialog>
  );
}

function ContactRow({ contact, isFirst, isLast, onMove, openDialog }) {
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
