import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { contactSchema } from '@quadlight/common/schemas/directory.js';
import * as z from 'zod';

import { CONTACT_KIND_STYLES } from './contactKinds.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { PhoneField } from '../components/PhoneField.jsx';

const SPANISH_SLOT_PROPS = { htmlInput: { lang: 'es' } };

function omitBlankTranslations(values) {
  const entries = Object.entries(values.translations.es).filter(([, text]) => text.trim() !== '');
  return { ...values, translations: entries.length > 0 ? { es: Object.fromEntries(entries) } : {} };
}

const formSchema = z.preprocess(omitBlankTranslations, contactSchema);

/** A `contact` without `id` is a new one. */
export function ContactDialog({ contact, onClose }) {
  const { id, campusId, name = '', phone = '', kind = '', description = '' } = contact;
  const translations = { es: { name: '', description: '', ...contact.translations?.es } };
  const saveContact = useSaveRecord({
    path: '/staff/contacts',
    record: contact,
    refreshPaths: ['/contacts'],
    successMessage: 'Contact saved',
  });

  return (
    <FormDialog
      title={id ? 'Edit contact' : 'Add a contact'}
      schema={formSchema}
      defaultValues={{ campusId, name, phone, kind, description, translations }}
      onSubmit={saveContact}
      onClose={onClose}>
      <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
      <PhoneField
        name="phone"
        label="Phone number"
        helperText="A full number or a short code, with an extension if it has one."
      />
      <FormChoices name="kind" label="Kind" choices={CONTACT_KIND_STYLES} />
      <FormTextField
        name="description"
        label="Description (optional)"
        helperText="When to call, such as “Lockouts and lost property”."
        maxLength={LABEL_MAX_LENGTH}
      />
      <FormTextField
        name="translations.es.name"
        label="Spanish name (optional)"
        helperText="Without it, phones set to Spanish show the English."
        autoComplete="off"
        slotProps={SPANISH_SLOT_PROPS}
      />
      <FormTextField
        name="translations.es.description"
        label="Spanish description (optional)"
        maxLength={LABEL_MAX_LENGTH}
        slotProps={SPANISH_SLOT_PROPS}
      />
    </FormDialog>
  );
}
