import { useAtomValue } from 'jotai';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { ChannelSelector } from './ChannelSelector.js';
import { ContactPickerChip } from './ContactPickerChip.js';
import { CHANNEL_ICONS, CHANNEL_KEYBOARD_TYPES } from './channels.js';
import { findByAddress } from '../../../state/sharing/rules.js';
import { sortedRecipientsAtom } from '../../../state/sharing/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { Button } from '../Button.js';
import { Chip } from '../Chip.js';
import { TextField } from '../form/TextField.js';

function SaveCheckbox({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'recipient.shouldSave' }).field;
  return (
    <Button
      role="checkbox"
      aria-checked={value}
      variant="text"
      icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t('recipients.saveForLater')}
      onPress={() => onChange(!value)}
      style={saveCheckboxStyles.checkbox}
    />
  );
}

/**
 * Edits the field `recipient` of `form`, whose schema and default are in entrySchemas.js. Pass the
 * submitted value to `saveEnteredRecipient`. `hasSavedRecipients={false}` leaves out the saved
 * recipients and the offer to save.
 */
export function RecipientEntry({ form, nameLabel, hasSavedRecipients = true }) {
  const { t } = useTranslation();
  const { control } = form;
  const entry = useWatch({ control, name: 'recipient' });
  const savedRecipients = useAtomValue(sortedRecipientsAtom);
  const selectedRecipient = findByAddress(savedRecipients, entry);
  // Switching the channel and back restores what was typed.
  const otherChannelValueRef = useRef('');

  function fillFields({ name, channel, value }) {
    form.setValue('recipient', { ...entry, name, channel, value }, { shouldDirty: true });
    form.clearErrors('recipient');
  }

  function selectRecipient(recipient) {
    Keyboard.dismiss();
    otherChannelValueRef.current = '';
    fillFields(recipient);
  }

  function selectChannel(channel) {
    if (channel !== entry.channel) {
      const value = otherChannelValueRef.current;
      otherChannelValueRef.current = entry.value;
      fillFields({ name: entry.name, channel, value });
    }
  }

  return (
    <View style={styles.entry}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipRow}
        contentContainerStyle={styles.chips}>
        <ContactPickerChip onPick={selectRecipient} />
        {hasSavedRecipients &&
          savedRecipients.map((recipient) => (
            <Chip
              key={recipient.id}
              role="radio"
              icon={CHANNEL_ICONS[recipient.channel]}
              label={recipient.name}
              accessibilityHint={recipient.value}
              isChecked={recipient === selectedRecipient}
              onPress={() => selectRecipient(recipient)}
            />
          ))}
      </ScrollView>
      <ChannelSelector value={entry.channel} onChange={selectChannel} />
      <TextField
        control={control}
        name="recipient.value"
        label={t(`recipients.addresses.${entry.channel}`)}
        keyboardType={CHANNEL_KEYBOARD_TYPES[entry.channel]}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="recipient.name"
        label={nameLabel ?? t('recipients.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {hasSavedRecipients && !selectedRecipient && <SaveCheckbox control={control} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.md },
  // The chips scroll to the edges of the screen.
  chipRow: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

const saveCheckboxStyles = StyleSheet.create({
  checkbox: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xs },
});
