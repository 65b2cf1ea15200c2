import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { SheetRow } from './SheetRow.js';
import { enrollTestDevice, unenrollTestDevice } from '../../../state/device/actions.js';
import { isTestDeviceAtom } from '../../../state/device/atoms.js';
import { showToast } from '../../../state/ui/actions.js';
import { describeError } from '../../../text/errorMessages.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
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
      await enrollTestDevice(store, code);
      showToast(store, 'testAlerts.enrolled.summary');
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
        label={t('testAlerts.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('testAlerts.enroll')}
        isLoading={form.formState.isSubmitting}
        onPress={submitCode}
      />
    </>
  );
}

function UnenrollButton({ onUnenrolled }) {
  const { t } = useTranslation();
  const [unenrollDevice, isUnenrolling] = useAsyncAction(unenrollTestDevice);
  const [error, setError] = useState(null);
  return (
    <>
      <FieldError message={error && describeError(error, t)} />
      <Button
        variant="outlined"
        label={t('testAlerts.unenroll')}
        isLoading={isUnenrolling}
        onPress={() => unenrollDevice().then(onUnenrolled, setError)}
      />
    </>
  );
}

export function TestAlertsRow() {
  const { t } = useTranslation();
  const isEnrolled = useAtomValue(isTestDeviceAtom);
  const status = isEnrolled ? 'enrolled' : 'unenrolled';
  return (
    <SheetRow
      icon="cellphone-check"
      title={t('testAlerts.title')}
      description={t(`testAlerts.${status}.summary`)}
      message={t(`testAlerts.${status}.message`)}
      renderContent={(closeSheet) =>
        isEnrolled ? (
          <UnenrollButton onUnenrolled={closeSheet} />
        ) : (
          <EnrollmentForm onEnrolled={closeSheet} />
        )
      }
    />
  );
}
