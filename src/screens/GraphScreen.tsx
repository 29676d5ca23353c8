import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function GraphScreen(): ReactNode {
  return <ScreenFrame title="Graph" variant="tab" />;
}
