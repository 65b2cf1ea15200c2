import { ActivitySection } from './ActivitySection.js';
import { PermissionsSection } from './PermissionsSection.js';
import { PhoneSection } from './PhoneSection.js';
import { PositionSection } from './PositionSection.js';
import './panel.css';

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
