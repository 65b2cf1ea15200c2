import { mdiBellOff, mdiEye, mdiEyeOff } from '@mdi/js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useEffect, useState } from 'react';

import { SoundChip } from './SoundChip.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { startAlarmSound, useSoundState } from '../../ui/sound.js';

const VIBRATION_PATTERN_MS = [400, 150, 400];
const VIBRATION_INTERVAL_MS = 2 * SECOND_MS;

/** Returns a function that stops the vibration. */
function startVibration() {
  const timer = setInterval(() => navigator.vibrate?.(VIBRATION_PATTERN_MS), VIBRATION_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Plays the alarm sound and vibrates until the watcher silences it or it unmounts. */
function Alarm() {
  const { text } = useLanguage();
  const [isSilenced, setIsSilenced] = useState(false);
  const isSounding = useSoundState() === 'on' && !isSilenced;

  useEffect(() => (isSounding ? startAlarmSound() : undefined), [isSounding]);
  useEffect(() => (isSounding ? startVibration() : undefined), [isSounding]);

  if (!isSounding) {
    return <SoundChip />;
  }
  return (
    <button type="button" className="chip tone-emergency" onClick={() => setIsSilenced(true)}>
      <Icon path={mdiBellOff} size={18} />
      {text.sound.silence}
    </button>
  );
}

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
