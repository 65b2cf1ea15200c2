import { mdiAlert, mdiCheckBold, mdiClockOutline, mdiClose, mdiLinkOff } from '@mdi/js';

import { CallPoliceLink } from './CallPoliceLink.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { MessageLayout } from '../../ui/page/MessageLayout.jsx';

const OUTCOMES = {
  arrived: { icon: mdiCheckBold, tone: 'success' },
  cancelled: { icon: mdiClose, tone: 'info', hasPoliceLink: true },
  declined: { icon: mdiClose, tone: 'info' },
  expired: { icon: mdiClockOutline, tone: 'info', hasPoliceLink: true },
  contactLost: { icon: mdiAlert, tone: 'emergency', hasPoliceLink: true },
  unknown: { icon: mdiLinkOff, tone: 'warning' },
};

export function EndedWalk({ walk: { state, isContactLost, policePhone } }) {
  const { text } = useLanguage();
  const outcome = isContactLost ? 'contactLost' : state;
  const { icon, tone, hasPoliceLink } = OUTCOMES[outcome];
  return (
    <MessageLayout
      icon={icon}
      tone={tone}
      {...text.ended[outcome]}
      actions={hasPoliceLink && <CallPoliceLink phone={policePhone} isUrgent={isContactLost} />}
    />
  );
}
