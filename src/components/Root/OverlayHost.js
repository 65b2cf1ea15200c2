import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { PromptHost } from './PromptHost.js';
import { OverlayToast } from './Toast.js';
import { openModalCountAtom } from '../../state/ui/atoms.js';
import { CallPrompt } from '../Emergency/CallPrompt.js';
import { HelpCountdown } from '../Help/SendForHelp.js';

/** Shows sheets, prompts and toasts over `children`, and inside the error boundary. */
export function OverlayHost({ children }) {
  const isModalOpen = useAtomValue(openModalCountAtom) > 0;
  return (
    <>
      <PromptHost>
        <Portal.Host>
          <View aria-hidden={isModalOpen} collapsable={false} style={styles.content}>
            {children}
          </View>
          <CallPrompt />
          <HelpCountdown />
        </Portal.Host>
      </PromptHost>
      <OverlayToast />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
