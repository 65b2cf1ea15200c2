import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatCoordinates, getDistanceM } from '@quadlight/common/geometry.js';
import { MAP_IMPORT_MAX_DISTANCE_M } from '@quadlight/common/limits.js';
import { mapPointSchema } from '@quadlight/common/schemas/directory.js';

import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { CoordinatesField, coordinatesSchema } from '../components/CoordinatesField.jsx';

function createFormSchema(campus) {
  const limitText = formatDistance(MAP_IMPORT_MAX_DISTANCE_M, navigator.language);
  return mapPointSchema.pick({ name: true, type: true, notes: true }).extend({
    position: coordinatesSchema.refine(
      (position) => !position || getDistanceM(position, campus) <= MAP_IMPORT_MAX_DISTANCE_M,
      `This is over ${limitText} from the campus. Check the order and the minus signs.`
    ),
  });
}

/** A `mapPoint` without `id` is a new one, and may already have `lat` and `lng`. */
export function MapPointDialog({ campus, mapPoint, onSaved, onClose }) {
  const { id, name = '', type = '', notes } = mapPoint;
  const positionText = 'lat' in mapPoint ? formatCoordinates(mapPoint) : '';
  const saveMapPoint = useSaveRecord({
    path: '/staff/mappoints',
    record: mapPoint,
    refreshPaths: ['/mappoints'],
    successMessage: 'Point saved',
  });

  async function submitValues({ position, ...values }) {
    // `positionText` is rounded, so sending an unedited `position` would move the point.
    const isMoved = !id || formatCoordinates(position) !== positionText;
    const savedPoint = await saveMapPoint({
      ...values,
      campusId: campus.id,
      ...(isMoved && position),
    });
    onSaved(savedPoint.id);
  }

  return (
    <FormDialog
      title={id ? 'Edit point' : 'Add a point'}
      schema={createFormSchema(campus)}
      defaultValues={{ name, type, notes: notes ?? '', position: positionText }}
      onSubmit={submitValues}
      onClose={onClose}>
      <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
      <FormChoices name="type" label="Type" choices={MAP_POINT_STYLES} />
      <FormTextField
        name="notes"
        label="Notes (optional)"
        multiline
        maxRows={6}
        helperText="Tells everyone how to find it, such as “First floor, beside the front desk”."
      />
      <CoordinatesField label="Coordinates" />
    </FormDialog>
  );
}
