import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { usePalette } from '@/theme';

export function StarIcon({ size, isFilled }: { size: number; isFilled: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <Star
      size={size}
      color={isFilled ? palette.accent : palette.muted}
      fill={isFilled ? palette.highlight : 'none'}
    />
  );
}
