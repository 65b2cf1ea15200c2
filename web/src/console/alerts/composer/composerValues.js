import {
  DEFAULT_ALERT_DURATION_MS,
  getCleryCategory,
  isRealEmergency,
} from '@quadlight/common/alerts.js';
import { alertSchema, audienceSchema } from '@quadlight/common/schemas/alerts.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import * as z from 'zod';

import { getExpiryTime } from './ExpiryField.jsx';
import { formatTimeInput, parseTimeInput } from '../../components/forms/timeInput.js';
import { getServerNow } from '../../live/serverClock.js';
import { isTargetBuilding } from '../text/derivedValues.js';
import {
  createFieldIssue,
  createTextFormSchema,
  listPlaceholderIssues,
} from '../text/textFormSchema.js';
import { createTextValues, fillText } from '../text/textValues.js';

const timeInputSchema = z.iso.datetime({ local: true });

export const EMPTY_COMPOSER_VALUES = {
  ...createTextValues(),
  mode: 'live',
  templateId: null,
  severity: '',
  allCampuses: false,
  campusIds: [],
  cleryCategory: '',
  expiry: DEFAULT_ALERT_DURATION_MS,
  buildingId: null,
  senderBuildingId: null,
  guideId: null,
  photoId: null,
  photoAltText: '',
  isScheduled: false,
  // The value of a `datetime-local` input, in the district's time zone.
  sendAt: '',
};

/** Returns what keeps the alert from being scheduled, or null. */
function findScheduleProblem(values) {
  const { sendAt: timeText, timeZone } = values;
  if (isRealEmergency(values)) {
    return 'A real emergency cannot be scheduled. Turn off “Send later”.';
  }
  if (!timeZone) {
    return 'The district’s time zone has not loaded. Reload the page.';
  }
  if (!timeInputSchema.safeParse(timeText).success) {
    return 'Enter a date and a time.';
  }
  const sendAt = parseTimeInput(timeText, timeZone);
  if (getElapsedMs(getServerNow(), sendAt) <= 0) {
    return 'This time has passed. Choose a later one.';
  }
  if (formatTimeInput(sendAt, timeZone) !== timeText) {
    return 'The clocks skip this time when daylight saving starts. Choose another.';
  }
  return null;
}

function createRequest(values) {
  const { building, guide } = values;
  const hasSendTime = values.isScheduled && !findScheduleProblem(values);
  const sendAt = hasSendTime ? parseTimeInput(values.sendAt, values.timeZone) : undefined;
  return {
    ...values,
    ...fillText(values),
    ...(values.mode === 'test' && { allCampuses: true, campusIds: [] }),
    cleryCategory: getCleryCategory(values),
    buildingId: building && isTargetBuilding(building, values) ? building.id : null,
    guideId: guide?.id ?? null,
    sendAt,
    expiresAt: getExpiryTime(values.expiry, sendAt),
  };
}

function listIssues(values, request) {
  const scheduleProblem = values.isScheduled && findScheduleProblem(values);
  return [
    ...listPlaceholderIssues(values),
    ...(scheduleProblem ? [createFieldIssue('sendAt', scheduleProblem)] : []),
    // alertSchema reports a missing target only once every other field is valid.
    ...(audienceSchema.safeParse(request).error?.issues ?? []),
  ];
}

export const composerSchema = createTextFormSchema({
  requestSchema: alertSchema.safeExtend({ sendAt: z.string().optional() }),
  createRequest,
  listIssues,
});
