import {
  TIP_DESCRIPTION_MAX_LENGTH,
  TIP_DESCRIPTION_MIN_LENGTH,
} from '@quadlight/common/limits.js';
import { tipContentSchema } from '@quadlight/common/schemas/tips.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnonymousField } from './components/AnonymousField.js';
import { CategoryField } from './components/CategoryField.js';
import { DraftControls } from './components/DraftControls.js';
import { EmergencyLine } from './components/EmergencyLine.js';
import { LocationField } from './components/LocationField.js';
import { PhotoField } from './components/PhotoField.js';
import { describeTipRefusal } from './tipRefusals.js';
import { confirmCall } from '../../state/calls/actions.js';
import { securityContactAtom } from '../../state/calls/selectors.js';
import { submitTip } from '../../state/tips/actions.js';
import {
  pendingAttachmentAtom,
  tipDraftAtom,
  tipDraftRevisionAtom,
} from '../../state/tips/atoms.js';
import { unlinkEmptyDraft, updateTipDraft } from '../../state/tips/draft.js';
import { draftAlertAtom, draftRefusalAtom, hasTipDraftAtom } from '../../state/tips/selectors.js';
import { SPACING } from '../../styles/theme.js';
import { useAlertPresentation } from '../Alerts/useAlertPresentation.js';
import { ContactRow } from '../Emergency/ContactRow.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { Notice } from '../ui/Notice.js';
import { BAR_MAX_FONT_SCALE, PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { TextField } from '../ui/form/TextField.js';
import { useAutosave } from '../ui/form/useAutosave.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';

/** Returns a form that starts from the stored draft and writes each change back to it. */
function useTipForm() {
  const store = useStore();
  const { category, description, anonymous } = store.get(tipDraftAtom);
  const defaultValues = { category, description, anonymous };
  const form = useSchemaForm(tipContentSchema, { defaultValues });
  useAutosave(form, updateTipDraft);

  return form;
}

function MyTipsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const openMyTips = () => navigation.navigate('MyTips');

  if (isCompact) {
    return <IconButton icon="history" label={t('tips.list.title')} onPress={openMyTips} />;
  }
  return (
    <Touchable onPress={openMyTips} style={styles.link}>
      <Text variant="labelMedium" color="info" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('tips.list.title')}
      </Text>
    </Touchable>
  );
}

function RefusalNotice() {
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

function AlertNotice({ alert }) {
  const { t } = useTranslation();
  const store = useStore();
  const { title } = useAlertPresentation(alert);
  const unlinkAction = {
    label: t('alerts.tip.unlink'),
    onPress: () => updateTipDraft(store, { alertId: null }),
  };
  useEffect(() => () => unlinkEmptyDraft(store), [store]);

  return (
    <Notice icon="bell" title={t('alerts.tip.about')} message={title} actions={[unlinkAction]} />
  );
}

function AlternateRoutes() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const contact = useAtomValue(securityContactAtom);
  return (
    <>
      <SectionHeader title={t('tips.alternates.title')} />
      <ListRow
        icon="forum"
        title={t('chat.title')}
        description={t('tips.alternates.chat')}
        onPress={() => navigation.navigate('Chat')}
      />
      <ContactRow contact={contact} onPress={() => confirmCall(store, contact)} />
    </>
  );
}

function SendTipButton({ control, onPress }) {
  const { t } = useTranslation();
  const isAnonymous = useWatch({ control, name: 'anonymous' });
  const { errors, isSubmitting } = useFormState({ control });
  const isAttaching = useAtomValue(pendingAttachmentAtom) !== null;
  const [invalidFieldName] = Object.keys(errors);

  return (
    <>
      {/* Repeats the validation error, because the invalid field may be out of view. */}
      {invalidFieldName && (
        <Text variant="labelMedium" color="emergency" isCentered>
          {t(`tips.${invalidFieldName}.invalid`)}
        </Text>
      )}
      <Button
        icon={isAnonymous ? 'incognito' : 'send'}
        label={isAnonymous ? t('tips.sendAnonymously') : t('tips.send')}
        disabled={isAttaching || isSubmitting}
        onPress={onPress}
      />
    </>
  );
}

function TipForm() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { control, handleSubmit } = useTipForm();
  const alert = useAtomValue(draftAlertAtom);

  function sendTip(content) {
    // `submitTip` clears the draft, so this check ignores the second press of a double tap.
    if (store.get(hasTipDraftAtom)) {
      submitTip(store, content);
      navigation.replace('TipConfirmation');
    }
  }

  return (
    <Screen
      header={<PillBar title={t('tips.title')} trailing={<MyTipsLink />} />}
      footer={<SendTipButton control={control} onPress={handleSubmit(sendTip)} />}>
      <RefusalNotice />
      <EmergencyLine />
      {alert && <AlertNotice alert={alert} />}
      <CategoryField control={control} />
      <TextField
        control={control}
        name="description"
        label={t('tips.description.label')}
        placeholder={t('tips.description.placeholder')}
        hint={t('tips.description.hint', { minimum: TIP_DESCRIPTION_MIN_LENGTH })}
        maxLength={TIP_DESCRIPTION_MAX_LENGTH}
        multiline
      />
      <LocationField />
      <PhotoField />
      <AnonymousField control={control} />
      <DraftControls />
      <AlternateRoutes />
    </Screen>
  );
}

export function ReportTipScreen() {
  return <TipForm key={useAtomValue(tipDraftRevisionAtom)} />;
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '42%', paddingHorizontal: SPACING.md },
});
