export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 };

export const radius = { sm: 8, control: 12, card: 16, panel: 24, pill: 999 };

/** The smallest touch area, in points. */
export const TOUCH = 44;

/** In a desktop browser the app stays a phone-width column. */
export const COLUMN_WIDTH = 480;
