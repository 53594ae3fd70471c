/** Text in the header and the tab bar scales less than body text, as in the system's own bars. */
export const BAR_FONT_SCALE_LIMIT = 1.2;

/** For text that shares a row or floats above content, where it has little room to wrap. */
export const COMPACT_FONT_SCALE_LIMIT = 1.5;
