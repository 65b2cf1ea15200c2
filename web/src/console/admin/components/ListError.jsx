import { Alert } from '@mui/material';
import { useFormState } from 'react-hook-form';

/** Shows the error of the list `name` as a whole, such as too many entries. */
export function ListError({ name }) {
  const error = useFormState().errors[name];
  const message = error?.root?.message ?? error?.message;
  return message ? <Alert severity="error">{message}</Alert> : null;
}
