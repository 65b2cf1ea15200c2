import { mdiBellRing, mdiCellphone, mdiMapMarkerPath, mdiWalk, mdiWifiOff } from '@mdi/js';
import { useActionState } from 'react';

import { Icon } from '../../ui/Icon.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { MessageLayout } from '../../ui/page/MessageLayout.jsx';
import { Notice } from '../../ui/page/Notice.jsx';

const INSTRUCTION_ICONS = { follow: mdiMapMarkerPath, keepOpen: mdiCellphone, alarm: mdiBellRing };

export function Invitation({ walk, name, onAnswer }) {
  const { invitation } = useLanguage().text;
  const [hasFailed, submitAnswer, isPending] = useActionState(
    async (_, formData) => !(await onAnswer(formData.get('answer'))),
    false
  );

  const answerForm = (
    <form className="stack" action={submitAnswer}>
      {hasFailed && !isPending && (
        <Notice icon={mdiWifiOff} title={invitation.failedTitle} body={invitation.failedBody} />
      )}
      <button className="button button-primary" name="answer" value="accept" disabled={isPending}>
        {invitation.accept}
      </button>
      <button className="button button-outlined" name="answer" value="decline" disabled={isPending}>
        {invitation.decline}
      </button>
    </form>
  );

  return (
    <MessageLayout
      icon={mdiWalk}
      title={invitation.title(name)}
      body={invitation.body(walk.campusName)}
      actions={answerForm}>
      <ul className="instructions">
        {Object.entries(INSTRUCTION_ICONS).map(([key, icon]) => (
          <li key={key}>
            <span className="disc tone-info">
              <Icon path={icon} />
            </span>
            {invitation[key]}
          </li>
        ))}
      </ul>
    </MessageLayout>
  );
}
