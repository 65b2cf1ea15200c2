import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import {
  dismissHelpRequest,
  resendUndeliveredInput,
  startHelpCountdown,
} from '../../../state/help/actions.js';
import { ANSWER_FIELDS, hasRequestEnded } from '../../../state/help/rules.js';
import { undeliveredInputAtom } from '../../../state/help/selectors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from '../../ui/Button.js';
import { Notice } from '../../ui/Notice.js';

function describeInput({ details, messageEntries }, t) {
  const phrases = [
    ...ANSWER_FIELDS.map((field) => details[field] && t(`help.answers.${field}`)),
    details.room && t('help.room.value', { room: details.room }),
    messageEntries.length > 0 && t('help.undelivered.messages', { count: messageEntries.length }),
  ];
  return phrases.filter(Boolean).join(' · ');
}

export function UndeliveredInputNotice() {
  const { t } = useTranslation();
  const input = useAtomValue(undeliveredInputAtom);
  const title = t('help.undelivered.title');
  useAnnouncement(input && title);

  return (
    input && (
      <Notice tone="warning" icon="alert-circle" title={title} message={describeInput(input, t)} />
    )
  );
}

export function EndedRequestActions({ request }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const undeliveredInput = useAtomValue(undeliveredInputAtom);

  function closeRequest() {
    navigation.popToTop();
    dismissHelpRequest(store);
  }

  return (
    <>
      <Button
        tone="emergency"
        icon="message-alert"
        label={
          undeliveredInput
            ? t('help.undelivered.resend')
            : t('help.askAgain', { context: request.kind })
        }
        onPress={() =>
          undeliveredInput
            ? resendUndeliveredInput(store, undeliveredInput)
            : startHelpCountdown(store)
        }
      />
      {hasRequestEnded(request) && (
        <Button variant="outlined" label={t('common.done')} onPress={closeRequest} />
      )}
    </>
  );
}
