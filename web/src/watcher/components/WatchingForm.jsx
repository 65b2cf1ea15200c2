import { mdiWifiOff } from '@mdi/js';
import { useActionState } from 'react';

import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { Notice } from '../../ui/page/Notice.jsx';

/** Lets the watcher leave the walk or, if `hasLeft`, return to it. */
export function WatchingForm({ hasLeft, onSave }) {
  const { invitation, watching } = useLanguage().text;
  const [hasFailed, submitChange, isPending] = useActionState(
    async () => !(await onSave(!hasLeft)),
    false
  );

  return (
    <form className="stack" action={submitChange}>
      {hasFailed && !isPending && (
        <Notice icon={mdiWifiOff} title={invitation.failedTitle} body={invitation.failedBody} />
      )}
      <button
        className={`button ${hasLeft ? 'button-primary' : 'button-text'}`}
        disabled={isPending}>
        {hasLeft ? watching.resume : watching.leave}
      </button>
    </form>
  );
}
