import { getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { INVITATION_TIMEOUT_MS } from '@quadlight/common/walks.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { CancelWalkButton } from './CancelWalkButton.js';
import { LinkButtons } from './LinkButtons.js';
import { walkAtom } from '../../../state/walks/atoms.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNow } from '../../hooks/useNow.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { CHANNEL_ICONS } from '../../ui/recipients/channels.js';
import { PHASE_APPEARANCES } from '../appearances.js';
import { useWalkText } from '../useWalkText.js';

function getRemainingMinutes(walk, nowMs) {
  const elapsedMs = getServerTimeAgeMs(walk.createdAt, nowMs, walk.clockOffsetMs);
  return Math.max(1, Math.round((INVITATION_TIMEOUT_MS - elapsedMs) / MINUTE_MS));
}

export function PendingInvitation() {
  const { t } = useTranslation();
  const walk = useAtomValue(walkAtom);
  const text = useWalkText('invited');
  const minuteCount = getRemainingMinutes(walk, useNow());
  useAnnouncement(text.title);

  return (
    <Screen title={t('walk.title')}>
      <ConnectionNotice message={t('walk.invited.offline')} />
      <EmptyState {...PHASE_APPEARANCES.invited} {...text} />
      <ListRow
        icon={CHANNEL_ICONS[walk.channel]}
        isTonal
        title={walk.watcherValue}
        description={t('walk.invited.expiry', { minuteCount })}
      />
      <LinkButtons />
      <CancelWalkButton variant="text" label={t('walk.cancel.action')} />
    </Screen>
  );
}
