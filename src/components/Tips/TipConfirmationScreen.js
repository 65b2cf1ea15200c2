import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditTipButton } from './components/EditTipButton.js';
import { EmergencyLine } from './components/EmergencyLine.js';
import { PhotoOmittedNotice } from './components/PhotoOmittedNotice.js';
import { RefCodeCard } from './components/RefCodeCard.js';
import { describeTipRefusal } from './tipRefusals.js';
import { isDisconnectedAtom } from '../../state/connection/selectors.js';
import { playHaptic } from '../../state/quiet/actions.js';
import { tipSubmissionAtom } from '../../state/tips/atoms.js';
import { submittedEntryAtom } from '../../state/tips/selectors.js';
import { SPACING } from '../../styles/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

function SentOutcome({ refCode, isAnonymous, isPhotoOmitted }) {
  const { t } = useTranslation();
  const store = useStore();
  const textKey = isAnonymous ? 'tips.outcome.sentAnonymously' : 'tips.outcome.sent';
  const title = t(`${textKey}.title`);

  useAnnouncement(title);
  useEffect(() => playHaptic(store, 'success'), [store]);

  return (
    <View style={styles.outcome}>
      {isPhotoOmitted && <PhotoOmittedNotice />}
      <View>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={title}
          message={t(`${textKey}.message`)}
        />
      </View>
      <RefCodeCard refCode={refCode} />
    </View>
  );
}

function describeOutcome({ payload, refusal }, isDisconnected, t) {
  if (refusal) {
    const message = describeTipRefusal(refusal, t);
    return { icon: 'alert-circle', tone: 'warning', title: t('outbox.refused.tip'), message };
  }
  if (!isDisconnected && !payload.sendAt) {
    return { icon: 'send-clock', ...t('tips.outcome.sending', { returnObjects: true }) };
  }
  const { title, message } = t('tips.outcome.pending', { returnObjects: true });
  return {
    icon: 'clock-outline',
    tone: 'warning',
    title,
    message: payload.anonymous ? t('tips.anonymous.delay') : message,
  };
}

function UnsentOutcome({ entry }) {
  const { t } = useTranslation();
  const outcome = describeOutcome(entry, useAtomValue(isDisconnectedAtom), t);

  useAnnouncement(outcome.title);
  return (
    <>
      <EmptyState {...outcome} />
      <EmergencyLine />
      {entry.payload.isWithdrawable && !entry.refusal && (
        <EditTipButton entry={entry} variant="text" />
      )}
    </>
  );
}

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

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
