import { LANGUAGES } from '@quadlight/common/enums.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './SheetRow.js';
import { saveLanguageOverride } from '../../../state/profile/actions.js';
import { languageOverrideAtom } from '../../../state/profile/atoms.js';
import { RadioList } from '../../ui/RadioList.js';

function getLanguageName(language, t) {
  return t(`settings.language.names.${language ?? 'system'}`);
}

function LanguageRadioList(radioListProps) {
  const { t } = useTranslation();
  const options = [null, ...LANGUAGES].map((language) => ({
    value: language,
    title: getLanguageName(language, t),
  }));
  return <RadioList label={t('settings.language.title')} options={options} {...radioListProps} />;
}

export function LanguageRow() {
  const { t } = useTranslation();
  const store = useStore();
  const languageOverride = useAtomValue(languageOverrideAtom);
  return (
    <ChoiceRow
      icon="translate"
      title={t('settings.language.title')}
      description={getLanguageName(languageOverride, t)}
      message={t('settings.language.message')}
      Options={LanguageRadioList}
      value={languageOverride}
      onChange={(language) => saveLanguageOverride(store, language)}
    />
  );
}
