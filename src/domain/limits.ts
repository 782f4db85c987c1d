/** Limits typed sizes only. Counts and raised sizes are never clamped. */
export const MAX_GROUP_SIZE = 999;
export const MAX_STOP_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_PLACE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;
export const MAX_LISTED_GUEST_COUNT = 999;
export const MAX_GUEST_LIST_BYTES = 1024 * 1024;
