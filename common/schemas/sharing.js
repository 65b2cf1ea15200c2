import * as z from 'zod';

import {
  createIssue,
  createLocatedSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from './fields.js';
import { RECIPIENT_CHANNELS, SHARE_TYPES } from '../enums.js';
import { NOTE_MAX_LENGTH } from '../limits.js';

export const addressSchema = createTextSchema(1, 254);

export function isValidAddress(channel, address) {
  return (channel === 'sms' ? phoneSchema : emailSchema).safeParse(address).success;
}

export const recipientSchema = z
  .object({ name: nameSchema, channel: z.enum(RECIPIENT_CHANNELS), value: addressSchema })
  .refine(
    ({ channel, value }) => isValidAddress(channel, value),
    createIssue('invalid_address', 'value is not an address of the given channel', 'value')
  );

export const shareEventSchema = createLocatedSchema({
  id: idSchema,
  type: z.enum(SHARE_TYPES),
  // `recipient` is empty after the system share sheet, which does not report one.
  recipient: createTextSchema(0, 400),
  message: createTextSchema(0, NOTE_MAX_LENGTH),
});
