import { NAME_MAX_LENGTH } from '@quadlight/common/limits.js';
import { createIssue, createTextSchema } from '@quadlight/common/schemas/fields.js';
import { recipientSchema } from '@quadlight/common/schemas/sharing.js';
import * as z from 'zod';

export const EMPTY_RECIPIENT_ENTRY = { name: '', channel: 'sms', value: '', shouldSave: false };

export const recipientEntrySchema = recipientSchema.safeExtend({ shouldSave: z.boolean() });

/** Accepts a blank name, unless the recipient is to be saved. */
export const optionalNameEntrySchema = recipientEntrySchema
  .safeExtend({ name: createTextSchema(0, NAME_MAX_LENGTH) })
  .refine(
    ({ name, shouldSave }) => name !== '' || !shouldSave,
    createIssue('name_required', 'name is required when shouldSave is true', 'name')
  );
