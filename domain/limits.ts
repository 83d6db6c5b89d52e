export const NAME_MAX_LENGTH = 60;
export const COMMUNITY_NAME_MIN_LENGTH = 3;
export const TITLE_MAX_LENGTH = 120;
export const PLACE_MAX_LENGTH = 120;
export const DESCRIPTION_MAX_LENGTH = 2000;
export const COMMENT_MAX_LENGTH = 500;
export const BIO_MAX_LENGTH = 500;
export const SEARCH_MAX_LENGTH = 120;

export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;

export const DURATION_STEP_MINUTES = 15;
export const DURATION_MIN_MINUTES = 15;
export const DURATION_MAX_MINUTES = 24 * 60;

export const PAGE_DEFAULT_LIMIT = 20;
export const PAGE_MAX_LIMIT = 100;
