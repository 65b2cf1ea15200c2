import { mdiCrosshairsGps, mdiOpenInNew } from '@mdi/js';
import { Alert, Button, Stack } from '@mui/material';
import { parseCoordinates } from '@quadlight/common/coordinates.js';
import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatCoordinates } from '@quadlight/common/geometry.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useMutation } from '@tanstack/react-query';
import { useFormContext, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { getMapsUrl } from '../../../ui/mapsUrl.js';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Icon } from '../../components/icons/Icon.jsx';

const GEOLOCATION_OPTIONS = { enableHighAccuracy: true, timeout: 15 * SECOND_MS };
const HELP_TEXT =
  'Right-click the place in any online map and copy its coordinates, or paste the map’s link.';

/** Parses the text of a CoordinatesField to `{lat, lng}`. */
export const coordinatesSchema = z
  .string()
  .transform(parseCoordinates)
  .refine(
    Boolean,
    'Enter the latitude and then the longitude, such as 38.6488, -121.3472. A short link has no coordinates.'
  );

async function getBrowserPosition() {
  const { coords } = await new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, GEOLOCATION_OPTIONS);
  });
  const text = formatCoordinates({ lat: coords.latitude, lng: coords.longitude });
  return { text, accuracyM: coords.accuracy };
}

// Names each hemisphere, so that the admin notices a missing minus sign in `lat` or `lng`.
function describePosition({ lat, lng }) {
  const latitudeText = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'south' : 'north'}`;
  return `Read as ${latitudeText}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'west' : 'east'}.`;
}

/** The field `position` of the surrounding Form. */
export function CoordinatesField({ label }) {
  const { setValue } = useFormContext();
  const positionText = useWatch({ name: 'position' });
  const position = parseCoordinates(positionText);
  const geolocationMutation = useMutation({
    mutationFn: getBrowserPosition,
    onSuccess: ({ text }) =>
      setValue('position', text, { shouldDirty: true, shouldValidate: true }),
  });

  return (
    <Stack spacing={0.5}>
      <FormTextField
        name="position"
        label={label}
        autoComplete="off"
        helperText={position ? describePosition(position) : HELP_TEXT}
      />
      <Stack direction="row" sx={{ flexWrap: 'wrap' }}>
        <Button
          size="small"
          startIcon={<Icon path={mdiCrosshairsGps} />}
          loading={geolocationMutation.isPending}
          onClick={() => geolocationMutation.mutate()}>
          Use my location
        </Button>
        {position && (
          <Button
            size="small"
            startIcon={<Icon path={mdiOpenInNew} />}
            href={getMapsUrl(position)}
            target="_blank"
            rel="noreferrer">
            Check in maps
          </Button>
        )}
      </Stack>
      {geolocationMutation.isError && (
        <Alert severity="warning">
          The browser gave no location. Paste the coordinates instead.
        </Alert>
      )}
      {geolocationMutation.data?.text === positionText && (
        <Alert severity="info">
          Your browser’s location may be off by{' '}
          {formatDistance(geolocationMutation.data.accuracyM, navigator.language)}.
        </Alert>
      )}
    </Stack>
  );
}
