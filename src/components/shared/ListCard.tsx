import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SPACING } from '@/theme';
import { Card } from './Card';

/** A card for rows, which bring their own vertical padding. */
export function ListCard({ style, ...viewProps }: ViewProps): ReactNode {
  return <Card {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
