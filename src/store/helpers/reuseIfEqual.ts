import { shallow } from 'zustand/shallow';

/** Returns `previous` if `next` has the same items, so that subscribers do not render again. */
export function reuseIfEqual<Collection>(previous: Collection, next: Collection): Collection {
  return shallow(previous, next) ? previous : next;
}
