import { useMemo, useState, type ReactNode } from 'react';
import { ToastBar } from '@/components/shared/ToastBar';
import { ToastContext, type Toast } from '@/hooks/useToast';

interface ActiveToast {
  readonly toast: Toast;
  /** Changes with each toast, which restarts the timeout and the announcement. */
  readonly key: number;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [active, setActive] = useState<ActiveToast | null>(null);
  const controls = useMemo(
    () => ({
      showToast: (toast: Toast) =>
        setActive((previous) => ({ toast, key: (previous?.key ?? 0) + 1 })),
    }),
    []
  );
  return (
    <ToastContext value={controls}>
      {children}
      {active && <ToastBar key={active.key} {...active.toast} onDismiss={() => setActive(null)} />}
    </ToastContext>
  );
}
