import type { ReactNode } from 'react';

import { formatRupiah } from '@/shared/format/money';
import { Column } from '@/shared/ui/Layout';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

interface TotalCardProps {
  label: string;
  amount: number;
  caption?: string;
  /** From 0 to 1. Adds a progress bar, which `caption` describes. */
  progress?: number;
  children?: ReactNode;
}

/** The headline amount of a screen. */
export function TotalCard({ label, amount, caption, progress, children }: TotalCardProps) {
  return (
    <Column gap="sm" style={useStyles().card}>
      <Column accessible>
        <Text variant="label" color="heroSecondaryText">
          {label}
        </Text>
        <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.15}>
          {formatRupiah(amount)}
        </Text>
      </Column>
      {progress !== undefined && (
        <ProgressBar tone="hero" fraction={progress} label={caption ?? label} />
      )}
      {caption ? (
        <Text variant="caption" color="heroSecondaryText">
          {caption}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.hero },
}));
