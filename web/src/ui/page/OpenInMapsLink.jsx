import { mdiOpenInNew } from '@mdi/js';

import { useLanguage } from './LanguageProvider.jsx';
import { Icon } from '../Icon.jsx';
import { getMapsUrl } from '../mapsUrl.js';

export function OpenInMapsLink({ position, variant = 'outlined' }) {
  const { text } = useLanguage();
  return (
    <a
      className={`button button-${variant}`}
      href={getMapsUrl(position)}
      target="_blank"
      rel="noreferrer">
      <Icon path={mdiOpenInNew} size={20} />
      {text.openInMaps}
    </a>
  );
}
