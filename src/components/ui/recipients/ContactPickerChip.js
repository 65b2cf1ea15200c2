import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from './channels.js';
import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { pickContact } from '../../../state/sharing/actions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePermissionFix } from '../../hooks/usePermissionFix.js';
import { Chip } from '../Chip.js';
import { ConfirmSheet } from '../ConfirmSheet.js';
import { ListRow } from '../ListRow.js';
import { ModalSheet } from '../ModalSheet.js';
import { Text } from '../Text.js';

function AddressSheet({ contact, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet title={contact.name || t('recipients.contacts')} onClose={onClose}>
      <Text color="secondaryText">{t('recipients.chooseAddress')}</Text>
      {contact.addresses.map((address) => (
        <ListRow
          key={address.value}
          icon={CHANNEL_ICONS[address.channel]}
          isTonal
          title={address.value}
          description={t([
            `recipients.addressLabels.${address.label?.toLowerCase()}`,
            `recipients.addresses.${address.channel}`,
          ])}
          onPress={() => onSelect(contact, address)}
        />
      ))}
    </ModalSheet>
  );
}

/** Opens the phone's contact picker, and calls `onPick` with `{name, channel, value}`. */
export function ContactPickerChip({ onPick }) {
  const { t } = useTranslation();
  const isGranted = useAtomValue(permissionsAtom).contacts?.status === 'granted';
  const permissionFix = usePermissionFix('contacts');
  const [openPicker, isPickerOpen] = useAsyncAction(pickContact);
  const [ambiguousContact, setAmbiguousContact] = useState(null);
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);

  function selectAddress({ name }, { channel, value }) {
    setAmbiguousContact(null);
    onPick({ name, channel, value });
  }

  async function handlePress() {
    const contact = await openPicker();
    setHasRequestedAccess(true);
    if (contact?.addresses.length === 1) {
      selectAddress(contact, contact.addresses[0]);
    } else {
      setAmbiguousContact(contact);
    }
  }

  return (
    <>
      <Chip
        icon="contacts"
        label={t('recipients.contacts')}
        disabled={isPickerOpen}
        onPress={handlePress}
      />
      {ambiguousContact && (
        <AddressSheet
          contact={ambiguousContact}
          onSelect={selectAddress}
          onClose={() => setAmbiguousContact(null)}
        />
      )}
      {hasRequestedAccess && !isGranted && (
        <ConfirmSheet
          title={t('recipients.contactsDenied.title')}
          message={t('recipients.contactsDenied.message')}
          action={permissionFix}
          cancelLabel={t('common.notNow')}
          onCancel={() => setHasRequestedAccess(false)}
        />
      )}
    </>
  );
}
