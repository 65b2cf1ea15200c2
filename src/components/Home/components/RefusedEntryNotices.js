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

function RefusedEntryNotice({ entry }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const reviewScreen = useAtomValue(outboxTypesAtom)[entry.type]?.reviewScreen;
  const [isConfirming, setIsConfirming] = useState(false);

  const actions = reviewScreen
    ? [{ label: t('outbox.review'), onPress: () => navigation.navigate(reviewScreen) }]
    : [
        { label: t('common.tryAgain'), onPress: () => retryOutboxEntry(store, entry.id) },
        { label: t('common.discard'), onPress: () => setIsConfirming(true) },
      ];

  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t([`outbox.refused.${entry.type}`, 'outbox.refused.default'])}
      message={describeError(entry.refusal, t)}
      actions={actions}>
      {isConfirming && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage')}
          action={{
            label: t('common.discard'),
            tone: 'emergency',
            onPress: () => discardOutboxEntry(store, entry.id),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

export function RefusedEntryNotices() {
  const entries = useAtomValue(refusedEntriesAtom);
  return entries.map((entry) => <RefusedEntryNotice key={entry.id} entry={entry} />);
}
