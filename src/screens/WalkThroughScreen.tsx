import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function WalkThroughScreen(): ReactNode {
  return <ScreenFrame title="WalkThrough" variant="tab" />;
}
