export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The width of the column that holds the hour labels. */
export const GUTTER_WIDTH = 64;
/** Larger text does not fit the grid's cells. Each event's own screen has no such limit. */
export const MAX_GRID_FONT_SCALE = 1.3;

const TILE_PADDING = 10;
const TITLE_LINE_HEIGHT = 18;
const DETAIL_LINE_HEIGHT = 16;

/** Returns how many lines fit under the first line of an event's title. */
export function countDetailLines(
  tileHeight: number,
  fontScale: number,
): number {
  const textHeight =
    (tileHeight - TILE_PADDING) / Math.min(fontScale, MAX_GRID_FONT_SCALE);
  return Math.max(
    Math.floor((textHeight - TITLE_LINE_HEIGHT) / DETAIL_LINE_HEIGHT),
    0,
  );
}
