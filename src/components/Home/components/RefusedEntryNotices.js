import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardOutboxEntry, retryOutboxEntry } from '../../../state/outbox/actions.js';
import { outboxTypesAtom } from '../../../state/outbox/atoms.js';
import { refusedEntriesAtom } from '../../../state/outbox/selectors.js';
import { describeError } from '../../../text/errorMessages.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';

/** `entries` have the same type. `totalCount` also counts the refused entries of other types. */
function RefusedEntryNotice({ entries, totalCount }) {
  const [entry] = entries;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const reviewScreen = useAtomValue(outboxTypesAtom)[entry.type]?.reviewScreen;
  const [isConfirming, setIsConfirming] = useState(false);

  const actions = reviewScreen
    ? [{ label: t('outbox.review'), onPress: () => navigation.navigate(reviewScreen) }]
    : [
        {
          label: t('common.tryAgain'),
          onPress: () => entries.forEach(({ id }) => retryOutboxEntry(store, id)),
        },
        { label: t('common.discard'), onPress: () => setIsConfirming(true) },
      ];

  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t([`outbox.refused.${entry.type}`, 'outbox.refused.default'])}
      message={describeError(entry.refusal, t)}
      actions={actions}>
      {totalCount > 1 && (
        <Text variant="bodyMedium">{t('outbox.moreRefused', { count: totalCount - 1 })}</Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage')}
          action={{
            label: t('common.discard'),
            tone: 'emergency',
            onPress: () => entries.forEach(({ id }) => discardOutboxEntry(store, id)),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

/** Shows one type at a time, a help request's first, so that Call Police stays in view. */
export function RefusedEntryNotices() {
  const entries = useAtomValue(refusedEntriesAtom);
  const outboxTypes = useAtomValue(outboxTypesAtom);

  if (entries.length === 0) {
    return null;
  }
  const { type } = entries.find((entry) => outboxTypes[entry.type]?.isForHelp) ?? entries[0];
  const shownEntries = entries.filter((entry) => entry.type === type);
  return <RefusedEntryNotice key={type} entries={shownEntries} totalCount={entries.length} />;
}
