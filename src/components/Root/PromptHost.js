import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { canShowPromptAtom } from '../../state/ui/selectors.js';
import { useEmergencyPrompt } from '../Alerts/EmergencyPrompt.js';
import { useRollCallPrompt } from '../RollCall/RollCallPrompt.js';

/**
 * Shows at most one FullScreenPrompt over `children`, which stay mounted and so keep what was typed.
 * A prompt that `canShowPromptAtom` blocks appears afterwards.
 */
export function PromptHost({ children }) {
  // In order of priority. Each hook returns its element while the prompt is due, or else null.
  const prompts = [useEmergencyPrompt(), useRollCallPrompt()];
  const prompt = useAtomValue(canShowPromptAtom) && prompts.find(Boolean);

  return (
    <>
      <View aria-hidden={Boolean(prompt)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {prompt}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
