import { mdiBellOff } from '@mdi/js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { SoundChip } from './SoundChip.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { isAudioEnabled, playAlarm, subscribeToAudioState } from '../alarmSound.js';

const REPEAT_INTERVAL_MS = 4 * SECOND_MS;

/** Sounds from mount until it is silenced or unmounted. */
export function Alarm() {
  const { text } = useLanguage();
  const [isSilenced, setIsSilenced] = useState(false);
  const isSounding = useSyncExternalStore(subscribeToAudioState, isAudioEnabled) && !isSilenced;

  useEffect(() => {
    if (!isSounding) {
      return undefined;
    }
    playAlarm();
    const timer = setInterval(playAlarm, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSounding]);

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
