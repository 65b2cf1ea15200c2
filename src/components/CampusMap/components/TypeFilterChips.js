import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip.js';
import { MAP_POINT_APPEARANCES } from '../../ui/map/mapPointTypes.js';

export function TypeFilterChips({ types, onChange }) {
  const { t } = useTranslation();

  function toggleType(type) {
    onChange(types.includes(type) ? types.filter((other) => other !== type) : [...types, type]);
  }

  return Object.entries(MAP_POINT_APPEARANCES).map(([type, appearance]) => (
    <Chip
      key={type}
      label={t(`map.filters.${type}`)}
      isChecked={types.includes(type)}
      onPress={() => toggleType(type)}
      {...appearance}
    />
  ));
}
