export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_FRAME_BYTES = 32 * 1024;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROWS = 5_000;
export const MAX_MESSAGE_CODE_POINTS = 2_000;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const MIN_PASSWORD_LENGTH = 8;
export const MIN_PAYMENT_CENTS = 100;
export const MAX_INSTALMENT_COUNT = 24;

// Together these three keep every booking total below MAX_AMOUNT_CENTS, which fits a 32-bit column.
export const MAX_PRICE_CENTS = 2_000_000;
export const MAX_EXTRA_LINES = 20;
export const MAX_EXTRA_QUANTITY = 20;
export const MAX_AMOUNT_CENTS = 1_000_000_000;
