export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The width of the column that holds the hour labels. */
export const GUTTER_WIDTH = 64;
/** Larger text does not fit the grid's cells. Each event's own screen has no such limit. */
export const MAX_GRID_FONT_SCALE = 1.3;
