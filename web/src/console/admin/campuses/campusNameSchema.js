import { nameSchema } from '@quadlight/common/schemas/fields.js';

/** Members and dispatchers tell campuses apart only by name. */
export function createCampusNameSchema(otherCampuses) {
  return nameSchema.refine(
    (name) => otherCampuses.every((campus) => campus.name.toLowerCase() !== name.toLowerCase()),
    'Another campus already has this name.'
  );
}
