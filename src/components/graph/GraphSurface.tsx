import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GraphCamera } from '@/hooks/graph/useGraphCamera';

export interface GraphSurfaceProps {
  description: string;
  /** Used by the web twin of this component, for the mouse wheel and the keyboard. */
  updateCamera: GraphCamera['updateCamera'];
  children: ReactNode;
}

/** The full-screen graph as one element for a screen reader. */
export function GraphSurface({ description, children }: GraphSurfaceProps): ReactNode {
  return (
    <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
