import { mdiMapMarker } from '@mdi/js';
import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatCoordinates, isCoarseFix } from '@quadlight/common/geometry.js';
import { describeProximity } from '@quadlight/common/proximity.js';

import { useLanguage } from './LanguageProvider.jsx';
import { Icon } from '../Icon.jsx';

/** A position in words, when `proximity` is known, and as coordinates. */
export function PositionSummary({ caption, position, proximity }) {
  const { language, text } = useLanguage();
  return (
    <div className="notice tone-info">
      <Icon path={mdiMapMarker} />
      <div>
        {caption && <p className="caption">{caption}</p>}
        {proximity && (
          <strong>
            {describeProximity(proximity, { language, distanceLocale: navigator.language })}
          </strong>
        )}
        <p>
          {text.coordinates}: <span className="coordinates">{formatCoordinates(position)}</span>
        </p>
        {isCoarseFix(position) && (
          <p className="caption">
            {text.lowAccuracy(formatDistance(position.accuracyM, navigator.language))}
          </p>
        )}
      </div>
    </div>
  );
}
