import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  answerBackgroundLocation,
  shouldExplainBackgroundLocation,
  startWalk,
} from '../../../state/actions/walkStart.js';
import { describeError } from '../../../text/errorMessages.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { useWalkText } from '../useWalkText.js';

/** Before the first walk it explains background location. The walk starts with either answer. */
export function StartButton({ destination, disabled }) {
  const { t } = useTranslation();
  const store = useStore();
  const explanationText = useWalkText('backgroundLocation');
  const [runStartWalk, isStarting] = useAsyncAction(startWalk);
  const [isExplaining, setIsExplaining] = useState(false);
  const [error, setError] = useState(null);

  function submitStart() {
    setError(null);
    runStartWalk(destination).catch(setError);
  }

  function handlePress() {
    if (shouldExplainBackgroundLocation(store)) {
      setIsExplaining(true);
    } else {
      submitStart();
    }
  }

  async function handleAnswer(isAccepted) {
    setIsExplaining(false);
    await answerBackgroundLocation(store, isAccepted);
    submitStart();
  }

  return (
    <>
      <FieldError message={error && t('walk.notStarted', { reason: describeError(error, t) })} />
      <Button
        icon="walk"
        label={t('walk.start')}
        disabled={disabled}
        isLoading={isStarting}
        onPress={handlePress}
      />
      {isExplaining && (
        <ConfirmSheet
          {...explanationText}
          isDismissable={false}
          action={{ label: t('common.continue'), onPress: () => handleAnswer(true) }}
          cancelLabel={t('common.notNow')}
          onCancel={() => handleAnswer(false)}
        />
      )}
    </>
  );
}
