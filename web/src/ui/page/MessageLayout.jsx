import { PageBar } from './PageBar.jsx';
import { Icon } from '../Icon.jsx';

/** A page without a map. `tone` is 'info', 'success', 'warning' or 'emergency'. */
export function MessageLayout({ icon, tone = 'info', title, body, actions, children }) {
  return (
    <div className="message-layout">
      <title>{`${title} · Quadlight`}</title>
      <PageBar />
      <main>
        <div className="message-content">
          <span className={`disc disc-large tone-${tone}`}>
            <Icon path={icon} size={48} />
          </span>
          <div role="status">
            <h1>{title}</h1>
            {body && <p>{body}</p>}
          </div>
          {children}
        </div>
        {actions && <div className="stack message-actions">{actions}</div>}
      </main>
    </div>
  );
}
