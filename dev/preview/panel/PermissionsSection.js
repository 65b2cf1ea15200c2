import { SelectField } from './SelectField.js';

const STATUS_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

// `limit` is the detail of a permission that is granted only in part.
const PERMISSIONS = [
  { name: 'notifications', label: 'Notifications', limit: ['isEmergencyMuted', 'Muted'] },
  { name: 'location', label: 'Location', limit: ['isApproximate', 'Approximate'] },
  { name: 'backgroundLocation', label: 'Background location' },
  { name: 'camera', label: 'Camera' },
  { name: 'contacts', label: 'Contacts' },
];

function PermissionField({ services: { appState, permissions }, name, label, limit = [] }) {
  const [detailName, limitLabel] = limit;
  const permission = permissions.readPermission(name);

  // A user changes a permission in the system settings, and then returns to the app.
  function handleChange(value) {
    appState.setForeground(false);
    if (value === 'limited') {
      permissions.setPermission(name, 'granted', { [detailName]: true });
    } else {
      permissions.setPermission(name, value);
    }
    appState.setForeground(true);
  }

  return (
    <SelectField
      label={label}
      value={permission[detailName] ? 'limited' : permission.status}
      labelsByValue={detailName ? { ...STATUS_LABELS, limited: limitLabel } : STATUS_LABELS}
      onChange={handleChange}
    />
  );
}

export function PermissionsSection({ services }) {
  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSIONS.map((permission) => (
        <PermissionField key={permission.name} services={services} {...permission} />
      ))}
    </section>
  );
}
