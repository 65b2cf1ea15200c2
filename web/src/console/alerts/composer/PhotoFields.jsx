import { mdiImagePlus } from '@mdi/js';
import { Box, Button, Stack } from '@mui/material';
import { PHOTO_ALT_TEXT_MAX_LENGTH } from '@quadlight/common/limits.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { setFormValues } from '../../components/forms/setFormValues.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { AlertPhoto } from '../AlertPhoto.jsx';
import { FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';

export const PHOTO_UPLOAD_KEY = ['/staff/alert-photos'];

function uploadPhoto(file) {
  const body = new FormData();
  body.append('photo', file);
  return sendRequest('/staff/alert-photos', { method: 'POST', body, timeoutMs: MINUTE_MS });
}

function PhotoPicker({ onUploaded }) {
  const inputRef = useRef(null);
  const mutation = useMutation({
    mutationKey: PHOTO_UPLOAD_KEY,
    mutationFn: uploadPhoto,
    onSuccess: onUploaded,
  });

  function handleChange({ target }) {
    const [file] = target.files;
    // Without this reset, choosing the same file after a failure fires no change event.
    target.value = '';
    if (file) {
      mutation.mutate(file);
    }
  }

  return (
    <Stack spacing={1} sx={{ alignItems: 'start' }}>
      <Button
        variant="outlined"
        startIcon={<Icon path={mdiImagePlus} />}
        loading={mutation.isPending}
        onClick={() => inputRef.current.click()}>
        Add a photo
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp,image/gif,image/avif"
        aria-label="Photo file"
        onChange={handleChange}
      />
      <ErrorAlert error={mutation.error} />
    </Stack>
  );
}

export function PhotoFields() {
  const form = useFormContext();
  const [photoId, photoAltText] = useWatch({ name: ['photoId', 'photoAltText'] });
  const changePhoto = (id) => setFormValues(form, { photoId: id, photoAltText: '' });

  if (!photoId) {
    return <PhotoPicker onUploaded={({ id }) => changePhoto(id)} />;
  }
  return (
    <Box sx={FIELD_COLUMNS_STYLE}>
      <div>
        <AlertPhoto alert={{ photoId, photoAltText }} />
        <Button size="small" onClick={() => changePhoto(null)}>
          Remove photo
        </Button>
      </div>
      <FormTextField
        name="photoAltText"
        label="Photo description"
        helperText="For people who cannot see the photo."
        maxLength={PHOTO_ALT_TEXT_MAX_LENGTH}
        multiline
        minRows={2}
      />
    </Box>
  );
}
