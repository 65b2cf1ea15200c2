import { nameSchema } from '@quadlight/common/schemas/fields.js';

/** Rejects the name of any of `otherCampuses`, because users identify a campus only by its name. */
export function createCampusNameSchema(otherCampuses) {
  return nameSchema.refine(
    (name) => otherCampuses.every((campus) => campus.name.toLowerCase() !== name.toLowerCase()),
    'Another campus already has this name.'
  );
}
