import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionNotice } from './DeletionNotice.js';
import { FactList } from './components/FactList.js';
import { startDeletion } from '../../state/deletion/actions.js';
import { isDeletionPendingAtom } from '../../state/deletion/selectors.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { Button } from '../ui/Button.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.js';
import { Screen } from '../ui/Screen.js';
import { FieldError } from '../ui/form/FieldError.js';

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const isPending = useAtomValue(isDeletionPendingAtom);
  const [deleteData, isDeleting] = useAsyncAction(startDeletion);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    setHasFailed(false);
    const hasStarted = await deleteData();
    setHasFailed(!hasStarted);
  }

  if (isPending && !isDeleting) {
    return (
      <Screen title={t('deletion.title')}>
        <DeletionNotice />
      </Screen>
    );
  }
  const controls = (
    <>
      {hasFailed && <FieldError message={t('deletion.failed')} />}
      <Button
        tone="emergency"
        icon="delete"
        label={t('deletion.title')}
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} footer={controls}>
      <FactList textKey="deletion.deleted" icon="close-circle" color="emergency" />
      <FactList textKey="deletion.kept" icon="archive" color="secondaryText" />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          action={{ label: t('deletion.confirm'), tone: 'emergency', onPress: handleConfirm }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
