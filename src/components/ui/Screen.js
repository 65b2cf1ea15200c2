import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame.js';
import { PillBar } from './PillBar.js';
import { CONTENT_MAX_WIDTH, createStylesHook, SPACING } from '../../styles/theme.js';

/**
 * The frame of a screen: a pill bar with `title` (or another `header`), scrolling content, and a
 * `footer` that stays above the keyboard. Pass `isScrollable={false}` when the content is a List.
 */
export function Screen({
  title,
  header = <PillBar title={title} />,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingFrame style={styles.screen}>
      <SafeAreaView style={styles.column}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
