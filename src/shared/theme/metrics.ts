export const SIDE_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TARGET_SIZE = 48;
export const BORDER_WIDTH = 2;
export const CORNER_RADIUS = 8;
export const SHADOW_DEPTH = 4;
export const DISABLED_OPACITY = 0.35;

/** Reanimated skips a spring when the system's reduced-motion setting is on. */
export const SHORT_SPRING = { stiffness: 900, damping: 50, mass: 1 };
