import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function TopicsScreen(): ReactNode {
  return <ScreenFrame title="Topics" variant="tab" />;
}
