import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function SavedScreen(): ReactNode {
  return <ScreenFrame title="Saved" variant="tab" />;
}
