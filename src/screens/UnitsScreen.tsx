import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function UnitsScreen(): ReactNode {
  return <ScreenFrame title="Units" variant="tab" />;
}
