import * as z from 'zod';

import { emailSchema, nameSchema } from './fields.js';
import { STAFF_ROLES } from '../enums.js';
import { PASSWORD_MIN_LENGTH } from '../limits.js';

const passwordSchema = z.string().max(1024);
const totpCodeSchema = z.string().max(50).nullish();

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1),
  totpCode: totpCodeSchema,
});

export const reauthenticationSchema = signInSchema.omit({ email: true });

export const credentialsSchema = z.object({
  password: passwordSchema.min(PASSWORD_MIN_LENGTH),
  totpCode: totpCodeSchema,
});

export const staffUserSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  role: z.enum(STAFF_ROLES),
});

export const staffUserChangesSchema = staffUserSchema
  .omit({ email: true })
  .extend({ isDisabled: z.boolean() })
  .partial();
