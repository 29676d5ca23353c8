import { createContext, useContext } from 'react';

export interface Toast {
  readonly text: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface ToastControls {
  /** Replaces the toast that is showing. Its identity is stable. */
  readonly showToast: (toast: Toast) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast was called outside ToastProvider');
  return controls;
}
