/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 100;
export const MAX_SUMMARY_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_YEAR_LABEL_LENGTH = 20;
export const MAX_CUSTOM_FIELD_LABEL_LENGTH = 40;
export const MAX_CUSTOM_FIELD_VALUE_LENGTH = 2_000;
export const MAX_ROLE_LENGTH = 100;
export const MAX_RELATIONSHIP_LABEL_LENGTH = 30;
export const MAX_PIN_NOTE_LENGTH = 500;
export const MAX_TAG_LENGTH = 40;
/** A name plus the suffix that distinguishes entries with equal names. */
export const MAX_MENTION_LABEL_LENGTH = 150;

export const MAX_CUSTOM_FIELD_COUNT = 50;
export const MAX_ALIAS_COUNT = 30;
export const MAX_TAG_COUNT = 30;

export const MIN_YEAR = -999_999;
export const MAX_YEAR = 999_999;
/** Upper bound of an event's `month` and `day`; fictional calendars have no smaller one. */
export const MAX_DATE_PART = 9_999;

/** Long side of a stored image, in pixels. */
export const MAX_IMAGE_SIDE = 2048;
export const MAX_MAP_IMAGE_SIDE = 4096;

export const TRASH_RETENTION_DAYS = 30;
