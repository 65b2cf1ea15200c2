import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { formatCount } from '@quadlight/common/text.js';
import { MINUTE_MS } from '@quadlight/common/time.js';

const NO_RESPONSE_MESSAGE = 'The server did not answer. Check your connection and try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong on the server. Try again in a moment.';

const MESSAGES_BY_CODE = {
  invalid_request: 'The server could not accept this. Check what you entered and try again.',
  invalid_character: 'This text has a character that cannot be stored. Type it again.',
  invalid_phone: 'Enter one phone number, such as (555) 555-0100 ext. 12.',
  invalid_address: 'Enter a valid phone number or email address.',
  invalid_url:
    'Enter an address that starts with https:// or http://, without a user name or password.',
  invalid_time_zone: 'Choose a time zone from the list.',
  invalid_target: 'Choose at least one campus, or all campuses.',
  invalid_expiry: 'The end time has already passed. Choose a later one.',
  invalid_code: 'That code is wrong or has expired. Ask for a new one.',
  invalid_totp: 'That code is not right. Enter the current one from your authenticator app.',
  unknown_campus: 'One of these campuses no longer exists. Choose again.',
  unknown_duty_device: 'One of these duty phones was deleted. Close this and choose again.',
  empty_area: 'Nobody here needs help or is sheltering any more, so nothing was sent.',
  empty_step: 'Choose a duty phone or enter an address.',
  no_recipients: 'There is nobody to page yet. Add a step first.',
  unfilled_placeholder: 'Fill in or remove the part in {{double braces}}.',
  reported_after_alert: 'Enter a time from before the alert was sent.',
  confirmed_before_report: 'Enter a time at or after the report.',
  future_time: 'This time is in the future. Check the date.',
  too_many_records: 'These are too many records to print. Narrow the search, or export them.',
  malformed_placeholder: 'Write each blank with two braces on each side, as in {{building}}.',
  missing_alt_text: 'Describe the photo.',
  unknown_building: 'This building is no longer on the campus’s map. Choose it again.',
  unknown_guide: 'This guide is no longer published. Choose another, or none.',
  unknown_photo: 'The photo is no longer available. Remove it and add it again.',
  invalid_send_time: 'The time to send it has passed. Choose a later one.',
  alert_sent: 'This alert has already been sent. Find it under Alerts to follow it up.',
  destination_too_close: 'That destination is too close. Choose one further away.',
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_credentials: 'That email and password do not match. Check both and try again.',
  invalid_password: 'That password is not right.',
  weak_password:
    'This password is too easy to guess. Use a few unrelated words, without your name or a common pattern.',
  totp_required: 'Enter the code from your authenticator app.',
  forbidden: 'Your account cannot do this. Ask an administrator.',
  not_found: 'This no longer exists. It may have been deleted.',
  already_exists: 'This already exists. Use a different one.',
  already_on_hold: 'A colleague has just put this on hold. Close this to see their reason.',
  invalid_state: 'This has changed since you opened it. A colleague may have handled it already.',
  unseen_change: 'Something new arrived from this phone. Read it first.',
  alert_ended: 'This alert has already ended. Send a new alert instead.',
  emergency_not_schedulable: 'A real emergency cannot be scheduled. Send it now.',
  walk_already_open: 'This person already has a walk in progress.',
  timer_already_running: 'This person already has a safety timer running.',
  escort_unavailable: 'This campus offers no escorts right now.',
  last_police_contact: 'Every campus needs a police number. Add another one first.',
  campus_in_use:
    'People, records or integrations still belong to this campus. Move them to another one first.',
  far_from_map:
    'This center is far from everything on the campus’s map. Check the order and the minus signs. If the campus has moved, clear its map layers first.',
  account_used: 'This account has been used, so the records need it. Disable it instead.',
  last_admin: 'The district needs an administrator. Make someone else one first.',
  walk_not_flagged: 'This walk is no longer flagged, so its details are private again.',
  walk_ended: 'This walk has ended.',
  tracking_ended: 'This phone is no longer sharing its location.',
  link_expired: 'This link has expired or was already used. Ask for a new one.',
  too_large: 'This is too large to send. Use a smaller file or less text.',
  unsupported_media_type: 'This kind of file is not supported. Choose another one.',
  unavailable: 'The server is temporarily unavailable. Try again in a moment.',
  mail_failed: 'The mail server did not accept the message. Check the mail settings and try again.',
};

export const MESSAGES_BY_PHONE_PROBLEM = {
  format: MESSAGES_BY_CODE.invalid_phone,
  outsideLinePrefix: 'Remove the first digit. Mobile phones dial no prefix for an outside line.',
  extraDigits:
    'Enter one number with nothing after it. Hours go in a description, and a second number in its own contact.',
  digitCount:
    'This has too few or too many digits. Enter it as (555) 555-0100, or start with + and the country code.',
};

const MESSAGES_BY_FORMAT = {
  email: 'Enter an email address, such as name@college.edu.',
  date: 'Enter a date.',
  url: 'Paste the whole link, which starts with https://.',
};

function describeRateLimit({ retryAfterMs = MINUTE_MS }) {
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  return `Too many attempts. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`;
}

function describeCampusActivity({ alertCount, helpRequestCount, walkCount }) {
  const phrases = [
    alertCount > 0 && formatCount(alertCount, 'active alert'),
    helpRequestCount > 0 && formatCount(helpRequestCount, 'open help request'),
    walkCount > 0 && formatCount(walkCount, 'open or flagged walk'),
  ].filter(Boolean);
  return `This campus cannot be deleted while it has ${new Intl.ListFormat('en').format(phrases)}.`;
}

// The fields whose errors show at the end of a form, where "this" would name nothing.
const LABELS_BY_FIELD = {
  closedDates: 'the closed dates',
  escortHours: 'the escort hours',
  geocodes: 'the geocodes',
  officeHours: 'the office hours',
  translations: 'the Spanish text',
};

function describeEditConflict({ field, storedValue }) {
  const items = [storedValue].flat();
  const text = items.every((item) => typeof item === 'string') ? items.join(', ') : '';
  const quotation = text && text.length <= LABEL_MAX_LENGTH ? ` to “${text}”` : '';
  return `Not saved: a colleague changed ${LABELS_BY_FIELD[field] ?? 'this'}${quotation} while you were editing. Save again to replace their version, or open this page in a new tab to see it.`;
}

// These messages use the details in the response body.
const FORMATTERS_BY_CODE = {
  campus_active: describeCampusActivity,
  edit_conflict: describeEditConflict,
  rate_limit: describeRateLimit,
};

/** Returns the user-facing message for a request's `error`. */
export function describeError(error) {
  if (error.code in FORMATTERS_BY_CODE) {
    return FORMATTERS_BY_CODE[error.code](error.body);
  }
  if (error.body?.status === 'superseded') {
    return 'Its sender has just changed or ended this message. Check the page before you go on.';
  }
  const fallbackMessage = error.status ? UNKNOWN_ERROR_MESSAGE : NO_RESPONSE_MESSAGE;
  return MESSAGES_BY_CODE[error.code] ?? fallbackMessage;
}

function describeMinimum({ origin, minimum }) {
  if (origin === 'string') {
    return minimum > 1 ? `Use at least ${minimum} characters.` : 'Fill this in.';
  }
  return origin === 'array' ? `Choose at least ${minimum}.` : `Enter ${minimum} or more.`;
}

function describeMaximum({ origin, maximum }) {
  const limit = maximum.toLocaleString('en');
  if (origin === 'string') {
    return `Shorten this to ${limit} characters.`;
  }
  return origin === 'array' ? `Use at most ${limit}.` : `Enter ${limit} or less.`;
}

/** Returns the user-facing message for a zod `issue`. */
export function describeIssue(issue) {
  switch (issue.code) {
    case 'custom':
      // A refinement without an API code belongs to a form, and its message is written for users.
      return (
        MESSAGES_BY_PHONE_PROBLEM[issue.params?.phoneProblem] ??
        MESSAGES_BY_CODE[issue.params?.code] ??
        issue.message
      );
    case 'too_small':
      return describeMinimum(issue);
    case 'too_big':
      return describeMaximum(issue);
    case 'invalid_value':
      return 'Choose one.';
    case 'invalid_type':
      return issue.expected === 'number' ? 'Enter a number.' : 'Fill this in.';
    default:
      return MESSAGES_BY_FORMAT[issue.format] ?? 'This is not in the expected format.';
  }
}
