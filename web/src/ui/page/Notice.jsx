import { Icon } from '../Icon.jsx';

/** Only `title` is announced, so a `body` that counts minutes does not interrupt a screen reader. */
export function Notice({ icon, tone = 'warning', title, body }) {
  return (
    <div className={`notice tone-${tone}`}>
      <Icon path={icon} />
      <div>
        <strong role="alert">{title}</strong>
        {body && <p>{body}</p>}
      </div>
    </div>
  );
}
