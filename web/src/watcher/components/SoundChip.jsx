import { mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';

import { Icon } from '../../ui/Icon.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { useSoundState } from '../../ui/sound.js';

export function SoundChip() {
  const { text } = useLanguage();
  const soundState = useSoundState();

  if (soundState === 'on') {
    return (
      <span className="chip tone-success">
        <Icon path={mdiVolumeHigh} size={18} />
        {text.sound.enabled}
      </span>
    );
  }
  // The button needs no handler: any click on the page enables audio.
  return (
    <button type="button" className="chip tone-warning">
      <Icon path={mdiVolumeOff} size={18} />
      {text.sound.enable}
    </button>
  );
}
