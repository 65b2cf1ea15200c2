import { fillPrivacyPolicy } from '@quadlight/common/privacyPolicy.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import policiesByLanguage from '../../locales/privacyPolicy.json';
import { districtAtom } from '../../state/directory/selectors.js';
import { languageAtom } from '../../state/profile/selectors.js';
import { Markdown } from '../ui/Markdown.js';
import { Screen } from '../ui/Screen.js';

export function PrivacyPolicyScreen() {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const district = useAtomValue(districtAtom);
  return (
    <Screen title={t('privacyPolicy.title')}>
      <Markdown source={fillPrivacyPolicy(policiesByLanguage[language], district, language)} />
    </Screen>
  );
}
