import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

import { Avatar } from './IconSquare';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroProps {
  name: string;
  subtitle: string;
  /** A button beside the name. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The full-bleed top of a home screen. */
export function Hero({ name, subtitle, action, children }: HeroProps) {
  return (
    <Column gap="md" style={useStyles().hero}>
      <Row gap="md">
        <Avatar name={name} tone="hero" size={44} />
        <Column grow>
          <Text role="heading" variant="subheading" color="onPrimary" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="heroSecondaryText">
            {subtitle}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

interface HeroTile {
  label: string;
  value: string | number;
  onPress?: () => void;
}

interface HeroTilesProps {
  items: HeroTile[];
  /** Fits labels of three words on one line at a width of 360. */
  dense?: boolean;
}

export function HeroTiles({ items, dense }: HeroTilesProps) {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {items.map(({ label, value, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            onPress={onPress && (() => onPress())}
            style={[styles.tile, dense && styles.denseTile]}
          >
            <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1} style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" color="heroSecondaryText" style={dense && styles.denseLabel}>
              {label}
            </Text>
          </Container>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hero: { padding: spacing.lg, paddingBottom: spacing.xl, backgroundColor: colors.hero },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
    backgroundColor: colors.heroTile,
  },
  denseTile: {
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.xs + 2,
    paddingVertical: spacing.xs + 2,
  },
  value: { fontSize: 22 },
  denseLabel: { fontSize: 12 },
}));
