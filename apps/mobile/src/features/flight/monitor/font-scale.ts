/** The limit for text around the flight map, which must stay visible without scrolling. */
export const MAX_FONT_SCALE = 1.3;
