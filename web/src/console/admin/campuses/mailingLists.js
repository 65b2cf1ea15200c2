import { campusChangesSchema } from '@quadlight/common/schemas/directory.js';
import { emailSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

// Mail programs copy an address as `Name <address>` or `"Last, First" <address>`.
const NAMED_ADDRESS_PATTERN = /(?:"[^"]*"\s*|(?<=^|[\s,;])[^<>@,;\n]*)<([^<>]*)>/g;

function splitAddresses(text) {
  return text.replace(NAMED_ADDRESS_PATTERN, ' $1 ').match(/[^\s,;]+/g) ?? [];
}

function checkAddresses(addresses, context) {
  const invalidAddress = addresses.find((address) => !emailSchema.safeParse(address).success);
  if (invalidAddress) {
    context.addIssue({ code: 'custom', message: `“${invalidAddress}” is not an email address.` });
  }
}

/** Parses addresses between line breaks, commas, semicolons or spaces to a list without repeats. */
export const mailingListsSchema = z
  .string()
  .transform(splitAddresses)
  .superRefine(checkAddresses)
  .pipe(campusChangesSchema.shape.mailingLists)
  .transform((addresses) => [...new Set(addresses)]);
