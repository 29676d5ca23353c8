import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function SectionScreen(): ReactNode {
  return <ScreenFrame title="Section" variant="tab" />;
}
