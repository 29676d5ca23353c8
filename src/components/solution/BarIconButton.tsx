import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '@/components/shared/IconButton';
import { createStylesHook, RADIUS, SIZE } from '@/theme';

/** A secondary button of the BottomBar that shows only its icon. */
export function BarIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
  const styles = useStyles();
  return <IconButton {...props} color="primary" style={styles.button} />;
}

const useStyles = createStylesHook((palette) => ({
  button: { minWidth: SIZE.mainButton, borderRadius: RADIUS.lg, backgroundColor: palette.tint },
}));
