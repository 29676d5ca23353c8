import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function SolverInputScreen(): ReactNode {
  return <ScreenFrame title="SolverInput" variant="tab" />;
}
