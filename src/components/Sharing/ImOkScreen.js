import { MESSAGE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { createTextSchema } from '@quadlight/common/schemas/fields.js';
import { useStore } from 'jotai';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ComposeButton } from './components/ComposeButton.js';
import { PendingShares } from './components/PendingShares.js';
import { PositionDetails } from './components/PositionDetails.js';
import { usePositionSummary } from './usePositionSummary.js';
import { sendImOk } from '../../state/sharing/actions.js';
import { CheckboxRow } from '../ui/CheckboxRow.js';
import { LocationDeniedNotice } from '../ui/LocationDeniedNotice.js';
import { Notice } from '../ui/Notice.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { DiscardPrompt } from '../ui/form/DiscardPrompt.js';
import { TextField } from '../ui/form/TextField.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';
import { RecipientEntry } from '../ui/recipients/RecipientEntry.js';
import { EMPTY_RECIPIENT_ENTRY, optionalNameEntrySchema } from '../ui/recipients/entrySchemas.js';

const formSchema = z.object({
  recipient: optionalNameEntrySchema,
  message: createTextSchema(1, MESSAGE_MAX_LENGTH),
  hasPosition: z.boolean(),
});

/** Shows the position that the message will hold, and edits the form's field `hasPosition`. */
function IncludedPosition({ control }) {
  const { t } = useTranslation();
  const summary = usePositionSummary();
  const { value, onChange } = useController({ control, name: 'hasPosition' }).field;

  if (summary.status === 'denied') {
    return <LocationDeniedNotice message={t('imOk.denied')} />;
  }
  if (!summary.position) {
    return (
      <Notice
        tone={summary.status === 'locating' ? 'info' : 'warning'}
        icon="crosshairs-question"
        title={summary.title}
        message={t('imOk.noFix')}
      />
    );
  }
  return (
    <CheckboxRow
      icon="map-marker"
      title={t('imOk.includeLocation')}
      description={summary.title}
      isChecked={value}
      onChange={onChange}>
      <PositionDetails summary={summary} />
    </CheckboxRow>
  );
}

export function ImOkScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const form = useSchemaForm(formSchema, {
    defaultValues: {
      recipient: EMPTY_RECIPIENT_ENTRY,
      message: t('imOk.defaultMessage'),
      hasPosition: true,
    },
  });

  async function handleSubmit(values) {
    if (await sendImOk(store, values)) {
      // Keeps `values` for another message, and clears `isDirty` to disable DiscardPrompt.
      form.reset(values);
    }
  }

  return (
    <Screen
      header={<PillBar title={t('imOk.title')} trailing={<PendingShares type="imOk" />} />}
      footer={<ComposeButton form={form} onSubmit={handleSubmit} />}>
      <IncludedPosition control={form.control} />
      <SectionHeader title={t('shares.sendTo')} />
      <RecipientEntry form={form} nameLabel={t('shares.optionalName')} />
      <TextField
        control={form.control}
        name="message"
        label={t('imOk.message')}
        maxLength={MESSAGE_MAX_LENGTH}
        multiline
      />
      <DiscardPrompt isEnabled={form.formState.isDirty} />
    </Screen>
  );
}
