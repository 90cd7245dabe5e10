export const COLUMN_WIDTH = 280;
export const COLUMN_GAP = 12;
export const COLUMN_PADDING = 8;
export const CARD_WIDTH = COLUMN_WIDTH - 2 * COLUMN_PADDING;
export const CARD_GAP = 8;
