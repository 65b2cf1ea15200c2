import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { LocationAccessNotice } from './LocationAccessNotice.js';
import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { inviteWatcher } from '../../../state/walks/actions.js';
import { walkerNameAtom } from '../../../state/walks/atoms.js';
import { suggestedWatcherAtom } from '../../../state/walks/selectors.js';
import { describeError } from '../../../text/errorMessages.js';
import { TimerOfferButton } from '../../SafetyTimer/TimerOfferButton.js';
import { Button } from '../../ui/Button.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { DiscardPrompt } from '../../ui/form/DiscardPrompt.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { TextField } from '../../ui/form/TextField.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';
import { RecipientEntry } from '../../ui/recipients/RecipientEntry.js';
import { EMPTY_RECIPIENT_ENTRY, recipientEntrySchema } from '../../ui/recipients/entrySchemas.js';

const invitationSchema = z.object({ recipient: recipientEntrySchema, walkerName: nameSchema });

export function InvitationForm() {
  const { t } = useTranslation();
  const store = useStore();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);
  const form = useSchemaForm(invitationSchema, {
    defaultValues: {
      recipient: { ...EMPTY_RECIPIENT_ENTRY, ...store.get(suggestedWatcherAtom) },
      walkerName: store.get(walkerNameAtom),
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  async function submitInvitation(values) {
    try {
      await inviteWatcher(store, values);
    } catch (error) {
      form.setError('root', { message: describeError(error, t) });
    }
  }

  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Button
        icon="send"
        label={t('walk.setup.send')}
        disabled={!isLocationGranted}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(submitInvitation)}
      />
    </>
  );
  return (
    <Screen title={t('walk.title')} footer={footer}>
      <LocationAccessNotice />
      <ConnectionNotice message={t('walk.setup.offline')} />
      <Text role="heading" variant="headlineSmall">
        {t('walk.setup.title')}
      </Text>
      <Text color="secondaryText">{t('walk.setup.message')}</Text>
      <TimerOfferButton />
      <RecipientEntry form={form} nameLabel={t('walk.setup.watcherName')} />
      <TextField
        control={form.control}
        name="walkerName"
        label={t('walk.setup.walkerName')}
        hint={t('walk.setup.walkerNameHint')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />
      <DiscardPrompt isEnabled={isDirty} />
    </Screen>
  );
}
