// Reanimated skips timing, spring and entering animations when the system requests reduced motion.

export const durationsMs = { fast: 150, medium: 220, slow: 320 } as const;

export const PRESSED_SCALE = 0.97;

/** Delay between the entering animations of consecutive rows. */
export const ROW_STAGGER_MS = 30;

export const RING_SPRING = { damping: 14, stiffness: 120, mass: 1 } as const;
