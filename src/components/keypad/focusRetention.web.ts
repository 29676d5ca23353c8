import type { MouseEvent } from 'react';

/**
 * Keeps the focus in the text input while a key is clicked, which saves two renders. An input
 * that overflows still loses it, because a browser scrolls to the caret only on a new focus.
 */
export const FOCUS_RETENTION_PROPS = {
  onMouseDown: (event: MouseEvent): void => {
    const input = document.activeElement;
    if (input && input.scrollWidth <= input.clientWidth) event.preventDefault();
  },
};
