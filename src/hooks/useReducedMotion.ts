import { createContext, useContext } from 'react';

export const ReducedMotionContext = createContext(false);

/** True while the system asks for reduced motion. */
export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
