import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Notice } from '../../ui/Notice.js';
import { useWalkText } from '../useWalkText.js';

/** A warning with the texts at `walk.<textName>`, which screen readers speak when it appears. */
export function WalkNotice({ textName, values, ...noticeProps }) {
  const text = useWalkText(textName, values);
  useAnnouncement(text.title);
  return <Notice tone="warning" {...text} {...noticeProps} />;
}
