export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 16, lg: 24, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;
/** The width of an edge, and of the thicker one under anything that can be pressed. */
export const EDGE = 1.5;
export const LIP = 4;
/** On a tablet or in a wide browser the app keeps to a column this wide. */
export const COLUMN = 480;
