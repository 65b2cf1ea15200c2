import { TIP_CATEGORIES } from '@quadlight/common/enums.js';
import { useStore } from 'jotai';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from './FormSection.js';
import { playHaptic } from '../../../state/quiet/actions.js';
import { Chip } from '../../ui/Chip.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { CATEGORY_ICONS } from '../tipAppearances.js';

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const store = useStore();
  const { field, fieldState } = useController({ control, name: 'category' });

  function selectCategory(category) {
    playHaptic(store, 'selection');
    field.onChange(category);
  }

  const chips = TIP_CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="radio"
      icon={CATEGORY_ICONS[category]}
      label={t(`tips.categories.${category}`)}
      isChecked={field.value === category}
      onPress={() => selectCategory(category)}
    />
  ));
  return (
    <FormSection title={t('tips.category.label')} role="radiogroup" chips={chips}>
      <FieldError message={fieldState.error?.message} />
    </FormSection>
  );
}
