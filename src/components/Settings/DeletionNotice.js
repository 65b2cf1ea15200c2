import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { dismissInterruptedDeletion, resumeDeletion } from '../../state/deletion/actions.js';
import { deletionStatusAtom } from '../../state/deletion/atoms.js';
import { useRetryAction } from '../hooks/useRetryAction.js';
import { Notice } from '../ui/Notice.js';

/** Appears while the outcome of "Delete my data" is unknown. */
export function DeletionNotice() {
  const { t } = useTranslation();
  const store = useStore();
  const status = useAtomValue(deletionStatusAtom);
  const actionsByStatus = {
    unconfirmed: useRetryAction(resumeDeletion),
    interrupted: { label: t('common.dismiss'), onPress: () => dismissInterruptedDeletion(store) },
  };

  return (
    status in actionsByStatus && (
      <Notice
        tone="warning"
        icon="delete-clock"
        title={t(`deletion.${status}.title`)}
        message={t(`deletion.${status}.message`)}
        actions={[actionsByStatus[status]]}
      />
    )
  );
}
