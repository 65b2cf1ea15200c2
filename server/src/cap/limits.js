// A real watch that lists its counties and their outlines can reach 1.7 MB.
export const DOCUMENT_MAX_SIZE_BYTES = 5 * 1024 * 1024;
// Enough for a document of that size that holds only geocodes.
export const DOCUMENT_MAX_TAG_COUNT = 500_000;
export const FULL_TEXT_MAX_LENGTH = 100_000;
