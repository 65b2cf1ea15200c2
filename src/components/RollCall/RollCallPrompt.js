import { isRealEmergency } from '@quadlight/common/alerts.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { HelpButton } from './components/HelpButton.js';
import { AlertSummary, Question } from './components/Question.js';
import { dismissRollCall, submitCheckIn } from '../../state/rollCalls/actions.js';
import { activeIncidentsAtom, activeRollCallsAtom } from '../../state/rollCalls/selectors.js';
import { openScreen } from '../../state/ui/actions.js';
import { FullScreenPrompt } from '../ui/FullScreenPrompt.js';
import { IconButton } from '../ui/IconButton.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';

/** An answer replaces it by CheckInScreen, which shows whether the answer arrived. */
function RollCallPrompt({ thread }) {
  const { t } = useTranslation();
  const store = useStore();
  const closePrompt = () => dismissRollCall(store, thread.id);
  const closeButton = <IconButton icon="close" label={t('common.notNow')} onPress={closePrompt} />;

  function openCheckIn() {
    closePrompt();
    openScreen(store, 'CheckIn', { alertId: thread.id });
  }

  function sendAnswer(status) {
    submitCheckIn(store, thread.id, { status });
    openCheckIn();
  }

  return (
    <FullScreenPrompt announcement={t('rollCall.question')} onClose={closePrompt}>
      <Screen
        header={<PillBar title={t('rollCall.title')} leading={closeButton} />}
        footer={<HelpButton onStart={openCheckIn} />}>
        <AlertSummary thread={thread} />
        <Question onAnswer={sendAnswer} />
      </Screen>
    </FullScreenPrompt>
  );
}

/** Returns the prompt for an unanswered roll call. A drill's waits for the end of a real emergency. */
export function useRollCallPrompt() {
  const isReal = (thread) => isRealEmergency(thread.current);
  const hasRealIncident = useAtomValue(activeIncidentsAtom).some(isReal);
  const rollCall = useAtomValue(activeRollCallsAtom)
    .filter(({ thread }) => isReal(thread) || !hasRealIncident)
    .find(({ answer, askedAt, dismissedAskedAt }) => !answer && askedAt !== dismissedAskedAt);

  return rollCall ? <RollCallPrompt key={rollCall.thread.id} thread={rollCall.thread} /> : null;
}
