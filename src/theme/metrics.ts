export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 6, md: 10, lg: 14 } as const;

export const MIN_TOUCH_SIZE = 48;

export const DISABLED_OPACITY = 0.45;

export const TRANSITION_DURATION_MS = 250;
