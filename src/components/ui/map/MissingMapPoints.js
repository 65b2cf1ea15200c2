import { refreshDirectory } from '../../../state/actions/directory.js';
import { DIRECTORY_RESOURCES } from '../../../state/atoms/directory.js';
import { MissingContent } from '../MissingContent.js';

export function MissingMapPoints() {
  return (
    <MissingContent
      statusAtom={DIRECTORY_RESOURCES.mappoints.statusAtom}
      syncAction={refreshDirectory}
      textKey="map.missingPoints"
      icon="map-marker-question"
    />
  );
}
