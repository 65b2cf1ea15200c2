import { Button } from '@mui/material';

import { useRecordAction } from '../../api/useRecordAction.js';

/** Posts `action` to the record `id` under `listPath`, with no confirmation. */
export function ActionButton({ listPath, id, action, body, ...buttonProps }) {
  const mutation = useRecordAction({ listPath, id, action, hasErrorToast: true });
  return (
    <Button loading={mutation.isPending} onClick={() => mutation.mutate(body)} {...buttonProps} />
  );
}
