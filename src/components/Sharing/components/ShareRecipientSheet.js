import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ComposeButton } from './ComposeButton.js';
import { shareLocation } from '../../../state/actions/shares.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';
import { RecipientEntry } from '../../ui/recipients/RecipientEntry.js';
import {
  EMPTY_RECIPIENT_ENTRY,
  optionalNameEntrySchema,
} from '../../ui/recipients/entrySchemas.js';

const formSchema = z.object({ recipient: optionalNameEntrySchema });

export function ShareRecipientSheet({ channel, onClose }) {
  const { t } = useTranslation();
  const store = useStore();
  const form = useSchemaForm(formSchema, {
    defaultValues: { recipient: { ...EMPTY_RECIPIENT_ENTRY, channel } },
  });

  async function handleSubmit({ recipient }) {
    if (await shareLocation(store, recipient)) {
      onClose();
    }
  }

  return (
    <ModalSheet
      title={t('shares.sendTo')}
      onClose={onClose}
      footer={<ComposeButton form={form} onSubmit={handleSubmit} />}>
      <RecipientEntry form={form} nameLabel={t('shares.optionalName')} />
    </ModalSheet>
  );
}
