/** Text in the header and the tab bar scales less than body text, as in the system's own bars. */
export const BAR_FONT_SCALE_LIMIT = 1.2;
