import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { LIP } from '../../utils/theme';
import { Card } from '../ui/Card';

/** How much lower and smaller each card is than the one on top of it. */
export const STACK = { drop: 9, shrink: 0.05 };

/** The edge of a card further down the deck. */
export const BlankCard = memo(function BlankCard({ depth }: { depth: number }) {
  const transform = [{ translateY: depth * STACK.drop }, { scale: 1 - depth * STACK.shrink }];
  return <Card style={[styles.card, { transform }]} />;
});

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, borderBottomWidth: LIP, transformOrigin: 'center bottom' },
});
