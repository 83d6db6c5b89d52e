/** Browsers only offer the vibration motor, which is too coarse for touch feedback. */
export const triggerHaptic = (): void => undefined;
