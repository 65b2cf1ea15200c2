import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { endWalk } from '../../../state/walks/actions.js';
import { ConfirmingButton } from '../../ui/ConfirmingButton.js';
import { useWalkText } from '../useWalkText.js';

/** Requires confirmation, because it is adjacent to Call Police and can be pressed by mistake. */
export function CancelWalkButton(buttonProps) {
  const { t } = useTranslation();
  const store = useStore();
  const text = useWalkText('cancel');

  return (
    <ConfirmingButton
      sheetProps={{ ...text, cancelLabel: t('walk.cancel.keep') }}
      confirmLabel={t('walk.cancel.confirm')}
      onConfirm={() => endWalk(store, 'cancel')}
      {...buttonProps}
    />
  );
}
