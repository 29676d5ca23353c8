import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function CheckAnswerScreen(): ReactNode {
  return <ScreenFrame title="CheckAnswer" variant="tab" />;
}
