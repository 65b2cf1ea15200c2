import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './IconButton.js';
import { BAR_MAX_FONT_SCALE } from './PillBar.js';
import { Text } from './Text.js';
import {
  CONTENT_MAX_WIDTH,
  createStylesHook,
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
} from '../../styles/theme.js';

/** A bottom sheet with a gold header. `children` scroll when they overflow; `footer` does not. */
export function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} style={styles.sheet}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="titleLarge"
          color="onSheetHeader"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        {onClose && (
          <IconButton
            icon="close"
            color="onSheetHeader"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.sheetHeader,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
