import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { watcherNameAtom } from '../../state/walks/selectors.js';

/** Returns the `{title, message}` at `walk.<textName>`, with the watcher's name filled in. */
export function useWalkText(textName, values) {
  const { t } = useTranslation();
  const watcherName = useAtomValue(watcherNameAtom);
  return {
    title: t(`walk.${textName}.title`, { watcherName, ...values }),
    message: t(`walk.${textName}.message`, { watcherName, ...values }),
  };
}
