import { View } from 'react-native';

import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';
import { Column, Row } from '@/shared/ui/Layout';
import { createStyleHook, radius, spacing } from '@/theme';

/** Reserves the height of the hero's figures, so that the screen does not shift when they load. */
export function HeroSkeleton() {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <Column aria-hidden gap="md">
      <View style={[styles.block, styles.caption]} />
      <View style={[styles.block, styles.amount]} />
      <View style={[styles.block, styles.progress, isShortWindow && styles.inlineProgress]} />
      {!isShortWindow && <View style={[styles.block, styles.caption]} />}
      <Row>
        <View style={[styles.block, styles.tile]} />
        <View style={[styles.block, styles.tile]} />
        <View style={[styles.block, styles.tile]} />
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  block: { borderRadius: radius.card, backgroundColor: colors.heroTile },
  caption: { width: '45%', height: 12 },
  amount: { width: '60%', height: 26 },
  progress: { height: 8 },
  inlineProgress: { marginVertical: spacing.xs },
  tile: { flex: 1, height: 58 },
}));
