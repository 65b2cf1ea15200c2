import { DEFAULT_ALERT_DURATION_MS, getCleryCategory } from '@quadlight/common/alerts.js';
import { alertSchema, audienceSchema } from '@quadlight/common/schemas/alerts.js';

import { getExpiryTime } from './ExpiryField.jsx';
import { createTextFormSchema, listPlaceholderIssues } from '../text/textFormSchema.js';
import { createTextValues, fillText } from '../text/textValues.js';

export const EMPTY_COMPOSER_VALUES = {
  ...createTextValues(),
  mode: 'live',
  templateId: null,
  severity: '',
  allCampuses: false,
  campusIds: [],
  cleryCategory: '',
  expiry: DEFAULT_ALERT_DURATION_MS,
};

export const composerSchema = createTextFormSchema({
  requestSchema: alertSchema,
  createRequest: (values) => ({
    ...values,
    ...fillText(values),
    ...(values.mode === 'test' && { allCampuses: true, campusIds: [] }),
    cleryCategory: getCleryCategory(values),
    expiresAt: getExpiryTime(values.expiry),
  }),
  listIssues: (values, request) => [
    ...listPlaceholderIssues(values),
    // alertSchema reports a missing target only once every other field is valid.
    ...(audienceSchema.safeParse(request).error?.issues ?? []),
  ],
});
