import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { editUnsentTip } from '../../../state/tips/actions.js';
import { hasTipDraftAtom } from '../../../state/tips/selectors.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';

/** Opens the unsent tip of `entry` in the form. It asks before replacing another draft. */
export function EditTipButton({ entry, variant }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const hasDraft = useAtomValue(hasTipDraftAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function editTip() {
    setIsConfirming(false);
    editUnsentTip(store, entry);
    navigation.popTo('ReportTip');
  }

  return (
    <>
      <Button
        variant={variant}
        icon="pencil"
        label={t('tips.edit')}
        onPress={hasDraft ? () => setIsConfirming(true) : editTip}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('tips.draft.replaceTitle')}
          message={t('tips.draft.replaceMessage')}
          action={{ label: t('tips.draft.replace'), tone: 'emergency', onPress: editTip }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
