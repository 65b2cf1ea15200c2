import {
  TIP_DESCRIPTION_MAX_LENGTH,
  TIP_DESCRIPTION_MIN_LENGTH,
} from '@quadlight/common/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { AlternateRoutes } from './AlternateRoutes.js';
import { AnonymousField } from './AnonymousField.js';
import { CategoryField } from './CategoryField.js';
import { DraftControls } from './DraftControls.js';
import { EmergencyLine } from './EmergencyLine.js';
import { LocationField } from './LocationField.js';
import { MyTipsLink } from './MyTipsLink.js';
import { PhotoField } from './PhotoField.js';
import { RefusalNotice } from './RefusalNotice.js';
import { SendTipButton } from './SendTipButton.js';
import { submitTip } from '../../../state/tips/actions.js';
import { hasTipDraftAtom } from '../../../state/tips/selectors.js';
import { PillBar } from '../../ui/PillBar.js';
import { Screen } from '../../ui/Screen.js';
import { TextField } from '../../ui/form/TextField.js';
import { useTipForm } from '../useTipForm.js';

export function TipForm() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { control, handleSubmit } = useTipForm();

  function sendTip(content) {
    // The second press of a double tap finds the draft gone.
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
