import { escortSchema } from '@quadlight/common/schemas/helpRequests.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestEscort } from '../../../state/help/actions.js';
import { isOffCampusAtom, proximityAtom } from '../../../state/position/selectors.js';
import { Button } from '../../ui/Button.js';
import { Chip } from '../../ui/Chip.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { DiscardPrompt } from '../../ui/form/DiscardPrompt.js';
import { TextField } from '../../ui/form/TextField.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';

function PlaceField({ control, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <TextField control={control} name={name} label={t(`escort.${name}.label`)} />
      <View style={styles.chips}>
        <Chip
          icon="map-search"
          label={t(`escort.${name}.choose`)}
          onPress={() => navigation.navigate('EscortPlace', { fieldName: name })}
        />
      </View>
    </View>
  );
}

/** EscortPlaceScreen returns its result in the route's `choice`, which is `{fieldName, text}`. */
export function EscortForm() {
  const { t } = useTranslation();
  const store = useStore();
  const choice = useRoute().params?.choice;
  const isOffCampus = useAtomValue(isOffCampusAtom);
  const buildingName = useAtomValue(proximityAtom)?.buildingName;
  const { control, formState, getValues, handleSubmit, resetField, setValue } = useSchemaForm(
    escortSchema,
    {
      defaultValues: { pickupPlace: '', destinationPlace: '' },
    }
  );

  // The first fix can arrive after the form has opened.
  useEffect(() => {
    if (buildingName && getValues('pickupPlace') === '') {
      resetField('pickupPlace', { defaultValue: buildingName });
    }
  }, [buildingName, getValues, resetField]);

  useEffect(() => {
    if (choice) {
      setValue(choice.fieldName, choice.text, { shouldDirty: true, shouldValidate: true });
    }
  }, [choice, setValue]);

  const footer = (
    <Button
      icon="send"
      label={t('escort.send')}
      onPress={handleSubmit((places) => requestEscort(store, places))}
    />
  );
  return (
    <Screen title={t('escort.title')} footer={footer}>
      <ConnectionNotice message={t('escort.offline')} />
      {isOffCampus && (
        <Notice tone="warning" icon="map-marker-off" message={t('escort.offCampus')} />
      )}
      <Text role="heading" variant="headlineSmall">
        {t('escort.heading')}
      </Text>
      <Text color="secondaryText">{t('escort.message')}</Text>
      <PlaceField control={control} name="pickupPlace" />
      <PlaceField control={control} name="destinationPlace" />
      <DiscardPrompt isEnabled={formState.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row' },
});
