import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { SheetRow } from './SheetRow.js';
import { enrollDevice, unenrollDevice } from '../../../state/device/actions.js';
import { isDutyDeviceAtom, isTestDeviceAtom } from '../../../state/device/atoms.js';
import { notificationProblemAtom } from '../../../state/permissions/selectors.js';
import { showToast } from '../../../state/ui/actions.js';
import { describeError } from '../../../text/errorMessages.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
import { NotificationsNotice } from '../../ui/NotificationsNotice.js';
import { Text } from '../../ui/Text.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { TextField } from '../../ui/form/TextField.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';

const formSchema = z.object({ code: nameSchema });

function EnrollmentForm({ onEnrolled }) {
  const { t } = useTranslation();
  const store = useStore();
  const form = useSchemaForm(formSchema, { defaultValues: { code: '' } });

  const submitCode = form.handleSubmit(async ({ code }) => {
    try {
      await enrollDevice(store, code);
      showToast(store, 'enrollment.enrolled');
      onEnrolled();
    } catch (error) {
      form.setError('code', { message: describeError(error, t) });
    }
  });

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('enrollment.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('enrollment.enroll')}
        isLoading={form.formState.isSubmitting}
        onPress={submitCode}
      />
    </>
  );
}

function EnrollmentStatus({ type, onUnenrolled }) {
  const { t } = useTranslation();
  const [endEnrollment, isUnenrolling] = useAsyncAction(unenrollDevice);
  const [error, setError] = useState(null);
  return (
    <>
      <Text>{t(`enrollment.${type}.message`)}</Text>
      <FieldError message={error && describeError(error, t)} />
      <Button
        variant="outlined"
        label={t(`enrollment.${type}.stop`)}
        isLoading={isUnenrolling}
        onPress={() => endEnrollment(type).then(onUnenrolled, setError)}
      />
    </>
  );
}

/** A phone can be a test phone, a duty phone or both, so the form stays after an enrollment. */
export function EnrollmentRow() {
  const { t } = useTranslation();
  const isTestDevice = useAtomValue(isTestDeviceAtom);
  const isDutyDevice = useAtomValue(isDutyDeviceAtom);
  const problem = useAtomValue(notificationProblemAtom);
  const types = [isDutyDevice && 'duty', isTestDevice && 'test'].filter(Boolean);
  const summary =
    isDutyDevice && problem
      ? t(`home.${problem}.title`)
      : types.map((type) => t(`enrollment.${type}.summary`)).join('\n');
  return (
    <SheetRow
      icon="cellphone-check"
      title={t('enrollment.title')}
      description={summary || t('enrollment.summary')}
      message={t('enrollment.message')}
      renderContent={(closeSheet) => (
        <>
          <NotificationsNotice />
          <EnrollmentForm onEnrolled={closeSheet} />
          {types.map((type) => (
            <EnrollmentStatus key={type} type={type} onUnenrolled={closeSheet} />
          ))}
        </>
      )}
    />
  );
}
