import { Autocomplete, Button, ListItemText, Stack, TextField, Typography } from '@mui/material';
import { createSearchIndex, searchMapPoints } from '@quadlight/common/mapSearch.js';
import { useMemo } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { isTargetBuilding } from './derivedValues.js';
import { getPlaceholderValue } from './textValues.js';
import { useAlertValues, useBuildings } from './useAlertValues.js';
import { useCampusName } from '../../api/directory.js';

const MAX_OPTION_COUNT = 100;

function describeBuilding(text, values) {
  if (!text.trim()) {
    return null;
  }
  if (!values.building) {
    return 'Choose a building from the list to show it on the map.';
  }
  return isTargetBuilding(values.building, values)
    ? 'Phones show it on the map.'
    : 'This building’s campus will not get the alert.';
}

/** Only offers the building: an alert that names it could lead an attacker to the sender. */
function SenderBuildingOffer({ building, onSelect }) {
  return (
    <Stack spacing={0.5} sx={{ alignItems: 'start' }}>
      <Button size="small" variant="outlined" onClick={() => onSelect(building)}>
        {building.name}, where the sender is
      </Button>
      <Typography variant="body2" color="textSecondary">
        The sender may be hiding there. Name it only if the danger is there too.
      </Typography>
    </Stack>
  );
}

/** The value of {{building}}: any text, or a building of the chosen campuses, which sets `buildingId`. */
export function BuildingField({ inputRef, errorMessage }) {
  const { setValue, trigger } = useFormContext();
  const { isSubmitted } = useFormState();
  const values = useAlertValues();
  const buildings = useBuildings();
  const getCampusName = useCampusName();
  const searchIndex = useMemo(() => createSearchIndex(buildings), [buildings]);
  const { en, es } = values.placeholderValues;
  const text = getPlaceholderValue(en, 'building');
  const senderBuilding = buildings.find(({ id }) => id === values.senderBuildingId);
  const isTextSelected = values.buildingId && text === values.building?.name;
  const options = searchMapPoints(searchIndex, isTextSelected ? '' : text)
    .filter((building) => isTargetBuilding(building, values))
    .slice(0, MAX_OPTION_COUNT);

  function changeBuilding(newText, buildingId) {
    setValue('buildingId', buildingId);
    setValue('placeholderValues', { en: { ...en, building: newText }, es }, { shouldDirty: true });
    if (isSubmitted) {
      trigger();
    }
  }

  // An addition, as in "Library, room 214", keeps the selected building.
  function changeText(newText) {
    const isSameBuilding = values.building && newText.includes(values.building.name);
    changeBuilding(newText, isSameBuilding ? values.buildingId : null);
  }

  function selectBuilding({ id, name, campusId }) {
    if (values.campusIds.length === 0 && !values.allCampuses) {
      setValue('campusIds', [campusId]);
    }
    changeBuilding(name, id);
  }

  return (
    <Stack spacing={1}>
      <Autocomplete
        freeSolo
        forcePopupIcon
        disableClearable
        value={null}
        inputValue={text}
        options={options}
        filterOptions={() => options}
        getOptionLabel={(option) => option.name ?? option}
        onInputChange={(event, newText, reason) => reason === 'input' && changeText(newText)}
        onChange={(event, option, reason) => reason === 'selectOption' && selectBuilding(option)}
        renderOption={({ key, ...optionProps }, { id, name, campusId }) => (
          <li key={id} {...optionProps}>
            <ListItemText primary={name} secondary={getCampusName(campusId)} sx={{ my: 0 }} />
          </li>
        )}
        renderInput={(inputProps) => (
          <TextField
            {...inputProps}
            label="Building"
            inputRef={inputRef}
            error={Boolean(errorMessage)}
            helperText={errorMessage || describeBuilding(text, values)}
          />
        )}
      />
      {senderBuilding && !text && (
        <SenderBuildingOffer building={senderBuilding} onSelect={selectBuilding} />
      )}
    </Stack>
  );
}
