import { MESSAGE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { messageBodySchema } from '@quadlight/common/schemas/messages.js';
import { countCharacters } from '@quadlight/common/text.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { queueMessage, saveMessageDraft } from '../../../state/chat/actions.js';
import { messageDraftsAtom } from '../../../state/chat/atoms.js';
import {
  createStylesHook,
  FONT_FAMILIES,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../styles/theme.js';
import { describeIssue } from '../../../text/errorMessages.js';
import { IconButton } from '../IconButton.js';
import { BAR_MAX_FONT_SCALE } from '../PillBar.js';
import { Text } from '../Text.js';
import { FieldError } from '../form/FieldError.js';

const COUNTER_MIN_LENGTH = MESSAGE_MAX_LENGTH * 0.9;

/** The input of a MessageThread, for a Screen's `footer`. It queues entries of `outboxType`. */
export function MessageInput({ conversationKey, outboxType, placeholder }) {
  const { t } = useTranslation();
  const store = useStore();
  const theme = useTheme();
  const styles = useStyles();
  const draft = useAtomValue(messageDraftsAtom)[conversationKey] ?? '';
  const length = countCharacters(draft);
  const { data: body, error } = messageBodySchema.safeParse(draft);

  return (
    <View style={styles.container}>
      {error && length > 0 && <FieldError message={describeIssue(error.issues[0], t)} />}
      {length >= COUNTER_MIN_LENGTH && (
        <Text variant="bodySmall" color="secondaryText">
          {t('form.characterCountLabel', { length, maxLength: MESSAGE_MAX_LENGTH })}
        </Text>
      )}
      <View style={styles.bar}>
        <TextInput
          multiline
          aria-label={t('messages.inputLabel')}
          placeholder={placeholder ?? t('messages.inputLabel')}
          placeholderTextColor={theme.colors.secondaryText}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          value={draft}
          onChangeText={(text) => saveMessageDraft(store, conversationKey, text)}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={t('messages.send')}
          disabled={!body}
          onPress={() => queueMessage(store, { conversationKey, outboxType, body })}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 128,
    paddingHorizontal: SPACING.md,
    paddingTop: 14,
    paddingBottom: 14,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  sendButton: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
