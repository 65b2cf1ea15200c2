import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineMapStatus } from './OfflineMapStatus.js';
import { SPACING } from '../../../styles/theme.js';
import { Chip } from '../../ui/Chip.js';
import { CampusPickerSheet } from '../../ui/profile/CampusPickerSheet.js';

export function MapControls({ campus, isListShown, onSelectCampus, onToggleList }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {!isListShown && <OfflineMapStatus campusId={campus.id} />}
      <View style={styles.row}>
        <Chip
          icon={isListShown ? 'map' : 'format-list-bulleted'}
          label={isListShown ? t('map.map') : t('map.list')}
          onPress={onToggleList}
        />
        <View style={styles.campusChip}>
          <Chip
            icon="swap-horizontal"
            label={campus.name}
            aria-label={t('map.switchCampus', { campusName: campus.name })}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, width: '100%', pointerEvents: 'box-none' },
  campusChip: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});
