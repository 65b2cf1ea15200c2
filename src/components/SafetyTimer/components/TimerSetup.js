import { timerTextSchema } from '@quadlight/common/schemas/safetyTimers.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ActivityField } from './ActivityField.js';
import { DurationField, DurationSummary } from './DurationField.js';
import { TimerWarnings } from './TimerWarnings.js';
import { confirmCall } from '../../../state/calls/actions.js';
import { securityContactAtom } from '../../../state/calls/selectors.js';
import { isDisconnectedAtom, isServerReachableAtom } from '../../../state/connection/selectors.js';
import { startTimer, updateTimerPlan } from '../../../state/safetyTimer/actions.js';
import { timerPlanAtom } from '../../../state/safetyTimer/atoms.js';
import { EscortOfferButton } from '../../Escort/EscortOffers.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from '../../ui/Button.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { DiscardPrompt } from '../../ui/form/DiscardPrompt.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { TextField } from '../../ui/form/TextField.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';

function UnreachableNotice() {
  const { t } = useTranslation();
  const store = useStore();
  const contact = useAtomValue(securityContactAtom);
  const title = t('safetyTimer.setup.unreachable.title');
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={title}
      message={t('safetyTimer.setup.unreachable.message')}
      actions={[
        {
          label: t('call.callNumber', { phone: contact.phone }),
          onPress: () => confirmCall(store, contact),
        },
      ]}
    />
  );
}

export function TimerSetup() {
  const { t } = useTranslation();
  const store = useStore();
  const { activity, room } = useAtomValue(timerPlanAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const isReachable = useAtomValue(isServerReachableAtom);
  const form = useSchemaForm(timerTextSchema, {
    defaultValues: { room, note: '' },
    shouldUnregister: true,
  });
  const { errors, isSubmitting, dirtyFields } = form.formState;

  async function submitTimer(values) {
    updateTimerPlan(store, { room: values.room ?? room });
    try {
      await startTimer(store, values);
    } catch {
      form.setError('root', { message: t('safetyTimer.setup.failed') });
    }
  }

  // The start button is last, so that it never shares a position with RunningTimer's "I'm safe".
  // Otherwise a repeated tap would end a new timer, or start one that the member knows nothing of.
  const footer = (
    <>
      <EscortOfferButton />
      {errors.root ? <FieldError message={errors.root.message} /> : <DurationSummary />}
      <Button
        icon="timer-outline"
        label={t('safetyTimer.setup.start')}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(submitTimer)}
      />
    </>
  );
  return (
    <Screen title={t('safetyTimer.title')} footer={footer}>
      {(errors.root || (isDisconnected && !isReachable)) && <UnreachableNotice />}
      <Text role="heading" variant="headlineSmall">
        {t('safetyTimer.setup.title')}
      </Text>
      <Text color="secondaryText">{t('safetyTimer.setup.message')}</Text>
      <ActivityField />
      {activity === 'work' && (
        <TextField control={form.control} name="room" label={t('help.room.label')} />
      )}
      <DurationField />
      <TextField control={form.control} name="note" label={t('safetyTimer.setup.note')} />
      <TimerWarnings activity={activity} />
      <DiscardPrompt isEnabled={Boolean(dirtyFields.note || dirtyFields.room)} />
    </Screen>
  );
}
