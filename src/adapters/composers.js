import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { composeAsync } from 'expo-mail-composer';
import { sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';

import { links } from './links.js';

// iOS reports 'saved' when the user cancels and keeps a draft.
const CANCELLED_MAIL_STATUSES = ['cancelled', 'saved'];

async function shareText(body) {
  try {
    // Android drops the `url` option, so links go in the message.
    const { action } = await Share.share({ message: body });
    return action === Share.dismissedAction ? 'cancelled' : 'opened';
  } catch {
    return 'unavailable';
  }
}

/** Pass `hasShareFallback: false` for a recipient that only SMS reaches, such as 911. */
async function composeSms({ recipient, body, hasShareFallback = true }) {
  try {
    const { result } = await sendSMSAsync([parsePhoneNumber(recipient)?.digits ?? recipient], body);
    return result === 'cancelled' ? 'cancelled' : 'opened';
  } catch {
    return hasShareFallback ? shareText(body) : 'unavailable';
  }
}

function createMailUrl({ recipient, subject, body }) {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

async function composeMail({ recipient, subject, body }) {
  try {
    const { status } = await composeAsync({ recipients: [recipient], subject, body });
    return CANCELLED_MAIL_STATUSES.includes(status) ? 'cancelled' : 'opened';
  } catch {
    // An iPhone with no account in Apple's Mail may still have another mail app.
    const isOpened = await links.openUrl(createMailUrl({ recipient, subject, body }));
    return isOpened ? 'opened' : shareText(body);
  }
}

/**
 * Each function resolves to 'opened', 'cancelled' or 'unavailable'. There is no 'sent': Android
 * gives the same result whether or not the user sent the message.
 */
export const composers = { composeSms, composeMail, shareText };
