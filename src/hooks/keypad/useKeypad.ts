import { useState } from 'react';
import { KeypadController } from './keypadController';

/** The controller that a screen hands to its KeypadArea. Its identity never changes. */
export function useKeypad(): KeypadController {
  const [keypad] = useState(() => new KeypadController());
  return keypad;
}
