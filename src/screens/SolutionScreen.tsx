import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function SolutionScreen(): ReactNode {
  return <ScreenFrame title="Solution" variant="tab" />;
}
