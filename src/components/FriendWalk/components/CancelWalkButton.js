import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { endWalk } from '../../../state/walks/actions.js';
import { ConfirmingButton } from '../../ui/ConfirmingButton.js';
import { useWalkText } from '../useWalkText.js';

/** It asks first, because a thumb that aims for Call Police can land on it. */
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
