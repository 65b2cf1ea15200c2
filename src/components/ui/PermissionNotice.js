import { Notice } from './Notice.js';
import { usePermissionFix } from '../hooks/usePermissionFix.js';

/** A warning whose button fixes the permission `name`. */
export function PermissionNotice({ name, ...noticeProps }) {
  return <Notice tone="warning" actions={[usePermissionFix(name)]} {...noticeProps} />;
}
