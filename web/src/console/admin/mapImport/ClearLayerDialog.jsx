import { Typography } from '@mui/material';
import * as z from 'zod';

import { MAP_LAYERS } from './mapLayers.js';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';

const formSchema = z.object({ layer: z.enum(Object.keys(MAP_LAYERS)) });

export function ClearLayerDialog({ campus, onClose }) {
  const clearing = useApiMutation(
    ({ layer }) =>
      sendRequest(`/staff/campuses/${campus.id}/map-layers/${layer}`, { method: 'DELETE' }),
    { refreshPaths: ['/mappoints'], successMessage: 'Layer cleared' }
  );

  return (
    <FormDialog
      title="Clear a layer"
      schema={formSchema}
      defaultValues={{ layer: '' }}
      submitLabel="Clear layer"
      submitColor="error"
      onSubmit={clearing.mutateAsync}
      onClose={onClose}>
      <Typography>
        This deletes everything of one kind from {campus.name}, including points added by hand. Use
        it before you import a corrected file.
      </Typography>
      <FormTextField name="layer" label="Layer" options={listOptions(MAP_LAYERS)} />
    </FormDialog>
  );
}
