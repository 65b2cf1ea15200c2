import { Alert, AlertTitle, Button } from '@mui/material';
import { useNavigate } from 'react-router';

import { MAP_LAYERS } from './mapLayers.js';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { useToast } from '../../components/status/Toast.jsx';
import { formatCount } from '../../components/text/countFormat.js';

const SAMPLE_NAME_COUNT = 3;

function describeNames(features) {
  const names = [...new Set(features.map(({ name }) => name).filter(Boolean))];
  const sampleText = names.slice(0, SAMPLE_NAME_COUNT).join(' · ');
  return names.length > SAMPLE_NAME_COUNT ? `${sampleText} and more` : sampleText;
}

export function ImportSummary({ campus, mapImport: { choices, preview, submission } }) {
  const navigate = useNavigate();
  const showToast = useToast();
  const { importedCount, features, skippedFeatures } = preview.data;
  const { noun } = MAP_LAYERS[choices.layer];
  const countText = formatCount(importedCount, noun);

  function showImportedMap(result) {
    showToast(`Imported ${formatCount(result.importedCount, noun)}`);
    navigate(`/campuses/${campus.id}/map`);
  }

  return (
    <>
      <Alert severity={importedCount > 0 ? 'success' : 'info'}>
        <AlertTitle>{importedCount > 0 ? `${countText} to add` : 'Nothing new to add'}</AlertTitle>
        {describeNames(features)}
        {skippedFeatures.length > 0 && (
          <div>{skippedFeatures.length.toLocaleString('en')} skipped, listed below.</div>
        )}
      </Alert>
      <ErrorAlert error={submission.error} />
      {importedCount > 0 && (
        <Button
          variant="contained"
          loading={submission.isPending}
          onClick={() => submission.mutate(undefined, { onSuccess: showImportedMap })}>
          Import {countText}
        </Button>
      )}
    </>
  );
}
