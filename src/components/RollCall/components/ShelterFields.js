import { CHECK_IN_MAX_PERSON_COUNT } from '@quadlight/common/limits.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { BuildingSheet } from './BuildingSheet.js';
import {
  createStylesHook,
  FONT_FAMILIES,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../styles/theme.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { FieldError } from '../../ui/form/FieldError.js';

function FieldLabel({ children }) {
  const styles = useStyles();
  return (
    <Text aria-hidden color="secondaryText" style={styles.label}>
      {children}
    </Text>
  );
}

function BuildingField({ control, alert, building }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'buildingId' });
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('rollCall.building.label');
  const name = building?.name ?? t('rollCall.building.choose');

  function chooseBuilding(buildingId) {
    field.onChange(buildingId);
    setIsChoosing(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${name}`}
        onPress={() => setIsChoosing(true)}
        style={styles.row}>
        <FieldLabel>{label}</FieldLabel>
        <View style={styles.value}>
          <Text variant="titleMedium" style={styles.buildingName}>
            {name}
          </Text>
          <Icon source="chevron-down" size={24} />
        </View>
      </Touchable>
      {isChoosing && (
        <BuildingSheet
          alert={alert}
          buildingId={building?.id}
          onChange={chooseBuilding}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** An input beside its label, which leaves more room above the keyboard than a TextField. */
function InlineField({
  control,
  name,
  label,
  errorMessage,
  leading,
  trailing,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  return (
    <>
      <View style={styles.row}>
        <FieldLabel>{label}</FieldLabel>
        <View style={styles.value}>
          {leading}
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            autoCorrect={false}
            maxFontSizeMultiplier={2}
            style={[styles.input, style]}
            {...inputProps}
          />
          {trailing}
        </View>
      </View>
      <FieldError message={fieldState.error && (errorMessage ?? fieldState.error.message)} />
    </>
  );
}

/** `form` and `building` come from useShelterForm. */
export function ShelterFields({ form, building, alert }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function addPeople(addedCount) {
    const personCount = (parseInt(form.getValues('personCount'), 10) || 0) + addedCount;
    const validCount = Math.min(Math.max(personCount, 1), CHECK_IN_MAX_PERSON_COUNT);
    form.setValue('personCount', String(validCount), { shouldValidate: true });
  }

  return (
    <Card style={styles.card}>
      <BuildingField control={form.control} alert={alert} building={building} />
      <InlineField
        control={form.control}
        name="room"
        label={t('rollCall.room')}
        style={styles.room}
      />
      <InlineField
        control={form.control}
        name="personCount"
        label={t('rollCall.people.label')}
        errorMessage={t('rollCall.people.error', { maxCount: CHECK_IN_MAX_PERSON_COUNT })}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.personCount}
        leading={
          <IconButton
            icon="minus-circle-outline"
            label={t('rollCall.people.fewer')}
            onPress={() => addPeople(-1)}
          />
        }
        trailing={
          <IconButton
            icon="plus-circle-outline"
            label={t('rollCall.people.more')}
            onPress={() => addPeople(1)}
          />
        }
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexBasis: 90 },
  value: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  buildingName: { flexShrink: 1 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 16,
  },
  room: { width: 156, paddingHorizontal: SPACING.md },
  personCount: { width: 60, padding: 0, textAlign: 'center' },
}));
