import { mdiCrosshairsQuestion } from '@mdi/js';
import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { LOW_ACCURACY_THRESHOLD_M } from '@quadlight/common/geometry.js';

import { Notice } from './Notice.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { PositionSummary } from '../../ui/page/PositionSummary.jsx';

export function WalkerPosition({ walk, caption }) {
  const { text } = useLanguage();
  const position = walk.points[walk.points.length - 1];
  if (!position) {
    return <Notice icon={mdiCrosshairsQuestion} tone="info" title={text.walk.noPosition} />;
  }
  const note =
    position.accuracyM > LOW_ACCURACY_THRESHOLD_M &&
    text.walk.lowAccuracy(formatDistance(position.accuracyM, navigator.language));
  return (
    <PositionSummary caption={caption} position={position} proximity={walk.proximity} note={note} />
  );
}
