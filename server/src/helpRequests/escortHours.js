import { getEscortSchedule, isOfficeOpen } from '@quadlight/common/officeHours.js';

import { requireCampuses } from '../directory/campuses/service.js';
import { findDistrict } from '../directory/district/queries.js';
import { ApiError } from '../infrastructure/errors.js';

export async function requireEscortHours(database, campusId, now) {
  const [campus] = await requireCampuses(database, [campusId], 'campusId');
  if (!isOfficeOpen(getEscortSchedule(await findDistrict(database), campus), now)) {
    throw new ApiError(409, 'escort_unavailable', `Campus ${campusId} is outside its escortHours`);
  }
}
