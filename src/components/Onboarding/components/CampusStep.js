import { useAtomValue } from 'jotai';

import { ChoiceStep } from './ChoiceStep.js';
import { refreshDirectory } from '../../../state/directory/actions.js';
import { DIRECTORY_RESOURCES } from '../../../state/directory/atoms.js';
import { campusesAtom } from '../../../state/directory/selectors.js';
import { MissingContent } from '../../ui/MissingContent.js';
import { Screen } from '../../ui/Screen.js';
import { CampusRadioList } from '../../ui/profile/CampusRadioList.js';

export function CampusStep(stepProps) {
  const hasCampuses = useAtomValue(campusesAtom).length > 0;

  if (hasCampuses) {
    return <ChoiceStep name="campusId" Choices={CampusRadioList} {...stepProps} />;
  }
  return (
    <Screen header={stepProps.header}>
      <MissingContent
        statusAtom={DIRECTORY_RESOURCES.campuses.statusAtom}
        syncAction={refreshDirectory}
        textKey="onboarding.missingCampuses"
        icon="town-hall"
      />
    </Screen>
  );
}
