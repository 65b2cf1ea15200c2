import { mdiEye, mdiWifiOff } from '@mdi/js';

import { Notice } from './Notice.jsx';
import { SoundChip } from './SoundChip.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { MessageLayout } from '../../ui/page/MessageLayout.jsx';

export function WaitingForStart({ name, isOffline }) {
  const { text } = useLanguage();
  return (
    <MessageLayout icon={mdiEye} title={text.waiting.title} body={text.waiting.body(name)}>
      <SoundChip />
      {isOffline && <Notice icon={mdiWifiOff} {...text.offline} />}
    </MessageLayout>
  );
}
