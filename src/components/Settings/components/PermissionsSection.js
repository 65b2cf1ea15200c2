import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsRow } from './SettingsRow.js';
import { SettingsSection } from './SettingsSection.js';
import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { usePermissionFix } from '../../hooks/usePermissionFix.js';
import { useServices } from '../../hooks/useServices.js';
import { Badge } from '../../ui/Badge.js';
import { Text } from '../../ui/Text.js';

const BADGES = {
  granted: { tone: 'success', icon: 'check' },
  undetermined: { tone: 'neutral', icon: 'minus' },
  denied: { tone: 'warning', icon: 'close' },
  muted: { tone: 'warning', icon: 'alert' },
  approximate: { tone: 'warning', icon: 'alert' },
};

function getShownStatus({ status, isEmergencyMuted, isApproximate }) {
  if (isEmergencyMuted) {
    return 'muted';
  }
  return isApproximate ? 'approximate' : status;
}

function PermissionRow({ name, icon, fixName = name }) {
  const { t } = useTranslation();
  const status = getShownStatus(useAtomValue(permissionsAtom)[name]);
  const permissionFix = usePermissionFix(fixName);

  return (
    <SettingsRow
      icon={icon}
      title={t(`settings.permissions.${name}.title`)}
      description={t(`settings.permissions.${name}.purpose`)}
      onPress={permissionFix.onPress}>
      <View style={styles.status}>
        <Badge label={t(`settings.permissions.statuses.${status}`)} {...BADGES[status]} />
        {status !== 'granted' && (
          <Text variant="labelMedium" color="info">
            {permissionFix.label}
          </Text>
        )}
      </View>
    </SettingsRow>
  );
}

export function PermissionsSection() {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);

  return (
    <SettingsSection title={t('settings.permissions.title')}>
      <PermissionRow name="notifications" icon="bell" />
      <PermissionRow name="location" icon="map-marker" />
      <PermissionRow
        name="backgroundLocation"
        icon="map-marker-path"
        // The system grants background location only after foreground location.
        fixName={isLocationGranted ? 'backgroundLocation' : 'location'}
      />
      <PermissionRow name="camera" icon="camera" />
      {/* The iOS contact picker needs no permission. */}
      {platform === 'android' && <PermissionRow name="contacts" icon="contacts" />}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
