import { MESSAGES_PER_MINUTE } from '@quadlight/common/limits.js';
import { useAtomValue, useStore } from 'jotai';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { retryOutboxEntry } from '../../../state/outbox/actions.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { describeError } from '../../../text/errorMessages.js';
import { formatDateTime, formatTime } from '../../../text/timeFormat.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from '../Button.js';
import { DiscardEntryButton } from '../DiscardEntryButton.js';
import { Text } from '../Text.js';

const CAPTION_APPEARANCES = {
  received: { color: 'secondaryText' },
  waiting: { icon: 'clock-outline', color: 'warning' },
  rateLimited: { icon: 'clock-outline', color: 'warning' },
  sending: { icon: 'clock-outline', color: 'secondaryText' },
  sent: { icon: 'check', color: 'secondaryText' },
  read: { icon: 'check-all', color: 'success' },
};

// Only 'sent' and 'read' use the filled bubble, which shows that the server stored the message.
const BUBBLE_APPEARANCES = {
  received: { bubble: 'receivedBubble', color: 'text' },
  sending: { bubble: 'sendingBubble', color: 'text' },
  rateLimited: { bubble: 'sendingBubble', color: 'text' },
  failed: { bubble: 'failedBubble', color: 'text' },
  sent: { bubble: 'sentBubble', color: 'onPrimary' },
  read: { bubble: 'sentBubble', color: 'onPrimary' },
};

function FailedMessageActions({ entryId, refusal }) {
  const { t } = useTranslation();
  const store = useStore();
  const message = t('messages.captions.failed', { reason: describeError(refusal, t) });

  useAnnouncement(message);
  return (
    <>
      <Text variant="bodySmall" color="warning" style={failureStyles.message}>
        {message}
      </Text>
      <View style={failureStyles.actions}>
        <DiscardEntryButton entryId={entryId} />
        {refusal.code !== 'request_closed' && (
          <Button
            variant="text"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => retryOutboxEntry(store, entryId)}
          />
        )}
      </View>
    </>
  );
}

function MessageCaption({ time, status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useAtomValue(localeAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const isPending = status === 'sending' || status === 'rateLimited';
  const shownStatus = isPending && isDisconnected ? 'waiting' : status;
  const { icon, color } = CAPTION_APPEARANCES[shownStatus];

  return (
    <View style={captionStyles.caption}>
      <Text variant="bodySmall" color={color} style={captionStyles.text}>
        {t(`messages.captions.${shownStatus}`, {
          time: formatTime(time, locale),
          limit: MESSAGES_PER_MINUTE,
        })}
      </Text>
      {icon && <Icon source={icon} size={14} color={colors[color]} />}
    </View>
  );
}

/** Takes a row of `createMessageRows` as its props. */
export const MessageRow = memo(function MessageRow(row) {
  const { id, sender, body, time, status, refusal, isSectionStart, isGroupEnd } = row;
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useAtomValue(localeAtom);
  const { bubble, color } = BUBBLE_APPEARANCES[status];
  const isOutgoing = sender === 'user';
  const cornerStyle = isOutgoing ? styles.outgoingCorner : styles.incomingCorner;

  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
      {isSectionStart && (
        <Text variant="labelSmall" color="secondaryText" isCentered style={styles.date}>
          {formatDateTime(time, locale)}
        </Text>
      )}
      <View style={[styles.bubble, styles[bubble], isGroupEnd && cornerStyle]}>
        <Text selectable color={color} aria-label={t(`messages.spoken.${sender}`, { body })}>
          {body}
        </Text>
      </View>
      {refusal && <FailedMessageActions entryId={id} refusal={refusal} />}
      {!refusal && isGroupEnd && <MessageCaption time={time} status={status} />}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { alignItems: 'flex-start', paddingTop: SPACING.xs },
  outgoingRow: { alignItems: 'flex-end' },
  date: { alignSelf: 'stretch', marginVertical: SPACING.md },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  outgoingCorner: { borderBottomRightRadius: SPACING.xs },
  incomingCorner: { borderBottomLeftRadius: SPACING.xs },
  receivedBubble: { borderColor: colors.border, backgroundColor: colors.surface },
  sendingBubble: { borderColor: colors.border, backgroundColor: colors.infoContainer },
  failedBubble: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  sentBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

const failureStyles = StyleSheet.create({
  message: { maxWidth: '84%', marginTop: SPACING.xs, marginRight: SPACING.xs, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});

const captionStyles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, margin: SPACING.xs },
  text: { flexShrink: 1 },
});
