import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { campusesAtom } from '../../../state/directory/selectors.js';
import { RadioList } from '../RadioList.js';

export function CampusRadioList(radioListProps) {
  const { t } = useTranslation();
  const campuses = useAtomValue(campusesAtom);
  const options = campuses.map(({ id, name }) => ({ value: id, title: name, icon: 'town-hall' }));
  return <RadioList label={t('profile.campus')} options={options} {...radioListProps} />;
}
