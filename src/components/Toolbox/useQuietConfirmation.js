import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isQuietAtom } from '../../state/quiet/atoms.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.js';

/**
 * Returns `[requestStart, sheet]`. `requestStart(value)` calls `onStart(value)`, but asks first, in
 * `sheet`, while the phone is kept quiet. `textKey` has `quietMessage` and `quietAction`.
 */
export function useQuietConfirmation(textKey, onStart) {
  const { t } = useTranslation();
  const isQuiet = useAtomValue(isQuietAtom);
  const [request, setRequest] = useState(null);

  function requestStart(value) {
    if (isQuiet) {
      setRequest({ value });
    } else {
      onStart(value);
    }
  }

  function confirmStart() {
    setRequest(null);
    onStart(request.value);
  }

  const sheet = request && (
    <ConfirmSheet
      title={t('toolbox.quietTitle')}
      message={t(`${textKey}.quietMessage`)}
      action={{ label: t(`${textKey}.quietAction`), tone: 'warning', onPress: confirmStart }}
      cancelLabel={t('toolbox.stayQuiet')}
      onCancel={() => setRequest(null)}
    />
  );
  return [requestStart, sheet];
}
