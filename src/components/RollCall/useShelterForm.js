import { checkInSchema } from '@quadlight/common/schemas/checkIns.js';
import { useAtomValue, useStore } from 'jotai';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { mapPointsAtom } from '../../state/directory/selectors.js';
import { proximityAtom } from '../../state/position/selectors.js';
import { submitCheckIn, updateRollCall } from '../../state/rollCalls/actions.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';
import { useAutosave } from '../ui/form/useAutosave.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';

// The form's `buildingId` until the member has chosen or confirmed one.
const SUGGESTED_BUILDING = 'suggested';
const DEFAULT_VALUES = { buildingId: SUGGESTED_BUILDING, room: '', personCount: '1' };

const formSchema = z.object({
  room: checkInSchema.shape.room,
  personCount: z.coerce.number().pipe(checkInSchema.shape.personCount),
});

/** The building, room and number of people of a sheltering answer. Only `sendDetails` sends them. */
export function useShelterForm(alertId, { answer, draft }) {
  const store = useStore();
  const form = useSchemaForm(formSchema, { defaultValues: draft ?? DEFAULT_VALUES });
  const values = useWatch({ control: form.control });
  const saveDraft = useCallback(
    (draftStore, draftValues) => updateRollCall(draftStore, alertId, { draft: { ...draftValues } }),
    [alertId]
  );
  useAutosave(form, saveDraft);

  const isSheltering = answer?.status === 'sheltering';
  const isSuggesting = values.buildingId === SUGGESTED_BUILDING;
  usePositionWatch(isSheltering && isSuggesting);
  const proximity = useAtomValue(proximityAtom);
  const shownBuildingId = isSuggesting ? proximity?.buildingId : values.buildingId;
  const building = useAtomValue(mapPointsAtom).find(({ id }) => id === shownBuildingId);
  const buildingId = building?.id ?? null;

  const hasUnsentDetails =
    isSheltering &&
    (buildingId !== (answer.buildingId ?? null) ||
      values.room.trim() !== (answer.room ?? '') ||
      Number(values.personCount) !== (answer.personCount ?? 1));

  const sendDetails = form.handleSubmit((details) => {
    Keyboard.dismiss();
    form.setValue('buildingId', buildingId);
    submitCheckIn(store, alertId, { status: 'sheltering', buildingId, ...details });
  });

  return { form, building, hasUnsentDetails, sendDetails };
}
