import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { localeAtom } from '../../../state/selectors/language.js';
import { SHARE_OUTBOXES } from '../../../state/selectors/shares.js';
import { SPACING } from '../../../styles/theme.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { ListRow } from '../../ui/ListRow.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { OutboxBadge } from '../../ui/OutboxBadge.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

function PendingButton({ entries }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.button}>
        <OutboxBadge entry={entries.at(-1)} />
      </Touchable>
      {isListOpen && (
        <ModalSheet title={t('shares.pendingTitle')} onClose={() => setIsListOpen(false)}>
          <Text>{t('shares.pendingMessage')}</Text>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.payload.recipient || t('shareLocation.otherApp')}
              description={formatDateTime(entry.createdAt, locale)}
              trailing={<OutboxBadge entry={entry} />}
            />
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
  button: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
