// Size and count limits, shared by forms, callables and the documentation.

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_VIDEO_BYTES = 100 * BYTES_PER_MEGABYTE;
// What fits in MAX_VIDEO_BYTES at 20 Mbit/s. A recording over that size would be refused and lost.
export const MAX_RECORDING_SECONDS = 40;
export const MAX_FILE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_EMAILED_PDF_BYTES = 15 * BYTES_PER_MEGABYTE;

export const MAX_PROPOSAL_LINE_COUNT = 1000;
export const MAX_PRINTED_PHOTO_COUNT = 200;
export const MAX_PAYMENT_COUNT = 50;
export const MAX_FROZEN_DOCUMENT_BYTES = 800 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_BODY_LENGTH = 50000;
export const MAX_STORAGE_KEY_LENGTH = 1024;

export const MAX_AMOUNT = '99999999.99';
export const MAX_TAX_RATE_PCT = 30;
export const MAX_MARKUP_PCT = 1000;
export const MAX_QUANTITY = 9999999;
export const MAX_ROOM_LENGTH_FT = 1000;

export const MAX_PRICE_LIST_ROW_COUNT = 20000;
export const MAX_INVITEE_COUNT = 10;

export const FREE_SENDS_PER_MONTH = 3;
export const MAX_MAILS_PER_DAY = { free: 30, pro: 500 };
export const MAX_PRINTS_PER_HOUR = 240;
