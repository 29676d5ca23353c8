/** Props for the keypad's view. On a phone, a press never takes the focus from a text input. */
export const FOCUS_RETENTION_PROPS = {};
