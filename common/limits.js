// A length is a number of Unicode code points after trimming: see countCharacters in text.js.
export const ALERT_TITLE_MAX_LENGTH = 100;
export const ALERT_BODY_MAX_LENGTH = 2000;
export const PHOTO_ALT_TEXT_MAX_LENGTH = 500;
export const TIP_DESCRIPTION_MIN_LENGTH = 10;
export const TIP_DESCRIPTION_MAX_LENGTH = 2000;
export const MESSAGE_MAX_LENGTH = 1000;
export const NAME_MAX_LENGTH = 100;
export const LABEL_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 2000;
export const CASE_NUMBER_MAX_LENGTH = 40;
export const GUIDE_BODY_MAX_LENGTH = 20_000;
export const PASSWORD_MIN_LENGTH = 12;

export const CHECK_IN_MAX_PERSON_COUNT = 999;
export const MESSAGES_PER_MINUTE = 10;
export const POINTS_PER_BATCH = 500;
export const TRAIL_MAX_POINT_COUNT = 2000;
export const TIMELINE_MAX_REPEAT_COUNT = 100;
export const SYNCED_TIP_COUNT = 100;
export const RECEIPTS_PER_REQUEST = 100;
export const PRINTOUT_MAX_RECORD_COUNT = 500;

export const PHOTO_MAX_SIZE_BYTES = 10 * 1024 * 1024;
export const PHOTO_MAX_PIXEL_COUNT = 50_000_000;
export const PHOTO_MAX_SIDE_PX = 1600;

export const MAP_IMPORT_MAX_SIZE_BYTES = 20 * 1024 * 1024;
export const MAP_IMPORT_MAX_FEATURE_COUNT = 20_000;
export const MAP_IMPORT_MAX_DISTANCE_M = 50_000;
