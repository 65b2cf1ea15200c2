import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { removeRecipient, saveRecipient } from '../../state/sharing/actions.js';
import { recipientsAtom } from '../../state/sharing/atoms.js';
import { findByAddress } from '../../state/sharing/rules.js';
import { Button } from '../ui/Button.js';
import { ConfirmingButton } from '../ui/ConfirmingButton.js';
import { Screen } from '../ui/Screen.js';
import { DiscardPrompt } from '../ui/form/DiscardPrompt.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';
import { RecipientEntry } from '../ui/recipients/RecipientEntry.js';
import { EMPTY_RECIPIENT_ENTRY, recipientEntrySchema } from '../ui/recipients/entrySchemas.js';

const formSchema = z.object({ recipient: recipientEntrySchema });

function DeleteButton({ name, onDelete }) {
  const { t } = useTranslation();
  return (
    <ConfirmingButton
      variant="text"
      tone="emergency"
      icon="delete"
      label={t('savedRecipients.delete')}
      sheetProps={{
        title: t('savedRecipients.deleteTitle', { name }),
        message: t('savedRecipients.deleteMessage'),
      }}
      confirmLabel={t('savedRecipients.confirmDelete')}
      onConfirm={onDelete}
    />
  );
}

/** Edits the route's `recipient`, or adds one if that is null. */
export function RecipientFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  const savedRecipient = route.params.recipient;
  const otherRecipients = useAtomValue(recipientsAtom).filter(
    ({ id }) => id !== savedRecipient?.id
  );
  const [isCompleted, setIsCompleted] = useState(false);
  const form = useSchemaForm(formSchema, {
    defaultValues: { recipient: { ...EMPTY_RECIPIENT_ENTRY, ...savedRecipient } },
  });

  // Navigates in an effect, after `isCompleted` has disabled DiscardPrompt.
  useEffect(() => {
    if (isCompleted) {
      navigation.goBack();
    }
  }, [isCompleted, navigation]);

  function handleSave({ recipient }) {
    const duplicate = findByAddress(otherRecipients, recipient);
    if (duplicate) {
      const message = t('savedRecipients.duplicate', { name: duplicate.name });
      form.setError('recipient.value', { message }, { shouldFocus: true });
    } else {
      saveRecipient(store, { ...recipient, id: savedRecipient?.id });
      setIsCompleted(true);
    }
  }

  function handleDelete() {
    removeRecipient(store, savedRecipient.id);
    setIsCompleted(true);
  }

  return (
    <Screen
      title={savedRecipient ? t('savedRecipients.edit') : t('savedRecipients.add')}
      footer={<Button label={t('savedRecipients.save')} onPress={form.handleSubmit(handleSave)} />}>
      <RecipientEntry form={form} hasSavedRecipients={false} />
      {savedRecipient && !isCompleted && (
        <DeleteButton name={savedRecipient.name} onDelete={handleDelete} />
      )}
      <DiscardPrompt isEnabled={form.formState.isDirty && !isCompleted} />
    </Screen>
  );
}
