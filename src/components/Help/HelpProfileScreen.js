import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { helpProfileSchema } from '@quadlight/common/schemas/helpRequests.js';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { saveHelpProfile } from '../../state/help/actions.js';
import { helpProfileAtom } from '../../state/help/atoms.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { TextField } from '../ui/form/TextField.js';
import { useAutosave } from '../ui/form/useAutosave.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';

export function HelpProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const form = useSchemaForm(helpProfileSchema, {
    mode: 'onChange',
    defaultValues: store.get(helpProfileAtom),
  });
  const { control, handleSubmit } = form;
  useAutosave(form, saveHelpProfile);

  return (
    <Screen
      title={t('help.profile.title')}
      footer={
        <Button label={t('common.done')} onPress={handleSubmit(() => navigation.goBack())} />
      }>
      <Notice icon="lock" message={t('help.profile.privacy')} />
      <TextField
        control={control}
        name="name"
        label={t('help.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="callbackPhone"
        label={t('help.profile.callbackPhone')}
        autoComplete="tel"
        inputMode="tel"
      />
      <TextField
        control={control}
        name="accessNeeds"
        label={t('help.profile.accessNeeds')}
        hint={t('help.profile.accessNeedsHint')}
        maxLength={LABEL_MAX_LENGTH}
        multiline
      />
    </Screen>
  );
}
