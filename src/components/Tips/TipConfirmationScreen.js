import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EditTipButton } from './components/EditTipButton.js';
import { SentOutcome } from './components/SentOutcome.js';
import { UnsentOutcome } from './components/UnsentOutcome.js';
import { tipSubmissionAtom } from '../../state/tips/atoms.js';
import { submittedEntryAtom } from '../../state/tips/selectors.js';
import { Button } from '../ui/Button.js';
import { Screen } from '../ui/Screen.js';

export function TipConfirmationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [submission, setSubmission] = useAtom(tipSubmissionAtom);
  const entry = useAtomValue(submittedEntryAtom);
  const result = submission?.result;

  // A tip that is delivered after this screen has closed is confirmed by a toast instead.
  useEffect(() => () => setSubmission(null), [setSubmission]);

  const footer = (
    <>
      {entry?.refusal ? (
        <EditTipButton entry={entry} />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
      )}
      <Button
        variant="outlined"
        label={t('tips.list.title')}
        onPress={() => navigation.popTo('MyTips')}
      />
    </>
  );
  return (
    <Screen title={t('tips.title')} footer={footer}>
      {result && <SentOutcome isAnonymous={submission.anonymous} {...result} />}
      {!result && entry && <UnsentOutcome entry={entry} />}
    </Screen>
  );
}
