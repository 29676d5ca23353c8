import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';

export function SettingsScreen(): ReactNode {
  return <ScreenFrame title="Settings" variant="tab" />;
}
