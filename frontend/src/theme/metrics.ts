export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 12, md: 16, card: 24, sheet: 28, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** On a wider screen the app sits in a centred column. */
export const COLUMN_WIDTH = 640;

export const SHEET_SPRING = { damping: 26, stiffness: 280, mass: 0.8, overshootClamping: true };
