import { useAtomValue, useStore } from 'jotai';

import { CallConfirmSheet } from './components/CallConfirmSheet.js';
import { CallCountdownSheet } from './components/CallCountdownSheet.js';
import { closeCallPrompt, dialContact } from '../../state/calls/actions.js';
import { callPromptAtom } from '../../state/calls/atoms.js';

/** Shows the sheet that `confirmCall` or `startPoliceCountdown` asked for, over any screen. */
export function CallPrompt() {
  const store = useStore();
  const prompt = useAtomValue(callPromptAtom);

  if (!prompt) {
    return null;
  }
  const sheetProps = {
    contact: prompt.contact,
    onCall: () => dialContact(store, prompt.contact),
    onCancel: () => closeCallPrompt(store),
  };
  return prompt.step === 'countdown' ? (
    <CallCountdownSheet {...sheetProps} />
  ) : (
    <CallConfirmSheet hasDialerFailed={prompt.step === 'noDialer'} {...sheetProps} />
  );
}
