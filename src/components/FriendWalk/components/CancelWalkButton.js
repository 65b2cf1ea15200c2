import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { endWalk } from '../../../state/actions/walkProgress.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { useWalkText } from '../useWalkText.js';

/** It asks first, because a thumb that aims for Call Police can land on it. */
export function CancelWalkButton(buttonProps) {
  const { t } = useTranslation();
  const store = useStore();
  const text = useWalkText('cancel');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button onPress={() => setIsConfirming(true)} {...buttonProps} />
      {isConfirming && (
        <ConfirmSheet
          {...text}
          action={{
            label: t('walk.cancel.confirm'),
            tone: 'emergency',
            onPress: () => endWalk(store, 'cancel'),
          }}
          cancelLabel={t('walk.cancel.keep')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
