import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { draftRefusalAtom } from '../../../state/tips/selectors.js';
import { Notice } from '../../ui/Notice.js';
import { describeTipRefusal } from '../tipRefusals.js';

export function RefusalNotice() {
  const { t } = useTranslation();
  const refusal = useAtomValue(draftRefusalAtom);
  return (
    refusal && (
      <Notice
        tone="warning"
        icon="alert-circle"
        title={t('outbox.refused.tip')}
        message={describeTipRefusal(refusal, t)}
      />
    )
  );
}
