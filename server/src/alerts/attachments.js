// The records that an alert may refer to: a building, a guide and a photo.
import { findAlertPhoto } from './photos/queries.js';
import { findBuilding, findPublishedGuide } from './queries.js';
import { ApiError } from '../infrastructure/errors.js';

/** Resolves to the `buildingId` and `buildingName` to store for `alert`. */
export async function requireBuildingFields(database, alert) {
  const building = alert.buildingId && (await findBuilding(database, alert));
  if (alert.buildingId && !building) {
    const message = "buildingId is not a building of the alert's campuses";
    throw new ApiError(400, 'unknown_building', message, { field: 'buildingId' });
  }
  return { buildingId: building?.id ?? null, buildingName: building?.name ?? null };
}

async function requirePhotoFields(database, { photoId, photoAltText }) {
  if (!photoId) {
    return { photoId: null, photoAltText: null };
  }
  const photo = await findAlertPhoto(database, photoId);
  if (!photo || photo.withdrawnAt) {
    const message = 'photoId is not an uploaded photo, or the photo was withdrawn';
    throw new ApiError(400, 'unknown_photo', message, { field: 'photoId' });
  }
  return { photoId, photoAltText };
}

/** Checks the references of `request`, a parsed alertSchema, and resolves to the fields to store. */
export async function requireAttachmentFields(database, request) {
  const { guideId = null } = request;
  if (guideId && !(await findPublishedGuide(database, guideId))) {
    const message = 'guideId is not a published guide';
    throw new ApiError(400, 'unknown_guide', message, { field: 'guideId' });
  }
  return {
    guideId,
    ...(await requireBuildingFields(database, request)),
    ...(await requirePhotoFields(database, request)),
  };
}
