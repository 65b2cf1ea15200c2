import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { dismissHelpRequest, startHelpCountdown } from '../../../state/help/actions.js';
import { hasRequestEnded } from '../../../state/help/rules.js';
import { Button } from '../../ui/Button.js';

export function EndedRequestActions({ request }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();

  function closeRequest() {
    navigation.popToTop();
    dismissHelpRequest(store);
  }

  return (
    <>
      <Button
        tone="emergency"
        icon="message-alert"
        label={t('help.askAgain')}
        onPress={() => startHelpCountdown(store)}
      />
      {hasRequestEnded(request) && (
        <Button variant="outlined" label={t('common.done')} onPress={closeRequest} />
      )}
    </>
  );
}
