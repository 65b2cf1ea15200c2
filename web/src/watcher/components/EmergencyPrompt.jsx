import { mdiCellphoneOff } from '@mdi/js';
import { createDialUrl } from '@quadlight/common/phoneNumbers.js';

import { CallPoliceLink } from './CallPoliceLink.jsx';
import { Notice } from './Notice.jsx';
import { WalkerPosition } from './WalkerPosition.jsx';
import { formatDuration } from '../../ui/durationFormat.js';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';

export function EmergencyPrompt({ walk, name, ageMs }) {
  const { text } = useLanguage();
  const { policePhone, publicEmergencyNumber } = walk;
  return (
    <>
      <Notice
        icon={mdiCellphoneOff}
        tone="emergency"
        title={text.stoppedReporting.title}
        body={text.stoppedReporting.body(name, formatDuration(ageMs))}
      />
      <CallPoliceLink phone={policePhone} isUrgent />
      <WalkerPosition walk={walk} caption={text.walk.readOut} />
      {publicEmergencyNumber && (
        <>
          <a className="button button-outlined" href={createDialUrl(publicEmergencyNumber)}>
            {text.call.publicNumber(publicEmergencyNumber)}
          </a>
          <p className="caption">{text.call.publicNumberNote(publicEmergencyNumber)}</p>
        </>
      )}
    </>
  );
}
