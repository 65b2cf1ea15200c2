import { mdiCar, mdiClockAlert, mdiShieldAlert, mdiWifiOff } from '@mdi/js';

import { Notice } from './Notice.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';

export function WalkNotices({ name, flags, isDriving, isOffline }) {
  const { text } = useLanguage();
  return (
    <>
      {isOffline && <Notice icon={mdiWifiOff} {...text.offline} />}
      {flags.includes('overdue') && (
        <Notice icon={mdiClockAlert} title={text.overdue.title(name)} body={text.overdue.body} />
      )}
      {isDriving && (
        <Notice icon={mdiCar} title={text.driving.title(name)} body={text.driving.body} />
      )}
      {flags.length > 0 && <Notice icon={mdiShieldAlert} {...text.flagged} />}
    </>
  );
}
