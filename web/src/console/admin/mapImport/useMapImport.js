import { MAP_IMPORT_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { RequestError, sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

async function uploadMapFile(campusId, { file, layer, columns }, dryRun) {
  if (file.size > MAP_IMPORT_MAX_SIZE_BYTES) {
    throw new RequestError(413, { code: 'too_large', message: `file has ${file.size} bytes` });
  }
  const body = new FormData();
  body.set('layer', layer);
  body.set('dryRun', dryRun);
  body.set('columns', JSON.stringify(columns));
  body.set('file', file);
  const path = `/staff/campuses/${campusId}/map-imports`;
  return sendRequest(path, { method: 'POST', body, timeoutMs: UPLOAD_TIMEOUT_MS });
}

/**
 * Holds the `choices` (`{file, layer, columns}`) of an import, and previews each complete set of
 * them. `columns` is `{available, used}`, and keeps its value while a preview reloads.
 */
export function useMapImport(campusId) {
  const [choices, setChoices] = useState({ file: null, layer: '', columns: {} });
  const [fileColumns, setFileColumns] = useState(null);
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
        onSettled: (result, error) => setFileColumns((result ?? error.body)?.columns),
      });
    }
  }

  function changeFile(file) {
    setFileColumns(null);
    changeChoices({ file, columns: {} });
  }

  return {
    choices,
    columns: fileColumns && { ...fileColumns, used: { ...fileColumns.used, ...choices.columns } },
    previewMutation,
    importMutation,
    changeFile,
    changeLayer: (layer) => changeChoices({ layer }),
    changeColumns: (changes) => changeChoices({ columns: { ...choices.columns, ...changes } }),
    retryPreview: () => changeChoices({}),
  };
}
