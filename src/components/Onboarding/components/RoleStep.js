import { ChoiceStep } from './ChoiceStep.js';
import { RoleRadioList } from '../../ui/profile/RoleRadioList.js';

export function RoleStep(stepProps) {
  return <ChoiceStep name="role" Choices={RoleRadioList} {...stepProps} />;
}
