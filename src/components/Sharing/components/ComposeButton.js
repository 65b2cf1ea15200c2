import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button.js';
import { CHANNEL_ICONS } from '../../ui/recipients/channels.js';

/** Submits a `form` with a RecipientEntry. Its label names the composer, which does the sending. */
export function ComposeButton({ form: { control, handleSubmit }, onSubmit }) {
  const { t } = useTranslation();
  const channel = useWatch({ control, name: 'recipient.channel' });
  const { isSubmitting } = useFormState({ control });
  return (
    <Button
      icon={CHANNEL_ICONS[channel]}
      label={t(`shares.compose.${channel}`)}
      isLoading={isSubmitting}
      onPress={handleSubmit(onSubmit)}
    />
  );
}
