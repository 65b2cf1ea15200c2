import { removeAccents } from '@quadlight/common/text.js';

const SLUG_MAX_LENGTH = 40;

/** Returns a slug of `name` that is a valid campus id and is not among `existingIds`. */
export function createCampusId(name, existingIds) {
  const words = removeAccents(name)
    .toLowerCase()
    .slice(0, SLUG_MAX_LENGTH)
    .match(/[a-z0-9]+/g);
  const slug = words?.join('-') ?? 'campus';
  let campusId = slug;
  for (let suffix = 2; existingIds.includes(campusId); suffix += 1) {
    campusId = `${slug}-${suffix}`;
  }
  return campusId;
}
