import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { contactSchema } from '@quadlight/common/schemas/directory.js';
import { useWatch } from 'react-hook-form';

import { CONTACT_KIND_STYLES } from './contactKinds.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';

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
export function ContactDialog({ contact, onClose }) {
  const { id, campusId, name = '', phone = '', kind = '', description } = contact;
  const saveContact = useSaveRecord({
    path: '/staff/contacts',
    recordId: id,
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
