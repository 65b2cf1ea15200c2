import { mdiPhone } from '@mdi/js';
import { createDialUrl } from '@quadlight/common/phoneNumbers.js';

import { Icon } from '../../ui/Icon.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';

/** The number is visible, because a watcher at a computer dials it on another device. */
export function CallPoliceLink({ phone, isUrgent }) {
  const { text } = useLanguage();
  if (!phone) {
    return null;
  }
  return (
    <a
      className={isUrgent ? 'button button-emergency' : 'button button-outlined'}
      href={createDialUrl(phone)}>
      <Icon path={mdiPhone} size={20} />
      <span>
        {text.call.police} <small>{phone}</small>
      </span>
    </a>
  );
}
