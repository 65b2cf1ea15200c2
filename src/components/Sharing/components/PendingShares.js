import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { localeAtom } from '../../../state/profile/selectors.js';
import { SHARE_OUTBOXES } from '../../../state/sharing/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { OutboxBadge } from '../../ui/OutboxBadge.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

function PendingButton({ entries }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const [isListOpen, setIsListOpen] = useState(false);
  const isCompact = useIsCompact();
  const openList = () => setIsListOpen(true);

  return (
    <>
      {isCompact ? (
        <IconButton
          icon="clock-outline"
          color="warning"
          label={t('outbox.pending')}
          onPress={openList}
        />
      ) : (
        <Touchable onPress={openList} style={styles.button}>
          <OutboxBadge entry={entries.at(-1)} />
        </Touchable>
      )}
      {isListOpen && (
        <ModalSheet title={t('shares.pendingTitle')} onClose={() => setIsListOpen(false)}>
          <Text>{t('shares.pendingMessage')}</Text>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.payload.recipient || t('shareLocation.otherApp')}
              description={formatDateTime(entry.createdAt, locale)}>
              <View style={styles.badge}>
                <OutboxBadge entry={entry} />
              </View>
            </ListRow>
          ))}
        </ModalSheet>
      )}
    </>
  );
}

/** A badge for the pill bar while ShareEvents of `type` are in the outbox. Pressing it lists them. */
export function PendingShares({ type }) {
  const entries = useAtomValue(SHARE_OUTBOXES[type].entriesAtom);
  return entries.length > 0 && <PendingButton entries={entries} />;
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
  button: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
