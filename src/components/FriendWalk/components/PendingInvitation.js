import { MINUTE_MS } from '@quadlight/common/time.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { CancelWalkButton } from './CancelWalkButton.js';
import { LinkButtons } from './LinkButtons.js';
import { walkAtom } from '../../../state/walks/atoms.js';
import { getInvitationRemainingMs } from '../../../state/walks/rules.js';
import { TimerOfferButton } from '../../SafetyTimer/TimerOfferButton.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNow } from '../../hooks/useNow.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { CHANNEL_ICONS } from '../../ui/recipients/channels.js';
import { PHASE_APPEARANCES } from '../appearances.js';
import { useIsDue } from '../useIsDue.js';
import { useWalkText } from '../useWalkText.js';

export function PendingInvitation() {
  const { t } = useTranslation();
  const walk = useAtomValue(walkAtom);
  // Offline, the server cannot report the expiry.
  const hasTimedOut = useIsDue(getInvitationRemainingMs);
  const text = useWalkText(hasTimedOut ? 'invitationTimedOut' : 'invited');
  const minuteCount = Math.max(1, Math.round(getInvitationRemainingMs(walk, useNow()) / MINUTE_MS));
  useAnnouncement(text.title);

  return (
    <Screen title={t('walk.title')}>
      <ConnectionNotice message={t('walk.invited.offline')} />
      <EmptyState {...PHASE_APPEARANCES[hasTimedOut ? 'expired' : 'invited']} {...text} />
      {!hasTimedOut && (
        <>
          <ListRow
            icon={CHANNEL_ICONS[walk.channel]}
            isTonal
            title={walk.watcherValue}
            description={t('walk.invited.expiry', { minuteCount })}
          />
          <LinkButtons />
        </>
      )}
      <TimerOfferButton />
      <CancelWalkButton variant="text" label={t('walk.cancel.action')} />
    </Screen>
  );
}
