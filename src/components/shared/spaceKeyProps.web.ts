import type { KeyboardEvent } from 'react';

/** Makes Space press a radio or a checkbox. react-native-web does so only for the role `button`. */
export const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || !event.currentTarget.hasAttribute('aria-checked')) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
