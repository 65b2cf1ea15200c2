import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { composeInvitation, copyWalkLink } from '../../../state/walks/actions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';

export function LinkButtons() {
  const { t } = useTranslation();
  const store = useStore();
  const [resendLink, isComposing] = useAsyncAction(composeInvitation);
  return (
    <>
      <Button
        icon="send"
        label={t('walk.invitation.resend')}
        isLoading={isComposing}
        onPress={() => resendLink()}
      />
      <Button
        variant="outlined"
        icon="content-copy"
        label={t('walk.invitation.copy')}
        onPress={() => copyWalkLink(store)}
      />
    </>
  );
}
