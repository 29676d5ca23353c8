import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { KeypadController } from './keypadController';

/** Makes Android's back button close an open keypad before it leaves the screen. */
export function useCloseKeypadOnBack(keypad: KeypadController, isOpen: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isOpen) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        keypad.closeKeypad();
        return true;
      });
      return () => subscription.remove();
    }, [keypad, isOpen])
  );
}
