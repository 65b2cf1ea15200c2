import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip.js';
import { CampusPickerSheet } from '../../ui/profile/CampusPickerSheet.js';

export function MapControls({ campus, isListShown, onSelectCampus, onToggleList }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Chip
        icon={isListShown ? 'map' : 'format-list-bulleted'}
        label={isListShown ? t('map.map') : t('map.list')}
        onPress={onToggleList}
      />
      <Chip
        icon="swap-horizontal"
        label={campus.name}
        aria-label={t('map.switchCampus', { campusName: campus.name })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CampusPickerSheet
          title={t('map.pickerTitle')}
          campusId={campus.id}
          onSelect={onSelectCampus}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
