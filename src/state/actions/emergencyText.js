import { showToast } from './feedback.js';
import { getPositionMessage } from './positionMessage.js';
import { helpProfileAtom, helpRequestAtom } from '../atoms/help.js';
import { getServices } from '../atoms/services.js';
import { ANSWER_FIELDS } from '../rules/helpRequests.js';
import { publicEmergencyContactAtom } from '../selectors/contacts.js';
import { i18nAtom } from '../selectors/language.js';

function createEmergencyText(store) {
  const { t } = store.get(i18nAtom);
  const { details } = store.get(helpRequestAtom);
  const { name, accessNeeds } = store.get(helpProfileAtom);
  const lines = [
    t('help.text.opening'),
    ...ANSWER_FIELDS.map((field) => details[field] && `${t(`help.answers.${field}`)}.`),
    name && t('help.text.name', { name }),
    accessNeeds,
    details.room && t('help.room.value', { room: details.room }),
    getPositionMessage(store) ?? t('help.text.noPosition'),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Opens the SMS composer for the public emergency number, with what the request holds. */
export async function composeEmergencyText(store) {
  const { phone } = store.get(publicEmergencyContactAtom);
  const outcome = await getServices(store).composers.composeSms({
    recipient: phone,
    body: createEmergencyText(store),
    hasShareFallback: false,
  });
  if (outcome === 'unavailable') {
    showToast(store, 'help.text.unavailable', { phone });
  }
}
