import { useAtomValue } from 'jotai';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailedMessageActions } from './FailedMessageActions.js';
import { MessageCaption } from './MessageCaption.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { Text } from '../Text.js';

// Only a message that the server has stored gets the solid bubble.
const APPEARANCES = {
  received: { bubble: 'receivedBubble', color: 'text' },
  sending: { bubble: 'sendingBubble', color: 'text' },
  failed: { bubble: 'failedBubble', color: 'text' },
  sent: { bubble: 'sentBubble', color: 'onPrimary' },
  read: { bubble: 'sentBubble', color: 'onPrimary' },
};

/** Takes a row of `createMessageRows` as its props. */
export const MessageRow = memo(function MessageRow(row) {
  const { id, sender, body, time, status, refusal, isSectionStart, isGroupEnd } = row;
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useAtomValue(localeAtom);
  const { bubble, color } = APPEARANCES[status];
  const isOwn = sender === 'user';
  const cornerStyle = isOwn ? styles.ownCorner : styles.staffCorner;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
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
  ownRow: { alignItems: 'flex-end' },
  date: { alignSelf: 'stretch', marginVertical: SPACING.md },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  ownCorner: { borderBottomRightRadius: SPACING.xs },
  staffCorner: { borderBottomLeftRadius: SPACING.xs },
  receivedBubble: { borderColor: colors.border, backgroundColor: colors.surface },
  sendingBubble: { borderColor: colors.border, backgroundColor: colors.infoContainer },
  failedBubble: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  sentBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
