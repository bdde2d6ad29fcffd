export const MAX_AMOUNT_CENTS = 9_999_999;
export const MAX_PROFILE_NAME_LENGTH = 30;
export const MAX_SEASON_LABEL_LENGTH = 30;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_URL_LENGTH = 500;
export const MAX_LIMIT_PER_SEASON = 999;
export const MAX_PROFILE_COUNT = 20;
export const MAX_COLLAGE_PHOTO_COUNT = 6;

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_RECORD_COUNT = 100_000;

export const MAX_PHOTO_BYTES = 700 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 1_600;

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_RECORD_BYTES = 16 * 1024;
export const MAX_ACCOUNT_RECORD_COUNT = 200_000;
export const MAX_ACCOUNT_PHOTO_COUNT = 3_000;
