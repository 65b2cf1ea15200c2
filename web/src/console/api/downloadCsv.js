import { createUrl } from './queryClient.js';
import { RequestError } from '../../ui/request.js';

// Uses fetch, because an `<a download>` link would save an error response as the CSV file.
export async function downloadCsv(queryKey, fileNameParts) {
  const response = await fetch(createUrl(queryKey));
  if (!response.ok) {
    throw new RequestError(response.status, await response.json());
  }
  const href = URL.createObjectURL(await response.blob());
  const download = `${fileNameParts.filter(Boolean).join('_')}.csv`;
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
}
