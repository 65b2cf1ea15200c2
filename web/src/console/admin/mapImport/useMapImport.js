import { MAP_IMPORT_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { RequestError, sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

async function uploadMapFile(campusId, { file, layer, columns, filter }, dryRun) {
  if (file.size > MAP_IMPORT_MAX_SIZE_BYTES) {
    throw new RequestError(413, { code: 'too_large', message: `file has ${file.size} bytes` });
  }
  const body = new FormData();
  body.set('layer', layer);
  body.set('dryRun', dryRun);
  body.set('columns', JSON.stringify(columns));
  body.set('filter', JSON.stringify(filter));
  body.set('file', file);
  const path = `/staff/campuses/${campusId}/map-imports`;
  return sendRequest(path, { method: 'POST', body, timeoutMs: UPLOAD_TIMEOUT_MS });
}

/**
 * Holds the `choices` (`{file, layer, columns, filter}`) of an import, and previews each complete set
 * of them. `columns` and `filter` are `{available, used}`, and keep their values while a preview reloads.
 */
export function useMapImport(campusId) {
  const [choices, setChoices] = useState({ file: null, layer: '', columns: {}, filter: 'auto' });
  const [fileColumns, setFileColumns] = useState(null);
  const [fileFilter, setFileFilter] = useState(null);
  const previewMutation = useMutation({
    mutationFn: (values) => uploadMapFile(campusId, values, true),
  });
  const importMutation = useApiMutation(() => uploadMapFile(campusId, choices, false), {
    refreshPaths: ['/mappoints'],
  });

  function changeChoices(changes) {
    const nextChoices = { ...choices, ...changes };
    setChoices(nextChoices);
    importMutation.reset();
    if (nextChoices.file && nextChoices.layer) {
      previewMutation.mutate(nextChoices, {
        onSettled(result, error) {
          const responseBody = result ?? error.body;
          setFileColumns(responseBody?.columns);
          setFileFilter(responseBody?.filter);
        },
      });
    }
  }

  function changeFile(file) {
    setFileColumns(null);
    setFileFilter(null);
    changeChoices({ file, columns: {}, filter: 'auto' });
  }

  return {
    choices,
    columns: fileColumns && { ...fileColumns, used: { ...fileColumns.used, ...choices.columns } },
    filter:
      fileFilter && choices.filter !== 'auto'
        ? { ...fileFilter, used: choices.filter }
        : fileFilter,
    previewMutation,
    importMutation,
    changeFile,
    changeLayer: (layer) => changeChoices({ layer, filter: 'auto' }),
    changeFilter: (filter) => changeChoices({ filter }),
    changeColumns: (changes) => changeChoices({ columns: { ...choices.columns, ...changes } }),
    retryPreview: () => changeChoices({}),
  };
}
