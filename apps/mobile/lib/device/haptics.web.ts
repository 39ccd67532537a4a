/** Browsers have no light haptic, only a buzz. */
export const tapFeedback = (): void => undefined;
