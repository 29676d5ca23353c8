/** Phones activate a focused control with Space by themselves. The web twin adds that. */
export const SPACE_KEY_PROPS = {};
