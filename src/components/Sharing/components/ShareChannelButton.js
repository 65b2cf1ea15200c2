import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ComposeButton } from './ComposeButton.js';
import { shareLocation } from '../../../state/sharing/actions.js';
import { Button } from '../../ui/Button.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';
import { RecipientEntry } from '../../ui/recipients/RecipientEntry.js';
import { CHANNEL_ICONS } from '../../ui/recipients/channels.js';
import {
  EMPTY_RECIPIENT_ENTRY,
  optionalNameEntrySchema,
} from '../../ui/recipients/entrySchemas.js';

const formSchema = z.object({ recipient: optionalNameEntrySchema });

/**
 * Asks for a recipient on `channel`. The form state is held here, so that closing the sheet keeps
 * the input.
 */
export function ShareChannelButton({ channel, ...buttonProps }) {
  const { t } = useTranslation();
  const store = useStore();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(formSchema, {
    defaultValues: { recipient: { ...EMPTY_RECIPIENT_ENTRY, channel } },
  });

  async function handleSubmit({ recipient }) {
    if (await shareLocation(store, recipient)) {
      setIsOpen(false);
    }
  }

  return (
    <>
      <Button icon={CHANNEL_ICONS[channel]} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <ModalSheet
          title={t('shares.sendTo')}
          onClose={() => setIsOpen(false)}
          footer={<ComposeButton form={form} onSubmit={handleSubmit} />}>
          <RecipientEntry form={form} nameLabel={t('shares.optionalName')} />
        </ModalSheet>
      )}
    </>
  );
}
