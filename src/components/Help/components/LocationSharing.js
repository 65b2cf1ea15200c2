import { MINUTE_MS } from '@quadlight/common/time.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { StatusLine } from './StatusLine.js';
import { extendHelpTracking } from '../../../state/help/actions.js';
import { getServerAgeMs } from '../../../state/help/rules.js';
import { helpTrackAtom, isHelpContactLostAtom } from '../../../state/help/selectors.js';
import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { trackingProblemAtom } from '../../../state/tracking/selectors.js';
import { formatAge, formatTime } from '../../../text/timeFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { Notice } from '../../ui/Notice.js';

const EXTENSION_OFFER_MS = 10 * MINUTE_MS;
const LIVE_POSITION_MAX_AGE_MS = MINUTE_MS;

/** Returns the "live" text only if tracking is uninterrupted and `record.positionAt` is recent. */
function describeSharing({ record, isInterrupted, now, time }, t) {
  if (!record?.positionAt) {
    return t('help.location.missing');
  }
  const ageMs = getServerAgeMs(record, record.positionAt, now);
  return isInterrupted || ageMs > LIVE_POSITION_MAX_AGE_MS
    ? t('help.location.old', { age: formatAge(now - ageMs, now, t) })
    : t('help.location.live', { time });
}

export function LocationSharing({ record }) {
  const { t } = useTranslation();
  const store = useStore();
  const now = useNow();
  const track = useAtomValue(helpTrackAtom);
  const isDenied = !useAtomValue(isLocationGrantedAtom);
  const isTrackerIdle = ['disabled', 'failed'].includes(useAtomValue(trackingProblemAtom));
  const isInterrupted = useAtomValue(isHelpContactLostAtom) || isTrackerIdle;
  const endMs = track ? track.endMs - track.clockOffsetMs : now;
  const time = formatTime(endMs, useAtomValue(localeAtom));
  const hasEnded = endMs <= now;
  const message = describeSharing({ record, isInterrupted, now, time }, t);

  return (
    <>
      {!isDenied && endMs - now <= EXTENSION_OFFER_MS && (
        <Notice
          tone="warning"
          icon="map-marker-alert"
          title={hasEnded ? t('help.location.ended') : t('help.location.ending', { time })}
          actions={[{ label: t('help.location.extend'), onPress: () => extendHelpTracking(store) }]}
        />
      )}
      {!isDenied && !hasEnded && <StatusLine icon="map-marker" message={message} />}
    </>
  );
}
