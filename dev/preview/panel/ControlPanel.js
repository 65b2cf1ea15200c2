import { ActivitySection } from './ActivitySection.js';
import { Checkbox } from './Checkbox.js';
import { PositionSection } from './PositionSection.js';
import { erasePhone } from '../browserStore.js';
import './panel.css';

const LANGUAGE_LABELS = { 'en-US': 'English', 'en-CA': 'English (metric)', 'es-US': 'Español' };

const STATUS_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

// `limit` is the `[detailName, label]` of a partial grant, such as approximate location.
const PERMISSIONS = [
  { name: 'notifications', label: 'Notifications', limit: ['isEmergencyMuted', 'Muted'] },
  { name: 'location', label: 'Location', limit: ['isApproximate', 'Approximate'] },
  { name: 'backgroundLocation', label: 'Background location' },
  { name: 'camera', label: 'Camera' },
  { name: 'contacts', label: 'Contacts' },
];

function SelectField({ label, value, labelsByValue, onChange }) {
  return (
    <label className="field">
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value)}>
        {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function PhoneSection({ phoneId, services: { appState, locale, network }, onRestart }) {
  function handleLanguageChange(languageTag) {
    locale.setLanguageTags([languageTag]);
    onRestart();
  }

  function handleReset() {
    erasePhone(phoneId);
    location.reload();
  }

  return (
    <section>
      <div className="controls">
        <Checkbox label="Online" isChecked={network.isOnline()} onChange={network.setOnline} />
        <Checkbox
          label="App on screen"
          isChecked={appState.isForeground()}
          onChange={appState.setForeground}
        />
      </div>
      <div className="controls">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={handleReset}>Reset phone</button>
      </div>
      <SelectField
        label="Phone language"
        value={locale.getLanguageTags()[0]}
        labelsByValue={LANGUAGE_LABELS}
        onChange={handleLanguageChange}
      />
    </section>
  );
}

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

function PermissionsSection({ services }) {
  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSIONS.map((permission) => (
        <PermissionField key={permission.name} services={services} {...permission} />
      ))}
    </section>
  );
}

export function ControlPanel({ phoneId, services, onRestart }) {
  return (
    <>
      <h1>Phone {phoneId}</h1>
      <p>
        The real app and server, with simulated hardware.{'\n'}
        Open the{' '}
        <a href={`${services.config.serverUrl}/console`} target="_blank" rel="noreferrer">
          staff console
        </a>{' '}
        or{' '}
        <a href={`/?phone=${phoneId + 1}`} target="_blank" rel="noreferrer">
          another phone
        </a>
        .
      </p>
      <PhoneSection phoneId={phoneId} services={services} onRestart={onRestart} />
      <PositionSection services={services} />
      <PermissionsSection services={services} />
      <ActivitySection services={services} />
    </>
  );
}
