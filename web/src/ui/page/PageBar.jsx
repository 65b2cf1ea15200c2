import { mdiTranslate } from '@mdi/js';

import { useLanguage } from './LanguageProvider.jsx';
import { SHARED_TEXT } from './sharedText.js';
import iconUrl from '../../../../assets/icon.svg';
import { Icon } from '../Icon.jsx';

export function PageBar() {
  const { language, text, changeLanguage } = useLanguage();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <header className="page-bar">
      <img src={iconUrl} alt="Quadlight" width="40" height="40" />
      <span>{text.pageTitle}</span>
      <button
        type="button"
        className="button button-text"
        lang={otherLanguage}
        onClick={() => changeLanguage(otherLanguage)}>
        <Icon path={mdiTranslate} size={18} />
        {SHARED_TEXT[otherLanguage].languageName}
      </button>
    </header>
  );
}
