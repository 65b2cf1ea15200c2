import { useApiMutation } from './useApiMutation.js';
import { sendRequest } from '../../ui/request.js';

/** Returns the mutation of `POST <listPath>/<id>/<action>`, whose variable is the request body. */
export function useRecordAction({ listPath, id, action, ...mutationOptions }) {
  return useApiMutation(
    (body = {}) => sendRequest(`${listPath}/${id}/${action}`, { method: 'POST', body }),
    { refreshPaths: [listPath], ...mutationOptions }
  );
}
