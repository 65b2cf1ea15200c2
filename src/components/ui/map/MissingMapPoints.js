import { refreshDirectory } from '../../../state/directory/actions.js';
import { DIRECTORY_RESOURCES } from '../../../state/directory/atoms.js';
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
