export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_PDF_PAGES = 30;
export const MAX_PICTURE_MEGAPIXELS = 50;
export const MAX_LETTER_PHOTOS = 10;
export const MAX_LETTER_CHARACTERS = 100_000;
export const MAX_MESSAGE_CHARACTERS = 4_000;
export const MAX_LETTER_CARDS = 100;
export const MAX_QUOTE_CHARACTERS = 300;

export const MAX_NAME_CHARACTERS = 60;
export const MAX_LINE_CHARACTERS = 200;
export const MAX_NOTE_CHARACTERS = 2_000;
export const MAX_MEMBERS = 30;
export const MAX_CONTACTS = 200;
export const MAX_REMINDERS = 500;
export const MAX_NOTES = 500;
export const MAX_DOCUMENTS = 500;
export const MAX_TRIPS = 500;
export const MAX_CHECKLIST_ITEMS = 300;
export const MAX_SKIPPED_DATES = 1_000;

export const MAX_UPLOAD_BYTES_AT_ONCE = 4 * MAX_FILE_BYTES;
export const REQUESTS_PER_ADDRESS_PER_MINUTE = 1_200;
export const MODEL_CALLS_PER_MEMBER_PER_HOUR = 300;
export const MODEL_CALLS_PER_HOUSEHOLD_PER_HOUR = 600;
