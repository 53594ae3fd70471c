export const MAX_FILE_MEGABYTES = 40;
/** Counts every row that is not empty, including the header. */
export const MAX_ROW_COUNT = 25_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_FILLED_CELL_COUNT = 1_000_000;
/** Entries plus connections. One cell can name any number of them. */
export const MAX_NEW_RECORD_COUNT = 200_000;
/** A larger chart would delay the preview too long, so the user arranges it in the chart. */
export const MAX_ARRANGED_CHARACTER_COUNT = 5_000;
