import { Alert, Button } from '@mui/material';
import { Link } from 'react-router';

import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';

// Unlike other API errors, these have a message that is written for the admin.
const REFUSAL_CODES = [
  'unreadable_file',
  'missing_columns',
  'unknown_column',
  'swapped_axes',
  'projected_coordinates',
  'no_nearby_features',
  'no_features',
  'too_many_features',
  'unsupported_file',
];

export function ImportRefusal({ campus, mapImport }) {
  const {
    preview: { error },
    columns,
    changeColumns,
    retryPreview,
  } = mapImport;
  const { lat, lng } = columns?.used ?? {};

  if (error.status === 413 && error.code !== 'too_many_features') {
    return (
      <Alert severity="error">This file is too large. Split it into files of under 20 MB.</Alert>
    );
  }
  if (!REFUSAL_CODES.includes(error.code)) {
    return <ErrorAlert error={error} onRetry={retryPreview} />;
  }
  return (
    <>
      <Alert severity="error">{error.message}</Alert>
      {error.code === 'swapped_axes' && lat && (
        <Button variant="contained" onClick={() => changeColumns({ lat: lng, lng: lat })}>
          Swap the two columns
        </Button>
      )}
      {error.code === 'no_nearby_features' && (
        <Button variant="outlined" component={Link} to={`/campuses/${campus.id}/details`}>
          Check the campus’s coordinates
        </Button>
      )}
    </>
  );
}
