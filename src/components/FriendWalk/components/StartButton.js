import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  answerBackgroundLocation,
  shouldExplainBackgroundLocation,
  startWalk,
} from '../../../state/walks/actions.js';
import { describeError } from '../../../text/errorMessages.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../../ui/Button.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { Text } from '../../ui/Text.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { useWalkText } from '../useWalkText.js';

function BackgroundLocationSheet({ onAnswer }) {
  const { t } = useTranslation();
  const { title, message } = useWalkText('backgroundLocation');
  // App Review requires that an explanation of a permission always leads to the system's prompt.
  const canDecline = useServices().config.platform !== 'ios';
  const acceptPrompt = () => onAnswer(true);
  const declinePrompt = () => onAnswer(false);

  return (
    <ModalSheet
      title={title}
      isDismissable={false}
      onClose={canDecline ? declinePrompt : acceptPrompt}
      footer={
        <>
          <Button label={t('common.continue')} onPress={acceptPrompt} />
          {canDecline && (
            <Button variant="outlined" label={t('common.notNow')} onPress={declinePrompt} />
          )}
        </>
      }>
      <Text>{message}</Text>
    </ModalSheet>
  );
}

/** Explains background location before the first walk, which starts even if that is declined. */
export function StartButton({ destination, disabled }) {
  const { t } = useTranslation();
  const store = useStore();
  const [runStartWalk, isStarting] = useAsyncAction(startWalk);
  const [isRationaleOpen, setIsRationaleOpen] = useState(false);
  const [error, setError] = useState(null);

  function submitStart() {
    setError(null);
    runStartWalk(destination).catch(setError);
  }

  function handlePress() {
    if (shouldExplainBackgroundLocation(store)) {
      setIsRationaleOpen(true);
    } else {
      submitStart();
    }
  }

  async function handleAnswer(isAccepted) {
    setIsRationaleOpen(false);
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
      {isRationaleOpen && <BackgroundLocationSheet onAnswer={handleAnswer} />}
    </>
  );
}
