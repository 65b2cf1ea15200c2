import { mdiEye, mdiEyeOff } from '@mdi/js';

import { Alarm } from './Alarm.jsx';
import { SoundChip } from './SoundChip.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';

/** A new `alarmCause` sounds the alarm again, also after an earlier one was silenced. */
export function WalkChips({ isLive, alarmCause }) {
  const { text } = useLanguage();
  return (
    <>
      <span className={isLive ? 'chip tone-success' : 'chip tone-warning'}>
        <Icon path={isLive ? mdiEye : mdiEyeOff} size={18} />
        {isLive ? text.walk.live : text.walk.notLive}
      </span>
      {alarmCause ? <Alarm key={alarmCause} /> : <SoundChip />}
    </>
  );
}
